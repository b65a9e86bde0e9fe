import { entryOutcome, progressAt } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ThinBar } from '@/components/shared/ThinBar';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import { spacing } from '@/theme/tokens';

export function ItemCard({
  item,
  currency,
  onPress,
}: {
  item: LocalItem;
  currency: string;
  onPress: () => void;
}) {
  const t = useText();
  const format = useFormat();
  const progress = progressAt(item, item.approvedValue);
  const partOf = (part: string, whole: string) => t('project.partOf', { part, whole });
  const details = [
    item.code,
    item.mode === 'units' &&
      partOf(format.quantity(item.approvedValue), format.quantity(item.quantity, item.unit)),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="title" numberOfLines={3} style={styles.description}>
          {item.description}
        </AppText>
        <AppText variant="title">{format.percent(progress)}</AppText>
      </View>
      <ThinBar progress={progress} pending={entryOutcome(item, item.pendingValue).progressAfter} />
      <View style={styles.details}>
        {details !== '' && (
          <AppText variant="caption" tone="muted" style={styles.measure}>
            {details}
          </AppText>
        )}
        <AppText variant="caption" tone="muted" style={styles.measure}>
          {partOf(format.money(item.executedAmount, currency), format.money(item.amount, currency))}
        </AppText>
      </View>
      {item.pendingValue > 0 && (
        <AppText variant="caption" tone="info">
          {t('items.pending')}: {format.itemValue(item, item.pendingValue)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  description: { flex: 1, minWidth: 0 },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  measure: { flexShrink: 1 },
});
