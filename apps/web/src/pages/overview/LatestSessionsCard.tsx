import { may } from '@progress/domain';
import { Group, Text } from '@mantine/core';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { dotted } from '../../components/labels';
import { Loaded } from '../../components/Loaded';
import { SectionCard } from '../../components/SectionCard';
import { sessionAmount } from '../../components/sessions/sessionFacts';
import { SessionStatusBadge } from '../../components/sessions/SessionStatusBadge';
import { useFormat, useText } from '../../i18n';
import { filtered } from './filtered';
import { GrowingList } from './GrowingList';
import { OverviewRow } from './OverviewRow';

export function LatestSessionsCard({ propertyId }: { propertyId: string | undefined }) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const filters = { projectId: project.id, propertyId };
  const query = useRouteQuery('listSessions', { query: { ...filters, order: 'newest' } });
  const label = t(may(project, 'review') ? 'review.queue.title' : 'common.nav.ownSessions');
  return (
    <SectionCard title={t('progress.latestSessions')} more={{ to: filtered('/review', filters), label }}>
      <Loaded query={query}>
        {({ items }) => (
          <GrowingList rows={items} empty={t('review.queue.emptyHint')}>
            {(session) => (
              <OverviewRow
                key={session.id}
                to={filtered(`/sessions/${session.id}`, filters)}
                title={dotted(session.propertyCode, session.userName)}
                details={format.dateTime(session.sentAt, project.timeZone)}
                trailing={
                  <Group gap="xs">
                    <Text size="sm" fw={600} td={session.status === 'rejected' ? 'line-through' : undefined}>
                      {format.money(sessionAmount(session), session.currency)}
                    </Text>
                    <SessionStatusBadge session={session} />
                  </Group>
                }
              />
            )}
          </GrowingList>
        )}
      </Loaded>
    </SectionCard>
  );
}
