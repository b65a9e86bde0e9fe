import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { colors, radii, spacing, tones, TOUCH_TARGET, typeScale } from '@/theme/tokens';
import { paperIcon, type IconName } from './Icon';

const LOOKS = {
  primary: { mode: 'contained', buttonColor: colors.ink, textColor: colors.onInk },
  secondary: { mode: 'contained', buttonColor: colors.well, textColor: colors.indigoText },
  danger: { mode: 'contained', buttonColor: tones.danger.fill, textColor: tones.danger.text },
  quiet: { mode: 'text', textColor: colors.indigoText },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({ label, kind = 'primary', icon, busy, disabled, compact, ...rest }: Props) {
  return (
    <Button
      {...LOOKS[kind]}
      icon={icon && paperIcon(icon)}
      loading={busy}
      disabled={disabled || busy}
      onPress={() => rest.onPress()}
      accessibilityLabel={rest.accessibilityLabel ?? label}
      maxFontSizeMultiplier={1.3}
      style={[styles.pill, rest.style]}
      contentStyle={compact ? styles.compact : styles.regular}
      labelStyle={[styles.label, compact && styles.compactLabel, compact && icon && styles.afterIcon]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.full },
  regular: { minHeight: TOUCH_TARGET + spacing.xs },
  compact: { minHeight: TOUCH_TARGET },
  label: { ...typeScale.title, fontSize: 16, letterSpacing: 0 },
  compactLabel: { fontSize: 14, marginHorizontal: spacing.lg },
  afterIcon: { marginLeft: spacing.xl },
});
