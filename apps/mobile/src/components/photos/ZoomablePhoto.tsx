import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/shared/AppText';
import { usePhotoUri, type ShownPhoto } from '@/hooks/usePhotoUri';
import { useText } from '@/i18n/useText';
import { colors, spacing } from '@/theme/tokens';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

interface Props {
  photo: ShownPhoto;
  label: string;
  /** A swipe on a photo that is not zoomed: 1 for the next, -1 for the one before. */
  onSwipe: (step: number) => void;
}

export function ZoomablePhoto({ photo, label, onSwipe }: Props) {
  const t = useText();
  const uri = usePhotoUri(photo);
  const zoom = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 3)
    .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM)));
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      const spare = (zoom.get() - 1) / 2;
      const [across, down] = [frame.get().width * spare, frame.get().height * spare];
      offset.set({ x: clamp(x + changeX, -across, across), y: clamp(y + changeY, -down, down) });
    })
    .onEnd(({ translationX }) => {
      if (zoom.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const zoomed = useAnimatedStyle(() => {
    const { x, y } = zoom.get() > 1 ? offset.get() : { x: 0, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        style={styles.stage}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
      >
        {uri === undefined && <ActivityIndicator color={colors.onInk} aria-label={t('common.loading')} />}
        {uri === null && (
          <AppText tone="inverse" center>
            {t('photos.unavailable')}
          </AppText>
        )}
        {uri ? (
          <Animated.View style={[styles.picture, zoomed]}>
            <Image
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              accessible
              accessibilityLabel={label}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        ) : null}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden', padding: spacing.xl },
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
