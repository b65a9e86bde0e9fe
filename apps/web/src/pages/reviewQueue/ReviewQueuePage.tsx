import { Button } from '@mantine/core';
import { CheckCircle, Filter, Inbox } from 'react-feather';
import { Link, useLocation } from 'react-router';
import { EmptyCard } from '../../components/EmptyCard';
import { Loaded, Waiting } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { useQueue, type Queue } from '../../components/sessions/useQueue';
import { ShowMore } from '../../components/ShowMore';
import { useText } from '../../i18n';
import { QueueFields } from './QueueFields';
import { QueueList } from './QueueList';
import { RefusalsAlert } from './RefusalsAlert';
import { useBulkApproval } from './useBulkApproval';

function EmptyQueue({ queue: { filters, status, reviews } }: { queue: Queue }) {
  const t = useText();
  if (filters.projectId || filters.userId || (status !== 'sent' && status !== 'all')) {
    return (
      <EmptyCard icon={Filter} title={t('review.queue.noMatches')}>
        <Button component={Link} to="/review" variant="default">
          {t('review.filter.clear')}
        </Button>
      </EmptyCard>
    );
  }
  const waiting = reviews && status === 'sent';
  return (
    <EmptyCard
      icon={waiting ? CheckCircle : Inbox}
      title={t(waiting ? 'review.queue.nothingWaits' : 'review.queue.noSessions')}
      hint={t('review.queue.emptyHint')}
    />
  );
}

export default function ReviewQueuePage() {
  const t = useText();
  const queue = useQueue();
  const { search } = useLocation();
  const approval = useBulkApproval();
  if (!queue.ready) return <Waiting />;
  return (
    <>
      <PageHeader
        title={t(queue.reviews ? 'review.queue.title' : 'common.nav.ownSessions')}
        hint={t(queue.status === 'sent' ? 'review.queue.oldestFirst' : 'review.queue.newestFirst')}
      />
      <QueueFields queue={queue} />
      <RefusalsAlert refusals={approval.data?.refusals ?? []} onClose={approval.reset} />
      <Loaded query={queue.sessions}>
        {(sessions) =>
          sessions.length === 0 ? (
            <EmptyQueue queue={queue} />
          ) : (
            <QueueList key={search} sessions={sessions} projects={queue.projects} approval={approval} />
          )
        }
      </Loaded>
      <ShowMore query={queue.sessions} />
    </>
  );
}
