import { Box, Group } from '@mantine/core';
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
    <Group gap="sm" align="flex-end" style={{ columnGap: 'clamp(20px, 4vw, 48px)' }}>
      <Box w={{ base: '100%', xs: 'auto' }}>
        <Figure label={t('terms.executed')} large>
          {format.money(executedAmount, currency)}
        </Figure>
      </Box>
      <Figure label={t('terms.budget')}>{format.money(totalBudget, currency)}</Figure>
      <Figure label={t('progress.remaining')}>{format.money(totalBudget - executedAmount, currency)}</Figure>
    </Group>
  );
}
