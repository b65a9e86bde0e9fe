import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { DownloadCard } from '@/components/projects/DownloadCard';
import { AppText } from '@/components/shared/AppText';
import { CardGap } from '@/components/shared/CardGap';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { Loading } from '@/components/shared/Loading';
import { Screen } from '@/components/shared/Screen';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { problemText } from '@/i18n/problemText';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { listLocalProjects } from '@/repositories/projectRepository';
import { PREVIEW_CAP_BYTES } from '@/sync/fetchPreviews';
import { listPadding, spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/routes';
import { useAssignedProjects } from './useAssignedProjects';

export function DownloadProjectsScreen({ navigation }: ScreenProps<'DownloadProjects'>) {
  const t = useText();
  const format = useFormat();
  const { projects, problem, reload } = useAssignedProjects();
  const { data: local = [] } = useLocalQuery(['projects'], listLocalProjects);

  return (
    <Screen title={t('downloads.title')} subtitle={t('downloads.subtitle')} scroll={!projects?.length}>
      {!projects && !problem && <Loading />}
      {problem && (
        <EmptyCard
          icon="cloud-off"
          tone="warning"
          title={t('downloads.failed')}
          message={problemText(t, problem)}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {projects?.length === 0 && (
        <EmptyCard
          icon="inbox"
          title={t('downloads.none')}
          message={t('downloads.noneHint')}
          action={{ label: t('downloads.checkAgain'), onPress: reload }}
        />
      )}
      {projects && projects.length > 0 && (
        <FlashList
          data={projects}
          keyExtractor={({ id }) => id}
          contentContainerStyle={listPadding}
          ItemSeparatorComponent={CardGap}
          renderItem={({ item }) => (
            <DownloadCard
              project={item}
              downloaded={local.some(
                ({ id, availability }) => id === item.id && availability === 'downloaded',
              )}
              onOpen={() => navigation.replace('ProjectDetail', { projectId: item.id })}
            />
          )}
          ListFooterComponent={
            <AppText variant="caption" tone="muted" center style={styles.note}>
              {t('downloads.cap', { size: format.bytes(PREVIEW_CAP_BYTES) })}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.lg } });
