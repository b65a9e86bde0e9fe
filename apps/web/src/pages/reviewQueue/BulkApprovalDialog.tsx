import type { ListedSession } from '@progress/api';
import { Group, Text } from '@mantine/core';
import { Figure } from '../../components/Figure';
import { FormDialog } from '../../components/FormDialog';
import { useFormat, useText } from '../../i18n';
import type { BulkApproval } from './useBulkApproval';

interface Props {
  sessions: ListedSession[];
  write: BulkApproval;
  onConfirm: () => void;
  onClose: () => void;
}

export function BulkApprovalDialog({ sessions, write, onConfirm, onClose }: Props) {
  const t = useText();
  const format = useFormat();
  const totals = new Map<string, number>();
  for (const { currency, sentAmount } of sessions)
    totals.set(currency, (totals.get(currency) ?? 0) + sentAmount);
  return (
    <FormDialog
      title={t('review.bulk.approve', { count: sessions.length })}
      submitLabel={t('review.decide.approve')}
      write={write}
      onSubmit={onConfirm}
      onClose={onClose}
    >
      <Group gap="xl">
        {[...totals].map(([currency, total]) => (
          <Figure key={currency} label={t('review.bulk.total', { currency })} large>
            {format.money(total, currency)}
          </Figure>
        ))}
      </Group>
      <Text size="sm">{t('review.bulk.explanation')}</Text>
    </FormDialog>
  );
}
