import { stationLabel, stationM, type Fence } from '@progress/domain';
import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Icon } from '@/components/shared/Icon';
import type { LocalPhoto } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { IncomingPhoto } from '@/store/photoIntakeStore';
import { confirmRemoval } from '@/store/removalQuestions';
import { dropPhoto } from '@/store/sessionActions';
import { radii, spacing, tones } from '@/theme/tokens';

const SIDE = 56;

interface Props {
  title: string;
  fence: Fence;
  photos: readonly LocalPhoto[];
  underWay?: readonly IncomingPhoto[];
}

/** An unsent entry's thumbnails, which open the viewer, where a photo can be removed. */
export function EntryPhotos({ title, fence, photos, underWay = [] }: Props) {
  const t = useText();
  const format = useFormat();
  const [viewed, setViewed] = useState<number | null>(null);
  if (photos.length + underWay.length === 0) return null;

  function captionOf(photo: LocalPhoto) {
    const station = stationM(fence, photo);
    const origin = photo.source === 'gallery' && t('camera.fromGallery');
    return [format.dateTime(photo.takenAt), station !== null && stationLabel(station), origin]
      .filter(Boolean)
      .join(' · ');
  }

  async function remove(photoId: string) {
    if (!(await confirmRemoval('photo'))) return;
    if (photos.length === 1) setViewed(null);
    await dropPhoto(photoId);
  }

  return (
    <View>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
        {photos.map((photo, index) => (
          <PhotoThumb
            key={photo.id}
            photo={photo}
            size={SIDE}
            label={t('camera.photo', { number: index + 1 })}
            onPress={() => setViewed(index)}
          />
        ))}
        {underWay.map(({ id, state }) => (
          <View key={id} style={[styles.waiting, state === 'held' && styles.held]}>
            {state === 'held' ? (
              <Icon name="clock" color={tones.warning.text} />
            ) : (
              <ActivityIndicator color={tones.neutral.text} aria-label={t('camera.storing')} />
            )}
          </View>
        ))}
      </ScrollView>
      {viewed !== null && (
        <PhotoViewer
          photos={photos.map((photo) => ({ ...photo, title, caption: captionOf(photo) }))}
          index={viewed}
          onClose={() => setViewed(null)}
          onRemove={(photoId) => void remove(photoId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  waiting: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: tones.neutral.fill,
  },
  held: { backgroundColor: tones.warning.fill },
});
