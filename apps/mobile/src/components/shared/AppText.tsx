import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, tones, typeScale, type Tone } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone | 'muted' | 'inverse';
  center?: boolean;
}

function colorOf(tone: Props['tone']) {
  if (!tone) return colors.ink;
  if (tone === 'inverse') return colors.onInk;
  return tone === 'muted' ? colors.muted : tones[tone].text;
}

export function AppText({ variant = 'body', tone, center, style, ...rest }: Props) {
  const isLarge = typeScale[variant].fontSize >= typeScale.subsection.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      style={[styles[variant], { color: colorOf(tone) }, center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, center: { textAlign: 'center' } });
