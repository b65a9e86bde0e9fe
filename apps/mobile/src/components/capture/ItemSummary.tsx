import { combinePending, entryOutcome, progressAt, remainingValue } from '@progress/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LastApprovedPhoto } from '@/components/camera/LastApprovedPhoto';
import { AppText } from '@/components/shared/AppText';
import { StatusPill } from '@/components/shared/StatusPill';
import { ThinBar } from '@/components/shared/ThinBar';
import type { LocalApprovedPhoto } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import { spacing } from '@/theme/tokens';

/** Some budgets describe an item in a whole paragraph, which a tap then unfolds. */
const LONG_DESCRIPTION = 120;

interface Props {
  item: LocalItem;
  /** The value being entered, or 0. */
  value: number;
  lastApproved: LocalApprovedPhoto | undefined;
}

export function ItemSummary({ item, value, lastApproved }: Props) {
  const t = useText();
  const format = useFormat();
  const [unfoldedId, setUnfoldedId] = useState<string | null>(null);
  const unfolded = unfoldedId === item.id;
  const { mode, approvedValue, pendingValue } = item;
  const isComplete = remainingValue(item) === 0;
  const isLong = item.description.length > LONG_DESCRIPTION;
  const approved =
    mode === 'units'
      ? t('capture.approvedOf', { value: approvedValue, quantity: format.quantity(item.quantity, item.unit) })
      : t('capture.approved', { value: format.percent(progressAt(item, approvedValue)) });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant="title"
            numberOfLines={isLong && !unfolded ? 3 : undefined}
            onPress={isLong ? () => setUnfoldedId(unfolded ? null : item.id) : undefined}
          >
            {item.description}
          </AppText>
          <AppText variant="caption" tone="muted">
            {[item.code, t(`capture.mode.${mode}`), approved].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {lastApproved && <LastApprovedPhoto photo={lastApproved} />}
      </View>
      {isComplete && <StatusPill tone="success" icon="check" label={t('capture.complete')} />}
      {mode === 'units' && !isComplete && (
        <ThinBar
          progress={progressAt(item, approvedValue)}
          pending={entryOutcome(item, combinePending(mode, [pendingValue, value])).progressAfter}
        />
      )}
      {pendingValue > 0 && (
        <StatusPill
          tone="info"
          icon="clock"
          label={t('capture.pending', { value: format.itemValue(item, pendingValue) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
