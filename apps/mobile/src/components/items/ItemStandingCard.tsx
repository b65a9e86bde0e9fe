import { entryOutcome, progressAt } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { DetailRow } from '@/components/shared/DetailRow';
import { ThinBar } from '@/components/shared/ThinBar';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import { spacing } from '@/theme/tokens';

export function ItemStandingCard({ item, currency }: { item: LocalItem; currency: string }) {
  const t = useText();
  const format = useFormat();
  const progress = progressAt(item, item.approvedValue);
  const filing = [item.code, item.chapter].filter(Boolean).join(' · ');
  const approvedUnits = t('project.partOf', {
    part: format.quantity(item.approvedValue),
    whole: format.quantity(item.quantity, item.unit),
  });
  return (
    <Card>
      <View style={styles.names}>
        {filing !== '' && (
          <AppText variant="caption" tone="muted">
            {filing}
          </AppText>
        )}
        <AppText variant="title" selectable>
          {item.description}
        </AppText>
      </View>
      <AppText variant="figure">{format.percent(progress, 1)}</AppText>
      <ThinBar
        label={t('project.approvedProgress')}
        progress={progress}
        pending={entryOutcome(item, item.pendingValue).progressAfter}
      />
      <View style={styles.figures}>
        {item.mode === 'units' && <DetailRow label={t('items.approved')} value={approvedUnits} />}
        {item.pendingValue > 0 && (
          <DetailRow label={t('items.pending')} value={format.itemValue(item, item.pendingValue)} />
        )}
        <DetailRow label={t('project.executed')} value={format.money(item.executedAmount, currency)} />
        <DetailRow label={t('project.budget')} value={format.money(item.amount, currency)} />
        {item.mode === 'units' && (
          <DetailRow label={t('items.unitPrice')} value={format.unitPrice(item.unitPrice, currency)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ names: { gap: spacing.xs }, figures: { gap: spacing.sm } });
