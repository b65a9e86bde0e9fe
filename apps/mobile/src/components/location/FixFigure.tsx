import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { TIGHT_TEXT_SCALE, type Tone } from '@/theme/tokens';

interface Props {
  label: string;
  value: string | null;
  limit?: string;
  tone?: Tone;
}

export function FixFigure({ label, value, limit, tone }: Props) {
  return (
    <View style={styles.figure} accessible>
      <AppText variant="caption" tone="muted" center maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </AppText>
      <AppText variant="section" tone={tone} style={styles.value}>
        {value ?? '—'}
      </AppText>
      {limit ? (
        <AppText variant="caption" tone="muted" center maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {limit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
  value: { fontVariant: ['tabular-nums'] },
});
