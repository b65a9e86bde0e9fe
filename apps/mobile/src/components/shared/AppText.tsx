import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, tones, typeScale, type Tone } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone | 'muted' | 'inverse';
  center?: boolean;
}

export function AppText({ variant = 'body', tone, center, style, ...rest }: Props) {
  const isLarge = typeScale[variant].fontSize >= typeScale.subsection.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      style={[styles[variant], inks[tone ?? 'plain'], center && styles.center, style]}
      {...rest}
    />
  );
}

// A browser compiles a style from a sheet once, and an inline one at every drawing.
const inks = StyleSheet.create({
  plain: { color: colors.ink },
  muted: { color: colors.muted },
  inverse: { color: colors.onInk },
  neutral: { color: tones.neutral.text },
  info: { color: tones.info.text },
  success: { color: tones.success.text },
  warning: { color: tones.warning.text },
  danger: { color: tones.danger.text },
});
const styles = StyleSheet.create({ ...typeScale, center: { textAlign: 'center' } });
