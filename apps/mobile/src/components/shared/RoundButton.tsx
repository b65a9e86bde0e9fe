import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, pressedLook, radii, TOUCH_TARGET } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  kind?: keyof typeof fills;
  disabled?: boolean;
}

export const RoundButton = memo(function RoundButton({
  icon,
  label,
  onPress,
  kind = 'light',
  disabled,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        fills[kind],
        pressed && pressedLook,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={kind === 'dark' ? colors.onInk : colors.ink} />
    </Pressable>
  );
});

const fills = StyleSheet.create({
  light: { backgroundColor: colors.surface },
  dark: { backgroundColor: colors.ink },
  tinted: { backgroundColor: colors.well },
  plain: {},
});
const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.35 },
});
