import type { StoredEntry } from '@progress/api';
import { Checkbox, Text, TextInput } from '@mantine/core';
import { describeAmbiguous } from '../../forms/describeIssue';
import { editableNumber } from '../../forms/typedNumber';
import { useText } from '../../i18n';
import type { Proposal } from './proposal';

interface Props {
  entry: StoredEntry;
  typed: string | undefined;
  problem: Proposal['problem'];
  onChange: (text: string) => void;
}

/** The value to approve, which starts as the one sent. */
export function ApprovalField({ entry, typed = editableNumber(entry.value), problem, onChange }: Props) {
  const t = useText();
  if (entry.mode === 'binary') {
    return (
      <Checkbox
        label={t('review.entry.approveDone')}
        mt="sm"
        checked={typed !== '0'}
        disabled={entry.value === 0}
        onChange={({ currentTarget }) => onChange(currentTarget.checked ? '1' : '0')}
      />
    );
  }
  const errors: Partial<Record<string, string>> = {
    unreadable: t('common.field.notANumber'),
    ambiguous: describeAmbiguous(typed.trim(), t),
    notAllowed: t(entry.mode === 'percent' ? 'review.entry.wholeUpTo' : 'review.entry.upTo', {
      limit: entry.value,
    }),
  };
  return (
    <TextInput
      label={t('review.entry.toApprove')}
      labelProps={{ c: 'dimmed', fz: 'xs', fw: 400, display: 'block', mb: 0 }}
      inputMode={entry.mode === 'percent' ? 'numeric' : 'decimal'}
      autoComplete="off"
      miw={0}
      styles={{ wrapper: { maxWidth: '10rem' } }}
      value={typed}
      error={problem && errors[problem]}
      rightSectionWidth={48}
      rightSectionPointerEvents="none"
      rightSection={
        <Text span size="xs" c="dimmed" truncate>
          {entry.mode === 'percent' ? '%' : entry.unit}
        </Text>
      }
      onChange={({ currentTarget }) => onChange(currentTarget.value)}
    />
  );
}
