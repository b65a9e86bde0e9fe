import type { StoredEntry } from '@progress/api';
import { remainingValue } from '@progress/domain';
import { Alert, Button } from '@mantine/core';
import { AlertTriangle, Info } from 'react-feather';
import { editableNumber } from '../../forms/typedNumber';
import { useFormat, useText } from '../../i18n';
import type { Proposal } from './proposal';

interface Props {
  entry: StoredEntry;
  proposal: Proposal;
  onChange?: (text: string) => void;
}

/** Why an entry executes less than it seems to, or cannot be approved as it is, with the way out. */
export function EntryNotice({ entry, proposal, onChange }: Props) {
  const t = useText();
  const format = useFormat();
  const remaining = remainingValue({ ...entry, approvedValue: entry.valueBefore });
  const left = format.itemValue(entry, remaining);

  function obstacle(message: string, remedy: string, value: number) {
    return (
      <Alert role="note" color="red" py="xs" icon={<AlertTriangle size={16} aria-hidden />}>
        {message}
        {onChange && proposal.problem && (
          <Button
            display="block"
            variant="default"
            size="xs"
            mt="xs"
            onClick={() => onChange(editableNumber(value))}
          >
            {remedy}
          </Button>
        )}
      </Alert>
    );
  }

  if (entry.outdated)
    return obstacle(t(`review.entry.outdated.${entry.outdated}`), t('review.entry.leaveOut'), 0);
  if (proposal.problem === 'exceedsQuantity') {
    return obstacle(t('review.entry.exceeds', { left }), t('review.entry.lowerTo', { left }), remaining);
  }
  if (!proposal.superseded) return null;
  return (
    <Alert role="note" color="indigo" py="xs" icon={<Info size={16} aria-hidden />}>
      {t('review.entry.superseded')}
    </Alert>
  );
}
