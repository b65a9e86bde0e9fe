import { isUnsent } from '@progress/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { placeTitle } from '@/components/project/placeTitle';
import { ProjectNotice } from '@/components/project/ProjectNotice';
import { SessionEntryCard } from '@/components/sessionDetail/SessionEntryCard';
import { SessionFactsCard } from '@/components/sessionDetail/SessionFactsCard';
import { SessionNotice } from '@/components/sessionDetail/SessionNotice';
import { CardGap } from '@/components/shared/CardGap';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { Screen } from '@/components/shared/Screen';
import { Unread } from '@/components/shared/Unread';
import type { Reader } from '@/db/database';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { acceptsCapture, readProject } from '@/repositories/budgetRepository';
import { readWholeSession } from '@/repositories/sessionRepository';
import { confirmRemoval } from '@/store/removalQuestions';
import { isUnderWay, useSendStore } from '@/store/sendStore';
import { dropPhoto } from '@/store/sessionActions';
import { listPadding, spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/routes';
import { RejectedActions } from './RejectedActions';
import { UnsentActions } from './UnsentActions';

async function readDetail(db: Reader, sessionId: string) {
  const session = await readWholeSession(db, sessionId);
  const project = session && (await readProject(db, session.projectId));
  return session && project && { session, project };
}

export function SessionDetailScreen({ route: { params } }: ScreenProps<'SessionDetail'>) {
  const t = useText();
  const format = useFormat();
  const { data, failed } = useLocalQuery(['projects', 'sessions', 'entries'], readDetail, params.sessionId);
  const underWay = useSendStore((state) => isUnderWay(state.jobs[params.sessionId]));
  const [viewed, setViewed] = useState<number | null>(null);
  if (!data) {
    return (
      <Screen title={t('sessionDetail.title')}>
        {data === null ? (
          <EmptyCard icon="inbox" title={t('sessionDetail.gone')} />
        ) : (
          <Unread failed={failed} />
        )}
      </Screen>
    );
  }

  const { session, project } = data;
  const unsent = isUnsent(session.status);
  const editable = unsent && !underWay;
  const canCapture = acceptsCapture(project);
  const photos = session.entries.flatMap((entry) =>
    entry.photos.map((photo) => ({
      ...photo,
      sessionId: unsent ? undefined : session.id,
      title: entry.description,
      caption: format.dateTime(photo.takenAt),
    })),
  );
  // What stands in the way of sending comes first.
  const entries = [...session.entries].sort((a, b) => Number(!a.outdated) - Number(!b.outdated));

  async function removePhoto(photoId: string) {
    if (!(await confirmRemoval('photo'))) return;
    setViewed(null);
    await dropPhoto(photoId);
  }

  return (
    <Screen
      title={placeTitle(t, data) ?? t('sessionDetail.title')}
      subtitle={project.name}
      scroll={false}
      footer={
        unsent ? (
          <UnsentActions session={session} canCapture={canCapture} underWay={underWay} />
        ) : (
          session.status === 'rejected' && canCapture && <RejectedActions session={session} />
        )
      }
    >
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        contentContainerStyle={listPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <View style={styles.header}>
            <SessionNotice session={session} />
            {session.status === 'draft' && <ProjectNotice project={project} />}
            <SessionFactsCard session={session} project={project} />
          </View>
        }
        renderItem={({ item }) => (
          <SessionEntryCard
            entry={item}
            session={session}
            currency={project.currency}
            editable={editable}
            onOpenPhoto={(photoId) => setViewed(photos.findIndex(({ id }) => id === photoId))}
          />
        )}
      />
      <PhotoViewer
        photos={photos}
        index={viewed}
        onClose={() => setViewed(null)}
        onRemove={editable ? (photoId) => void removePhoto(photoId) : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
