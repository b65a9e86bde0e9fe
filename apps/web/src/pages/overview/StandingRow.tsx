import { budgetProgress } from '@progress/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useProject } from '../../app/context';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormat, useText } from '../../i18n';
import { OverviewRow } from './OverviewRow';

interface Props {
  to: string;
  title: string;
  standing: { totalBudget: number; executedAmount: number };
  /** Takes the place of the amounts. */
  warning?: ReactNode;
}

export function StandingRow({ standing: { executedAmount, totalBudget }, warning, ...row }: Props) {
  const t = useText();
  const format = useFormat();
  const { currency } = useProject();
  const amounts = (
    <Text size="xs" c="dimmed" w={{ base: '100%', xs: 'auto' }}>
      {t('progress.amountOf', {
        executed: format.money(executedAmount, currency),
        total: format.money(totalBudget, currency),
      })}
    </Text>
  );
  return (
    <OverviewRow {...row} trailing={warning || amounts}>
      <ProgressBar progress={budgetProgress(executedAmount, totalBudget)} />
    </OverviewRow>
  );
}
