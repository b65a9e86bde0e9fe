import { useMemo } from 'react';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { DescribedPhoto } from '@/repositories/timelineRepository';

/** Approved photos, with the words that the viewer shows under each. */
export function useCaptionedPhotos(photos: readonly DescribedPhoto[] | undefined) {
  const t = useText();
  const format = useFormat();
  return useMemo(
    () =>
      (photos ?? []).map((photo) => ({
        ...photo,
        title: [photo.propertyCode, photo.description].filter(Boolean).join(' · '),
        caption: [t('photos.takenOn', { date: format.dateTime(photo.takenAt) }), photo.note]
          .filter(Boolean)
          .join('\n'),
      })),
    [photos, t, format],
  );
}

export type CaptionedPhoto = ReturnType<typeof useCaptionedPhotos>[number];
