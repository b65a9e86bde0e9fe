import { displayPercent } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormat } from '@/i18n/useFormat';
import { colors, tones } from '@/theme/tokens';
import { AppText } from './AppText';

const SIZE = 176;
const TICKS = 50;
const MIDDLE = SIZE / 2;

function tickPath(from: number, to: number) {
  return Array.from({ length: to - from }, (_, index) => {
    const angle = ((from + index) / TICKS) * 2 * Math.PI;
    const point = (radius: number) =>
      `${(MIDDLE + radius * Math.sin(angle)).toFixed(1)} ${(MIDDLE - radius * Math.cos(angle)).toFixed(1)}`;
    return `M${point(MIDDLE - 2)}L${point(MIDDLE - 15)}`;
  }).join('');
}

export function Dial({ progress, label }: { progress: number; label: string }) {
  const format = useFormat();
  const percent = format.percent(progress, 1);
  // Any progress lights a tick, and only finished work lights them all.
  const lit = progress >= 1 ? TICKS : Math.min(Math.ceil(progress * TICKS), TICKS - 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={displayPercent(progress)}
      aria-valuetext={percent}
      style={styles.dial}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} strokeWidth={3.5} strokeLinecap="round">
        {lit < TICKS && <Path d={tickPath(lit, TICKS)} stroke={colors.track} />}
        {lit > 0 && <Path d={tickPath(0, lit)} stroke={progress >= 1 ? tones.success.text : colors.ink} />}
        <Circle cx={MIDDLE} cy={MIDDLE} r={MIDDLE - 23} fill="none" stroke={colors.line} strokeWidth={1} />
      </Svg>
      <AppText variant="heading" maxFontSizeMultiplier={1.15}>
        {percent}
      </AppText>
      <AppText variant="caption" tone="muted" center maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  label: { maxWidth: SIZE - 68 },
});
