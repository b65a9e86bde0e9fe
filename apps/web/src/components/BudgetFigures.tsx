import { Group } from '@mantine/core';
import { useFormat, useText } from '../i18n';
import { Figure } from './Figure';

interface Props {
  totalBudget: number;
  executedAmount: number;
  currency: string;
}

export function BudgetFigures({ totalBudget, executedAmount, currency }: Props) {
  const t = useText();
  const format = useFormat();
  return (
    <Group gap="sm" style={{ columnGap: 48 }}>
      <Figure label={t('terms.executed')} large>
        {format.money(executedAmount, currency)}
      </Figure>
      <Figure label={t('terms.budget')} large>
        {format.money(totalBudget, currency)}
      </Figure>
      <Figure label={t('progress.remaining')} large>
        {format.money(totalBudget - executedAmount, currency)}
      </Figure>
    </Group>
  );
}
