import { budgetProgress, type PropertyStanding } from '@progress/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { DetailRow } from '@/components/shared/DetailRow';
import { Dial } from '@/components/shared/Dial';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { spacing } from '@/theme/tokens';

interface Props {
  standing: PropertyStanding;
  currency: string;
  /** Shown above the dial. */
  children?: ReactNode;
}

export function ProgressCard({ standing, currency, children }: Props) {
  const t = useText();
  const format = useFormat();
  const { totalBudget, executedAmount, lastProgressAt } = standing;
  return (
    <Card>
      {children}
      <Dial progress={budgetProgress(executedAmount, totalBudget)} label={t('project.approvedProgress')} />
      <View style={styles.figures}>
        <DetailRow label={t('project.executed')} value={format.money(executedAmount, currency)} />
        <DetailRow label={t('project.budget')} value={format.money(totalBudget, currency)} />
        <DetailRow
          label={t('project.remaining')}
          value={format.money(totalBudget - executedAmount, currency)}
        />
        {lastProgressAt && (
          <DetailRow label={t('project.lastApproved')} value={format.date(lastProgressAt)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { gap: spacing.sm } });
