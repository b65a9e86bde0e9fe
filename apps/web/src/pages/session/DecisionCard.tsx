import type { Project, StoredSession } from '@progress/api';
import { may } from '@progress/domain';
import { Anchor, Button, Card, Group, Stack, Text } from '@mantine/core';
import { useState, type MouseEvent } from 'react';
import { ArrowRight, Check } from 'react-feather';
import { Link } from 'react-router';
import { isRefusal } from '../../api/queryCache';
import { ErrorAlert } from '../../components/ErrorAlert';
import { Figure } from '../../components/Figure';
import { QuotedNote } from '../../components/sessions/QuotedNote';
import { SessionStatusBadge } from '../../components/sessions/SessionStatusBadge';
import { useFormat, useText } from '../../i18n';
import { entryAnchor, type SessionProposal } from './proposal';
import { ReasonDialog } from './ReasonDialog';
import { SessionTimes } from './SessionTimes';
import { useDecision } from './useDecision';
import { useNextSessionAddress } from './useNextSessionAddress';

interface Props {
  session: StoredSession;
  project: Project;
  proposal: SessionProposal;
  deciding: boolean;
  inFull: boolean;
}

export function DecisionCard({ session, project, proposal, deciding, inFull }: Props) {
  const t = useText();
  const format = useFormat();
  const { write, asking, ask } = useDecision(session);
  // Kept here, so that a reason outlives its dialog when the decision is refused.
  const [notes, setNotes] = useState({ lower: '', reject: '', reverse: '' });
  const next = useNextSessionAddress(session);
  const waits = session.status === 'sent';
  const reversible = session.status === 'approved' && session.mayReview && !project.archived;
  const amount = waits ? proposal.total : session.executedAmount;
  const lowers = proposal.lowered.length > 0;
  const [blocked] = proposal.blocked;

  function approve({ detail: clicks }: MouseEvent) {
    // Next session stood in this place, and the second half of a double click on it must approve nothing.
    if (clicks > 1) return;
    if (lowers) ask('lower');
    else write.mutate({ decision: 'approve' });
  }

  function submit(note: string) {
    const values = Object.fromEntries(proposal.lowered.map(({ entry, value }) => [entry.id, value]));
    if (asking === 'lower') write.mutate({ decision: 'approve', note, values });
    else if (asking) write.mutate({ decision: asking, note });
  }

  return (
    <Card component="section" aria-label={t('review.decide.title')}>
      <Stack gap="sm">
        <SessionStatusBadge session={session} />
        <Group justify="space-between" align="flex-end" gap="xs">
          <Figure label={t(waits ? 'review.wouldExecute' : 'terms.executed')} large>
            {format.money(amount, session.currency)}
          </Figure>
          {inFull && amount !== session.sentAmount && (
            <Figure label={t('review.decide.sentAmount')}>
              {format.money(session.sentAmount, session.currency)}
            </Figure>
          )}
        </Group>
        <QuotedNote label={t('review.reviewerNote')} note={session.reviewNote} />
        {!asking && !isRefusal(write.error, 'stale_revision') && <ErrorAlert error={write.error} />}
        {deciding && (
          <>
            {blocked && (
              <Anchor href={`#${entryAnchor(blocked)}`} size="sm" c="red" underline="always">
                {t('review.decide.blocked', { count: proposal.blocked.length })}
              </Anchor>
            )}
            <Button
              size="md"
              leftSection={<Check size={18} aria-hidden />}
              disabled={blocked !== undefined}
              loading={write.isPending && !asking}
              onClick={approve}
            >
              {t(lowers ? 'review.decide.lower.title' : 'review.decide.approve')}
            </Button>
            <Button
              size="md"
              variant="light"
              color="red"
              disabled={write.isPending}
              onClick={() => ask('reject')}
            >
              {t('review.decide.reject.submit')}
            </Button>
          </>
        )}
        {waits && may(project, 'review') && (project.archived || !session.mayReview) && (
          <Text size="sm">
            {t(project.archived ? 'errors.code.project_archived' : 'errors.code.own_session')}
          </Text>
        )}
        {!waits && next && (
          <Button component={Link} to={next} size="md" rightSection={<ArrowRight size={18} aria-hidden />}>
            {t('review.decide.next')}
          </Button>
        )}
        {!waits && !next && write.isSuccess && (
          <Button component={Link} to="/review" size="md">
            {t('review.decide.backToQueue')}
          </Button>
        )}
        <SessionTimes session={session} timeZone={project.timeZone} />
        {reversible && (
          <Button variant="subtle" color="red" onClick={() => ask('reverse')}>
            {t('review.decide.reverse.submit')}
          </Button>
        )}
      </Stack>
      {asking && (asking === 'reverse' ? reversible : deciding) && (
        <ReasonDialog
          decision={asking}
          amount={format.money(amount, session.currency)}
          lowered={asking === 'lower' ? proposal.lowered : []}
          note={notes[asking]}
          onNoteChange={(note) => setNotes({ ...notes, [asking]: note })}
          write={write}
          onSubmit={submit}
          onClose={() => ask(null)}
        />
      )}
    </Card>
  );
}
