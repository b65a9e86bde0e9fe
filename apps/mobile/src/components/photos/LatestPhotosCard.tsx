import { AppText } from '@/components/shared/AppText';
import { SectionCard } from '@/components/shared/SectionCard';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { DescribedPhoto } from '@/repositories/timelineRepository';
import { PhotoGrid } from './PhotoGrid';
import { useCaptionedPhotos } from './useCaptionedPhotos';
import { usePhotoViewer } from './usePhotoViewer';

export function LatestPhotosCard({
  photos,
  onSeeAll,
}: {
  photos: readonly DescribedPhoto[];
  onSeeAll: () => void;
}) {
  const t = useText();
  const format = useFormat();
  const captioned = useCaptionedPhotos(photos);
  const { open, viewer } = usePhotoViewer(captioned);
  const [newest] = photos;
  if (!newest) return null;
  return (
    <SectionCard
      title={t('photos.latest')}
      link={{ label: t('photos.seeAll'), accessibilityLabel: t('photos.seeAllLabel'), onPress: onSeeAll }}
    >
      <PhotoGrid roomy photos={captioned} onOpen={open} />
      <AppText variant="caption" tone="muted">
        {t('photos.approvedOn', { date: format.date(newest.approvedAt) })}
      </AppText>
      {viewer}
    </SectionCard>
  );
}
