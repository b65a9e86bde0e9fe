import type { ListedSession } from '@progress/api';
import { Anchor, Badge, Checkbox, Group, Stack, Text } from '@mantine/core';
import { Link, useLocation } from 'react-router';
import { useUser } from '../../app/context';
import { dotted } from '../../components/labels';
import { FlagBadges } from '../../components/sessions/FlagBadges';
import { sessionAmount, sessionTitle } from '../../components/sessions/sessionFacts';
import { SessionStatusBadge } from '../../components/sessions/SessionStatusBadge';
import { useFormat, useText } from '../../i18n';
import classes from './queue.module.css';
import { isBulkApprovable } from './useBulkApproval';

interface Props {
  session: ListedSession;
  /** The project's, as on the session's own page. */
  timeZone: string | undefined;
  /** Null in a list where nothing can be ticked. */
  tick: { checked: boolean; onChange: () => void } | null;
}

export function QueueRow({ session, timeZone, tick }: Props) {
  const t = useText();
  const format = useFormat();
  const user = useUser();
  const { search } = useLocation();
  const title = sessionTitle(session);
  const waits = session.status === 'sent';
  return (
    <li className={classes.row}>
      {tick && (
        <label className={classes.tick}>
          {isBulkApprovable(session) && (
            <Checkbox {...tick} aria-label={t('review.bulk.select', { title, name: session.userName })} />
          )}
        </label>
      )}
      <div className={classes.names}>
        <Anchor
          component={Link}
          to={`/sessions/${session.id}${search}`}
          c="ink"
          fw={600}
          className={classes.link}
        >
          {title}
        </Anchor>
        <Text size="xs" c="dimmed">
          {dotted(
            session.userName,
            format.dateTime(session.sentAt, timeZone),
            t('terms.itemCount', { count: session.entryCount }),
            t('review.photo.count', { count: session.photoCount }),
          )}
        </Text>
      </div>
      <Group gap={4} className={classes.flags}>
        {waits && <FlagBadges flags={session.flags} />}
        {tick && waits && session.userId === user.id && <Badge>{t('review.queue.yours')}</Badge>}
      </Group>
      <Stack gap={4} className={classes.money}>
        <Text fw={600} className="figure" td={session.status === 'rejected' ? 'line-through' : undefined}>
          {format.money(sessionAmount(session), session.currency)}
        </Text>
        <SessionStatusBadge session={session} />
      </Stack>
    </li>
  );
}
