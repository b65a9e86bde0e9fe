import type { EditEffect } from '@progress/api';
import { Alert, Text } from '@mantine/core';
import { useProject } from '../../app/context';
import { useFormat, useText } from '../../i18n';

export function MoneyEffect({ items, budgetChange, executedChange }: EditEffect) {
  const t = useText();
  const format = useFormat();
  const { currency } = useProject();
  return (
    <Alert
      role="status"
      color={executedChange === 0 ? 'indigo' : 'yellow'}
      title={t('budget.effect', { count: items })}
    >
      <Text size="sm">
        {t('terms.budget')}: <b className="signed">{format.moneyChange(budgetChange, currency)}</b>
      </Text>
      <Text size="sm">
        {t('terms.executed')}: <b className="signed">{format.moneyChange(executedChange, currency)}</b>
      </Text>
      {executedChange !== 0 && (
        <Text size="sm" mt={4}>
          {t('budget.adjustment')}
        </Text>
      )}
    </Alert>
  );
}
