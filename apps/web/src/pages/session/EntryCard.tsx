import type { Project, StoredEntry, StoredSession } from '@progress/api';
import { progressAt } from '@progress/domain';
import { Anchor, Card, Group, Progress, Stack, Text, Title } from '@mantine/core';
import { memo } from 'react';
import { Link } from 'react-router';
import { Figure } from '../../components/Figure';
import { dotted, itemAddress } from '../../components/labels';
import { EntryEvidence } from '../../components/sessions/EntryEvidence';
import { FlagNotes } from '../../components/sessions/FlagNotes';
import { useFormat, useText } from '../../i18n';
import { ApprovalField } from './ApprovalField';
import { EntryNotice } from './EntryNotice';
import { entryAnchor, propose } from './proposal';

export const flagsOfEntry = (entry: StoredEntry) => [
  ...new Set([...entry.flags, ...entry.photos.flatMap((photo) => photo.flags)]),
];

interface Props {
  project: Project;
  session: StoredSession;
  entry: StoredEntry;
  /** False for someone who sees only what was approved. */
  inFull: boolean;
  typed: string | undefined;
  /** Absent unless the user is deciding on the session. */
  onType?: (entryId: string, text: string) => void;
  onOpenPhoto: (photoId: string) => void;
}

// Memoised, so that a keystroke redraws one entry of a long session.
export const EntryCard = memo(function EntryCard({
  project,
  session,
  entry,
  inFull,
  typed,
  onType,
  onOpenPhoto,
}: Props) {
  const t = useText();
  const format = useFormat();
  const proposal = propose(entry, typed);
  const waits = session.status === 'sent';
  const before = progressAt(entry, entry.valueBefore);
  const onChange = onType && ((text: string) => onType(entry.id, text));
  // The notice below says how the budget changed.
  const flags = flagsOfEntry(entry).filter((flag) => !(flag === 'budget_changed' && entry.outdated));

  return (
    <Card component="article" id={entryAnchor(entry)} aria-label={entry.description}>
      <Stack gap="sm">
        <div>
          <Title order={2} size="h3">
            {entry.outdated === 'item_removed' ? (
              entry.description
            ) : (
              <Anchor component={Link} to={itemAddress(project.id, entry.budgetItemId)} c="ink" inherit>
                {entry.description}
              </Anchor>
            )}
          </Title>
          <Text size="xs" c="dimmed">
            {dotted(
              entry.code,
              entry.chapter,
              !entry.outdated &&
                t('review.entry.budget', {
                  terms: dotted(
                    entry.mode === 'units' && format.quantity(entry.quantity, entry.unit),
                    format.money(entry.amount, session.currency),
                  ),
                }),
            )}
          </Text>
        </div>
        <div className="figures">
          <Figure label={t('review.entry.before')}>{format.itemValue(entry, entry.valueBefore)}</Figure>
          {inFull && <Figure label={t('review.entry.sent')}>{format.itemValue(entry, entry.value)}</Figure>}
          {onChange && (
            <ApprovalField entry={entry} typed={typed} problem={proposal.problem} onChange={onChange} />
          )}
          {entry.approvedValue !== null && (
            <Figure label={t('review.entry.approved')}>{format.itemValue(entry, entry.approvedValue)}</Figure>
          )}
          <Figure label={t(waits ? 'review.wouldExecute' : 'terms.executed')}>
            {format.money(proposal.executedAmount, session.currency)}
          </Figure>
        </div>
        {session.status !== 'rejected' && !entry.outdated && (
          <Group gap="sm" wrap="nowrap">
            <Progress.Root flex={1} size="md" aria-hidden>
              <Progress.Section value={before * 100} color="indigo" withAria={false} />
              <Progress.Section
                value={Math.max(proposal.progressAfter - before, 0) * 100}
                color={waits ? 'indigo.2' : 'green'}
                withAria={false}
              />
            </Progress.Root>
            <Text size="sm" className="figure">
              {format.percent(before)} → <b>{format.percent(proposal.progressAfter)}</b>
            </Text>
          </Group>
        )}
        {session.status !== 'rejected' && (
          <EntryNotice entry={entry} proposal={proposal} onChange={onChange} />
        )}
        <FlagNotes flags={flags} />
        <EntryEvidence project={project} sessionId={session.id} entry={entry} onOpenPhoto={onOpenPhoto} />
      </Stack>
    </Card>
  );
});
