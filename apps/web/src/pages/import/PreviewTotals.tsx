import type { BudgetPreview } from '@progress/api';
import { Alert, Stack, Text } from '@mantine/core';
import { AlertTriangle, Check } from 'react-feather';
import { useFormat, useText } from '../../i18n';
import { Figures } from './Figures';
import { needsALook } from './RowTables';

/** Our total beside the file's own, and what might explain a difference. */
export function PreviewTotals({ preview, currency }: { preview: BudgetPreview; currency: string }) {
  const t = useText();
  const { money, moneyChange, number } = useFormat();
  const { items, total, statedTotal, skipped, indirectCost } = preview;
  const doubtful = skipped.filter(needsALook).length;
  const warnings = [
    statedTotal !== null &&
      statedTotal !== total &&
      t('importing.totals.differ', { difference: moneyChange(total - statedTotal, currency) }),
    doubtful > 0 && t('importing.totals.doubtful', { count: doubtful }),
  ].filter(Boolean);

  return (
    <Stack gap="sm">
      <Figures
        figures={[
          [t('importing.tab.items'), number(items.length)],
          [t('importing.totals.ours'), money(total, currency)],
          [
            t('importing.totals.stated'),
            statedTotal === null ? t('importing.totals.none') : money(statedTotal, currency),
          ],
        ]}
      />
      {statedTotal === total && (
        <Text size="sm" c="green">
          <Check size={14} aria-hidden /> {t('importing.totals.agree')}
        </Text>
      )}
      {indirectCost !== 0 && (
        <Text size="sm">{t('importing.totals.indirectCost', { percent: indirectCost })}</Text>
      )}
      {warnings.length > 0 && (
        <Alert color="yellow" role="note" icon={<AlertTriangle size={18} />}>
          {warnings.join(' ')}
        </Alert>
      )}
    </Stack>
  );
}
