import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/AppText';
import { FeedbackHost } from '@/components/shared/FeedbackHost';
import { RoundButton } from '@/components/shared/RoundButton';
import type { ShownPhoto } from '@/hooks/usePhotoUri';
import { useText } from '@/i18n/useText';
import { colors, spacing, TIGHT_TEXT_SCALE } from '@/theme/tokens';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface ViewedPhoto extends ShownPhoto {
  title?: string;
  caption?: string;
}

interface Props {
  photos: readonly ViewedPhoto[];
  /** The photo to open on; null keeps the viewer closed. */
  index: number | null;
  onClose: () => void;
  onRemove?: (photoId: string) => void;
}

export function PhotoViewer({ index, ...rest }: Props) {
  return index === null || rest.photos.length === 0 ? null : <OpenViewer first={index} {...rest} />;
}

function OpenViewer({ photos, first, onClose, onRemove }: Omit<Props, 'index'> & { first: number }) {
  const t = useText();
  const { top, bottom } = useSafeAreaInsets();
  const [wanted, setWanted] = useState(first);
  const last = photos.length - 1;
  const index = Math.min(Math.max(wanted, 0), last);
  const photo = photos[index];
  if (!photo) return null;
  const position = t('photos.position', { number: index + 1, total: photos.length });
  const move = (step: number) => setWanted(index + step);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={t('photos.viewer')}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
          <AppText variant="title" tone="inverse" aria-live="polite" style={styles.grow}>
            {position}
          </AppText>
          {onRemove && (
            <RoundButton icon="trash-2" label={t('photos.remove')} onPress={() => onRemove(photo.id)} />
          )}
        </View>
        <ZoomablePhoto key={photo.id} photo={photo} label={photo.title ?? position} onSwipe={move} />
        <View style={styles.bar}>
          <View style={styles.grow}>
            <AppText
              variant="title"
              tone="inverse"
              numberOfLines={3}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            >
              {photo.title}
            </AppText>
            <AppText
              variant="caption"
              tone="inverse"
              numberOfLines={5}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            >
              {photo.caption}
            </AppText>
          </View>
          {last > 0 && (
            <>
              <RoundButton
                icon="chevron-left"
                label={t('photos.previous')}
                disabled={index === 0}
                onPress={() => move(-1)}
              />
              <RoundButton
                icon="chevron-right"
                label={t('photos.next')}
                disabled={index === last}
                onPress={() => move(1)}
              />
            </>
          )}
        </View>
      </GestureHandlerRootView>
      <FeedbackHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.ink },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  grow: { flex: 1 },
});
