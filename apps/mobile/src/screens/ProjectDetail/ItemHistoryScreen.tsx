import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BeforeAfterCard } from '@/components/items/BeforeAfterCard';
import { ItemStandingCard } from '@/components/items/ItemStandingCard';
import { ItemStepCard } from '@/components/items/ItemStepCard';
import { usePhotoViewer } from '@/components/photos/usePhotoViewer';
import { MissingScreen } from '@/components/project/MissingScreen';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { Loading } from '@/components/shared/Loading';
import { Screen } from '@/components/shared/Screen';
import { useItemEvents } from '@/hooks/useItemEvents';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useProjectRefresh } from '@/hooks/useProjectRefresh';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { mergeSteps, readItemStory } from '@/repositories/historyRepository';
import { listPadding, spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/routes';

export function ItemHistoryScreen({ route }: ScreenProps<'ItemHistory'>) {
  const t = useText();
  const format = useFormat();
  const { refreshControl } = useProjectRefresh();
  const { projectId, itemId } = route.params;
  const { data: story, failed } = useLocalQuery(
    ['projects', 'sessions', 'approvedPhotos'],
    readItemStory,
    projectId,
    itemId,
  );
  const { events, status } = useItemEvents(projectId, itemId, story?.project.refreshedAt);
  const steps = useMemo(() => mergeSteps(story?.localSteps ?? [], events), [story, events]);
  const { open, viewer } = usePhotoViewer(
    [...steps].reverse().flatMap(({ photos, note }) =>
      photos.map((photo) => ({
        ...photo,
        title: t('photos.takenOn', { date: format.dateTime(photo.takenAt) }),
        caption: note,
      })),
    ),
  );
  if (!story) return <MissingScreen isGone={story === null} failed={failed} />;

  const { project, property, item } = story;
  return (
    <Screen scroll={false} title={t('items.history')} subtitle={property?.code ?? project.name}>
      <FlashList
        data={steps}
        keyExtractor={({ sessionId }) => sessionId}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={listPadding}
        renderItem={({ item: step }) => (
          <ItemStepCard step={step} item={item} project={project} onOpenPhoto={open} />
        )}
        ListFooterComponent={status === 'asking' ? <Loading /> : null}
        ListHeaderComponent={
          <View style={styles.header}>
            <ItemStandingCard item={item} currency={project.currency} />
            <BeforeAfterCard steps={steps} onOpen={open} />
            {status === 'unreachable' && (
              <Banner tone="neutral" icon="cloud-off" message={t('items.partial')} />
            )}
            {status === 'whole' && steps.length === 0 && (
              <EmptyCard icon="clock" title={t('items.none')} message={t('items.noneHint')} />
            )}
            {steps.length > 0 && (
              <AppText variant="section" role="heading" style={styles.steps}>
                {t('items.steps')}
              </AppText>
            )}
          </View>
        }
      />
      {viewer}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md }, steps: { marginTop: spacing.sm } });
