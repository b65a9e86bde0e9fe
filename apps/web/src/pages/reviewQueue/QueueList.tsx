import type { ListedSession, Project } from '@progress/api';
import { Button, Card, Checkbox, Group } from '@mantine/core';
import { useState } from 'react';
import { useText } from '../../i18n';
import { BulkApprovalDialog } from './BulkApprovalDialog';
import classes from './queue.module.css';
import { QueueRow } from './QueueRow';
import { isBulkApprovable, type BulkApproval } from './useBulkApproval';

/** A tick belongs to one revision, so a session that is sent again comes back unticked. */
const tickOf = ({ id, revision }: ListedSession) => `${id} ${revision}`;

interface Props {
  sessions: ListedSession[];
  projects: Project[];
  approval: BulkApproval;
}

export function QueueList({ sessions, projects, approval }: Props) {
  const t = useText();
  const [ticks, setTicks] = useState<ReadonlySet<string>>(new Set());
  const [confirming, setConfirming] = useState<ListedSession[] | null>(null);
  const approvable = sessions.filter(isBulkApprovable);
  const chosen = approvable.filter((session) => ticks.has(tickOf(session)));
  const allChosen = chosen.length === approvable.length;

  function toggle(session: ListedSession) {
    const next = new Set(ticks);
    if (!next.delete(tickOf(session))) next.add(tickOf(session));
    setTicks(next);
  }
  function finish() {
    setConfirming(null);
    setTicks(new Set());
  }

  return (
    <Card padding={0} className={classes.card}>
      {approvable.length > 0 && (
        <Group justify="space-between" gap="xs" className={classes.bar}>
          <Checkbox
            label={t('review.bulk.selectAll', { count: approvable.length })}
            checked={allChosen}
            indeterminate={chosen.length > 0 && !allChosen}
            onChange={() => setTicks(new Set(allChosen ? [] : approvable.map(tickOf)))}
          />
          <Button disabled={chosen.length === 0} onClick={() => setConfirming(chosen)}>
            {chosen.length === 0
              ? t('review.bulk.approveSelected')
              : t('review.bulk.approve', { count: chosen.length })}
          </Button>
        </Group>
      )}
      <ul aria-label={t('review.queue.sessions')} className={classes.list}>
        {sessions.map((session) => (
          <QueueRow
            key={session.id}
            session={session}
            timeZone={projects.find(({ id }) => id === session.projectId)?.timeZone}
            tick={
              approvable.length > 0
                ? { checked: ticks.has(tickOf(session)), onChange: () => toggle(session) }
                : null
            }
          />
        ))}
      </ul>
      {confirming && (
        <BulkApprovalDialog
          sessions={confirming}
          write={approval}
          onConfirm={() => approval.mutate(confirming, { onSuccess: finish })}
          onClose={() => setConfirming(null)}
        />
      )}
    </Card>
  );
}
