import { Image } from 'expo-image';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { usePhotoUri, type ShownPhoto } from '@/hooks/usePhotoUri';
import { colors, pressedLook, radii, tones } from '@/theme/tokens';

interface Props {
  photo: ShownPhoto;
  label: string;
  onPress: () => void;
  size?: number;
  /** In place of a square of `size`. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumb({ photo, label, onPress, size = 72, style }: Props) {
  const uri = usePhotoUri(photo);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.thumb, style ?? { width: size, height: size }, pressed && pressedLook]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={photo.id}
          cachePolicy="none"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={uri === null ? 'cloud-off' : 'image'} color={colors.muted} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: tones.neutral.fill,
  },
});
