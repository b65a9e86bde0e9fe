import { displayPercent } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '@/theme/tokens';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Where the bar would reach with the work that is not approved yet. */
  pending?: number;
  /** Without one the bar only decorates a figure beside it, and screen readers skip it. */
  label?: string;
}

const widthOf = (progress: number) => `${displayPercent(progress, 1)}%` as const;

export function ThinBar({ progress, pending = 0, label }: Props) {
  return (
    <View
      style={styles.track}
      {...(label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': displayPercent(progress),
      })}
    >
      {pending > progress && <View style={[styles.fill, styles.pending, { width: widthOf(pending) }]} />}
      {progress > 0 && (
        <View style={[styles.fill, progress >= 1 && styles.full, { width: widthOf(progress) }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.track },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.full, backgroundColor: colors.ink },
  full: { backgroundColor: tones.success.text },
  pending: { backgroundColor: colors.indigo },
});
