import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n/useText';
import { colors, radii, spacing } from '@/theme/tokens';
import { Screen, type ScreenFrameProps } from './Screen';

/** Location check, property, capture and review. */
const STEPS = [1, 2, 3, 4] as const;

export function StepFrame({
  step,
  belowHeader,
  ...screen
}: ScreenFrameProps & { step: (typeof STEPS)[number] }) {
  const t = useText();
  return (
    <Screen
      {...screen}
      belowHeader={
        <>
          <View
            style={styles.line}
            accessible
            role="img"
            aria-label={t('common.step', { step, steps: STEPS.length })}
          >
            {STEPS.map((each) => (
              <View key={each} style={[styles.part, each <= step && styles.reached]} />
            ))}
          </View>
          {belowHeader}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  part: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.track },
  reached: { backgroundColor: colors.ink },
});
