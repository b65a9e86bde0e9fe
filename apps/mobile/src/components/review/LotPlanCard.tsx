import { StyleSheet, View } from 'react-native';
import { OverlapWarning } from '@/components/capture/OverlapWarning';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListCard } from '@/components/shared/ListCard';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { LotPlan } from '@/repositories/lotCopyRepository';
import { spacing } from '@/theme/tokens';

export function LotPlanCard({ plan, currency }: { plan: LotPlan; currency: string }) {
  const t = useText();
  const format = useFormat();
  const refusalText = useRefusalText();
  const { lot, modelName, hasDraft, values, skipped } = plan;
  const executed = values.reduce((total, value) => total + value.executedAmount, 0);
  const overlapping = values.filter((value) => value.overlaps);
  const isClean = !hasDraft && skipped.length + overlapping.length === 0;

  return (
    <View role="group" aria-label={lot.code} style={styles.slot}>
      <ListCard
        icon={isClean ? 'check' : 'alert-triangle'}
        tone={isClean ? 'success' : 'warning'}
        title={lot.code}
        details={[modelName, hasDraft && t('finish.lots.hasDraft')]}
      >
        {!hasDraft && (
          <DetailRow
            label={t('finish.lots.taken', { taken: values.length, total: values.length + skipped.length })}
            value={format.money(executed, currency)}
          />
        )}
        {skipped.map(({ entry, reason }) => (
          <View key={entry.id}>
            <AppText numberOfLines={2}>{entry.description}</AppText>
            <AppText variant="caption" tone="warning">
              {typeof reason === 'string' ? t(`finish.lots.${reason}`) : refusalText(entry, reason)}
            </AppText>
          </View>
        ))}
        {overlapping.map(({ item }) => (
          <View key={item.id}>
            <AppText numberOfLines={2}>{item.description}</AppText>
            <OverlapWarning mode={item.mode} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ slot: { paddingTop: spacing.md } });
