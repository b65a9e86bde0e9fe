import { Text } from '@mantine/core';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { dotted, itemAddress } from '../../components/labels';
import { Loaded } from '../../components/Loaded';
import { SectionCard } from '../../components/SectionCard';
import { TrailButton } from '../../components/TrailButton';
import { useFormat, useText } from '../../i18n';
import { filtered } from './filtered';
import { GrowingList } from './GrowingList';
import { OverviewRow } from './OverviewRow';

const SHOWN = 5;

export function LatestApprovalsCard({ propertyId }: { propertyId: string | undefined }) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const query = useRouteQuery('listLedger', { params: { projectId: project.id }, query: { propertyId } });
  const more = { to: filtered(`/projects/${project.id}/executed`, { propertyId }), label: t('ledger.title') };
  return (
    <SectionCard title={t('progress.latestApprovals')} more={more}>
      <Loaded query={query}>
        {({ items }) => (
          <>
            <GrowingList rows={items.slice(0, SHOWN)} empty={t('progress.nothingApproved')}>
              {(row) => (
                <OverviewRow
                  key={row.id}
                  to={itemAddress(project.id, row.itemId)}
                  title={dotted(row.propertyCode, row.description)}
                  details={dotted(
                    format.date(row.at, project.timeZone),
                    t(`ledger.kind.${row.kind}`),
                    row.actorName,
                  )}
                  trailing={
                    <Text size="sm" fw={600} c={row.amount < 0 ? 'red' : undefined}>
                      {format.moneyChange(row.amount, project.currency)}
                    </Text>
                  }
                />
              )}
            </GrowingList>
            {items.length > 0 && <TrailButton project={project} selection={{ propertyId }} />}
          </>
        )}
      </Loaded>
    </SectionCard>
  );
}
