import { SESSION_STATUSES } from '@progress/domain';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SessionCard } from '@/components/project/SessionCard';
import { AppText } from '@/components/shared/AppText';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { FilterPills } from '@/components/shared/FilterPills';
import { Unread } from '@/components/shared/Unread';
import type { Database } from '@/db/database';
import type { LocalProject } from '@/db/schema';
import { useLastRead } from '@/hooks/useLastRead';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useProjectRefresh } from '@/hooks/useProjectRefresh';
import { useText } from '@/i18n/useText';
import { listSessions } from '@/repositories/sessionRepository';
import { listPadding, spacing } from '@/theme/tokens';
import type { TabProps } from '@/types/routes';

// Capture saves on every keystroke, and this list stays mounted beneath it.
const listWhileShown = async (db: Database, projectId: string, isShown: boolean) =>
  isShown ? listSessions(db, projectId) : undefined;

export function SessionsScreen({
  project,
  route,
  navigation,
}: TabProps<'Sessions'> & { project: LocalProject }) {
  const t = useText();
  const { refreshControl } = useProjectRefresh();
  const isShown = useIsFocused();
  const { data, failed } = useLocalQuery(
    isShown ? ['sessions', 'entries'] : [],
    listWhileShown,
    project.id,
    isShown,
  );
  const sessions = useLastRead(data);
  if (!sessions) return <Unread failed={failed} />;

  const filters = SESSION_STATUSES.map((status) => ({
    value: status,
    label: t(`common.status.${status}`),
    count: sessions.filter((session) => session.status === status).length,
  })).filter(({ count }) => count > 0);
  const chosen = filters.find(({ value }) => value === route.params?.status)?.value ?? null;
  const duplicated = new Set(sessions.map((session) => session.duplicatedFrom));

  return (
    <FlashList
      data={sessions.filter(({ status }) => chosen === null || status === chosen)}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={listPadding}
      renderItem={({ item }) => (
        <View style={styles.card}>
          <SessionCard session={item} project={project} wasDuplicated={duplicated.has(item.id)} />
        </View>
      )}
      ListFooterComponent={
        project.canReview ? (
          <AppText variant="caption" tone="muted" center style={styles.card}>
            {t('project.list.reviewOnWeb')}
          </AppText>
        ) : null
      }
      ListHeaderComponent={
        <View style={filters.length !== 1 && styles.header}>
          {sessions.length === 0 && (
            <EmptyCard icon="clipboard" title={t('project.list.none')} message={t('project.list.noneHint')} />
          )}
          {filters.length > 1 && (
            <FilterPills
              options={[{ value: null, label: t('project.list.all'), count: sessions.length }, ...filters]}
              value={chosen}
              onChange={(status) => navigation.setParams({ status })}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md }, header: { paddingTop: spacing.sm } });
