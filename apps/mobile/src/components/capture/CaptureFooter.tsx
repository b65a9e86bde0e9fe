import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { PillButton } from '@/components/shared/PillButton';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { useDraftStore } from '@/store/draftStore';
import { spacing, TIGHT_TEXT_SCALE } from '@/theme/tokens';
import { draftTotals, type DraftContents } from './draftFields';

interface Props {
  contents: DraftContents;
  currency: string;
  onReview: () => void;
}

/** Apart from the footer, so that a keystroke does not draw the button again. */
function RunningTotals({ contents, currency }: Omit<Props, 'onReview'>) {
  const t = useText();
  const format = useFormat();
  const { changedCount, executedAmount } = draftTotals(
    contents,
    useDraftStore((draft) => draft.inputs),
  );
  return (
    <View style={styles.totals} accessible>
      <AppText variant="section">{format.money(executedAmount, currency)}</AppText>
      <AppText variant="caption" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {t('capture.changedCount', { count: changedCount })}
      </AppText>
    </View>
  );
}

export function CaptureFooter({ onReview, ...totals }: Props) {
  const t = useText();
  return (
    <View style={styles.footer}>
      <RunningTotals {...totals} />
      <PillButton label={t('capture.review')} onPress={onReview} style={styles.review} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  totals: { flexGrow: 100, maxWidth: '100%' },
  review: { flexGrow: 1, minWidth: '36%' },
});
