import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { Unread } from '@/components/shared/Unread';
import { useGrowingLimit } from '@/hooks/useGrowingLimit';
import { useLastRead } from '@/hooks/useLastRead';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useProjectRefresh } from '@/hooks/useProjectRefresh';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { listApprovedPhotos } from '@/repositories/timelineRepository';
import { listPadding, spacing } from '@/theme/tokens';
import { TimelineCard } from './TimelineCard';
import { useCaptionedPhotos, type CaptionedPhoto } from './useCaptionedPhotos';
import { usePhotoViewer } from './usePhotoViewer';

const PAGE_SIZE = 60;

interface PhotoGroup {
  key: string;
  day: string;
  photos: [CaptionedPhoto, ...CaptionedPhoto[]];
}

/** The days are those of approval, since the server's clock can be trusted and a phone's cannot. */
function groupByEntry(photos: readonly CaptionedPhoto[], dayOf: (instant: string) => string) {
  const groups: PhotoGroup[] = [];
  for (const photo of photos) {
    const key = `${photo.sessionId} ${photo.itemId}`;
    const last = groups.at(-1);
    if (last?.key === key) last.photos.push(photo);
    else groups.push({ key, day: dayOf(photo.approvedAt), photos: [photo] });
  }
  return groups;
}

export function PhotoTimeline({ projectId, propertyId }: { projectId: string; propertyId?: string | null }) {
  const t = useText();
  const format = useFormat();
  const { refreshControl } = useProjectRefresh();
  const { limit, grow } = useGrowingLimit(PAGE_SIZE);
  const { data, failed } = useLocalQuery(['projects', 'approvedPhotos'], listApprovedPhotos, projectId, {
    propertyId,
    limit,
  });
  const read = useLastRead(data);
  const photos = useCaptionedPhotos(read);
  const groups = useMemo(() => groupByEntry(photos, format.date), [photos, format]);
  const { open, viewer } = usePhotoViewer(photos);
  if (!read) return <Unread failed={failed} />;

  return (
    <>
      <FlashList
        data={groups}
        keyExtractor={({ key }) => key}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => grow(photos.length)}
        refreshControl={refreshControl}
        contentContainerStyle={listPadding}
        ListEmptyComponent={
          <View style={styles.spaced}>
            <EmptyCard icon="image" title={t('photos.none')} message={t('photos.noneHint')} />
          </View>
        }
        renderItem={({ item: group, index }) => (
          <>
            {group.day !== groups[index - 1]?.day && (
              <AppText variant="title" role="heading" style={styles.spaced}>
                {t('photos.approvedOn', { date: group.day })}
              </AppText>
            )}
            <TimelineCard photos={group.photos} onOpen={open} />
          </>
        )}
      />
      {viewer}
    </>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: spacing.lg } });
