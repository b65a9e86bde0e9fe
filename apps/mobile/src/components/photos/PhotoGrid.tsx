import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n/useText';
import { spacing } from '@/theme/tokens';
import { PhotoThumb } from './PhotoThumb';
import type { ViewedPhoto } from './PhotoViewer';

interface Props {
  photos: readonly (ViewedPhoto & { title: string })[];
  onOpen: (photoId: string) => void;
  /** Lets one or two photos take the whole width. */
  roomy?: boolean;
}

export function PhotoGrid({ photos, onOpen, roomy }: Props) {
  const t = useText();
  const columns = roomy && (photos.length < 3 || photos.length === 4) ? Math.min(photos.length, 2) : 3;
  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <View key={photo.id} style={[styles.slot, { width: `${100 / columns}%` }]}>
          <PhotoThumb
            photo={photo}
            label={t('photos.open', { subject: photo.title })}
            onPress={() => onOpen(photo.id)}
            style={{ aspectRatio: columns === 3 ? 1 : 3 / 2 }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs / 2 },
  slot: { padding: spacing.xs / 2 },
});
