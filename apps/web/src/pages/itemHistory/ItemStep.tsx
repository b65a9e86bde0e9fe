import type { ItemEvent } from '@progress/api';
import { progressAt } from '@progress/domain';
import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { Link } from 'react-router';
import { useProject } from '../../app/context';
import { Figure } from '../../components/Figure';
import { dotted } from '../../components/labels';
import { EntryEvidence } from '../../components/sessions/EntryEvidence';
import { QuotedNote } from '../../components/sessions/QuotedNote';
import { describeDecision } from '../../components/sessions/sessionFacts';
import { SessionStatusBadge } from '../../components/sessions/SessionStatusBadge';
import { useFormat, useText } from '../../i18n';

interface Props {
  event: ItemEvent;
  onOpenPhoto: (photoId: string) => void;
}

export function ItemStep({ event: { session, entry }, onOpenPhoto }: Props) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const decision = describeDecision(session, t);
  return (
    <Stack gap="xs">
      <div>
        <Group gap="xs">
          <Title order={3}>{format.date(entry.recordedAt ?? session.startedAt, project.timeZone)}</Title>
          <SessionStatusBadge
            session={{ ...session, lowered: (entry.approvedValue ?? entry.value) < entry.value }}
          />
          <Anchor component={Link} to={`/sessions/${session.id}`} size="sm" fw={600} ml="auto">
            {t('progress.item.openSession')}
          </Anchor>
        </Group>
        <Text size="sm" c="dimmed" mt={2}>
          {dotted(
            `${t('review.capturedBy')} ${session.userName}`,
            decision && `${decision.label}, ${format.dateTime(decision.at, project.timeZone)}`,
          )}
        </Text>
      </div>
      <Group gap="xs" style={{ columnGap: 40 }}>
        {entry.approvedValue !== entry.value && (
          <Figure label={t('review.entry.sent')}>{format.itemValue(entry, entry.value)}</Figure>
        )}
        {entry.approvedValue !== null && (
          <Figure label={t('review.entry.approved')}>{format.itemValue(entry, entry.approvedValue)}</Figure>
        )}
        {session.status !== 'rejected' && (
          <>
            <Figure label={t('terms.progress')}>
              {format.percent(progressAt(entry, entry.valueBefore))} → {format.percent(entry.progressAfter)}
            </Figure>
            <Figure label={t(session.status === 'sent' ? 'review.wouldExecute' : 'terms.executed')}>
              {format.money(entry.executedAmount, session.currency)}
            </Figure>
          </>
        )}
      </Group>
      {entry.superseded && session.status !== 'rejected' && (
        <Text size="sm">{t('review.entry.superseded')}</Text>
      )}
      <QuotedNote label={t('review.reviewerNote')} note={session.reviewNote} />
      <EntryEvidence project={project} sessionId={session.id} entry={entry} onOpenPhoto={onOpenPhoto} />
    </Stack>
  );
}
