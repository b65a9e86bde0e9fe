import { reversal } from '@progress/api';
import { List, Text, Textarea } from '@mantine/core';
import { useState } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { describeIssue } from '../../forms/describeIssue';
import { useFormat, useText } from '../../i18n';
import type { SessionProposal } from './proposal';
import type { ReasonedDecision } from './useDecision';

interface Props {
  decision: ReasonedDecision;
  amount: string;
  lowered: SessionProposal['lowered'];
  note: string;
  onNoteChange: (note: string) => void;
  write: { isPending: boolean; error: unknown };
  onSubmit: (note: string) => void;
  onClose: () => void;
}

export function ReasonDialog({ decision, amount, lowered, note, onNoteChange, onSubmit, ...dialog }: Props) {
  const t = useText();
  const format = useFormat();
  const [tried, setTried] = useState(false);
  const reason = reversal.shape.note.safeParse(note, { reportInput: true });
  const issue = reason.error?.issues[0];
  return (
    <FormDialog
      {...dialog}
      title={t(`review.decide.${decision}.title`)}
      submitLabel={t(`review.decide.${decision}.submit`)}
      danger={decision !== 'lower'}
      onSubmit={() => (reason.success ? onSubmit(reason.data) : setTried(true))}
    >
      <Text size="sm">{t(`review.decide.${decision}.effect`, { amount })}</Text>
      {lowered.length > 0 && (
        <List size="sm">
          {lowered.map(({ entry, value }) => (
            <List.Item key={entry.id}>
              {entry.description}: {format.itemValue(entry, entry.value)} →{' '}
              <b>{format.itemValue(entry, value)}</b>
            </List.Item>
          ))}
        </List>
      )}
      <Textarea
        label={t('review.decide.reason')}
        description={t('review.decide.reasonHint')}
        data-autofocus
        rows={4}
        value={note}
        error={tried && issue && describeIssue(issue, t)}
        onChange={({ currentTarget }) => onNoteChange(currentTarget.value)}
      />
    </FormDialog>
  );
}
