import { Pressable, StyleSheet, View } from 'react-native';
import { useText } from '@/i18n/useText';
import { colors, pressedLook, radii, spacing } from '@/theme/tokens';

export function ShutterButton({ onPress, disabled }: { onPress: () => void; disabled: boolean }) {
  const t = useText();
  return (
    <Pressable
      role="button"
      aria-label={t('camera.shutter')}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.ring, pressed && pressedLook, disabled && styles.disabled]}
    >
      <View style={styles.disc} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 84,
    height: 84,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.full,
    borderColor: colors.onInk,
  },
  disc: { flex: 1, borderRadius: radii.full, backgroundColor: colors.onInk },
  disabled: { opacity: 0.35 },
});
