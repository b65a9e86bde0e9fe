import { Skeleton } from '@mantine/core';
import { lazy, Suspense } from 'react';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { Figure } from '../../components/Figure';
import type { Selection } from '../../components/filters/selection';
import { Loaded } from '../../components/Loaded';
import { useFormat, useText } from '../../i18n';

const CHART_HEIGHT = 260;

// The chart's library is the largest part of the platform, and the figures matter more than the picture.
const ExecutedChart = lazy(() => import('./ExecutedChart').catch(() => ({ default: () => <></> })));

/** The running total of the ledger rows that the filters select. */
export function ExecutedOverTime({ selection, narrowed }: { selection: Selection; narrowed: boolean }) {
  const t = useText();
  const format = useFormat();
  const { id: projectId, currency } = useProject();
  const { from, to, propertyId, userId } = selection;
  const query = useRouteQuery('listExecutedDays', { params: { projectId }, query: { propertyId, userId } });
  return (
    <Loaded query={query}>
      {(all) => {
        const days = all.filter(({ date }) => date >= (from ?? date) && date <= (to ?? date));
        const total = days.reduce((sum, { amount }) => sum + amount, 0);
        return (
          days.length > 0 && (
            <>
              {narrowed && (
                <Figure label={t('ledger.selectedTotal')} large>
                  {format.money(total, currency)}
                </Figure>
              )}
              <Suspense fallback={<Skeleton h={CHART_HEIGHT} />}>
                <ExecutedChart days={days} height={CHART_HEIGHT} />
              </Suspense>
            </>
          )
        );
      }}
    </Loaded>
  );
}
