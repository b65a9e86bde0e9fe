import type { ExecutedDay } from '@progress/api';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Database } from '../database/tables';
import type { ProjectScope } from '../http/handler';
import { readProject } from '../projects/openProject';
import { ALL_TIME, siteDate } from './period';
import { selectedLedger, type Selection } from './selection';

// Every time zone's days begin on a quarter of an hour, so the database can group without knowing zones.
const QUARTER_HOUR_MS = 900_000;
const QUARTER = sql<number>`ledger.at / ${sql.lit(QUARTER_HOUR_MS)}`;
const SLICE_ROWS = 20_000;

type AmountsByDate = Map<string, number>;

/** The ledger only grows, and never at a time before the project's last write, so sums up to then are final. */
const finalSums = new LRUCache<string, { until: number; amounts: AmountsByDate }>({ max: 500 });

async function addSums(
  db: Database,
  selection: Selection,
  timeZone: string,
  amounts: AmountsByDate,
): Promise<void> {
  const quarters = await selectedLedger(db, selection)
    .select(({ fn }) => [QUARTER.as('quarter'), fn.sum<number>('ledger.amount').as('amount')])
    .groupBy(QUARTER)
    .orderBy(QUARTER)
    .execute();
  for (const { quarter, amount } of quarters) {
    const date = siteDate(quarter * QUARTER_HOUR_MS, timeZone);
    amounts.set(date, (amounts.get(date) ?? 0) + amount);
  }
}

export async function executedDays(
  db: Database,
  { projectId, access }: ProjectScope,
  { propertyId, userId }: Pick<Selection, 'propertyId' | 'userId'>,
): Promise<ExecutedDay[]> {
  const { epoch, timeZone, updatedAt } = await readProject(db, projectId);
  const between = (start: number, end: number): Selection => ({
    projectId,
    access,
    propertyId,
    userId,
    period: { start, end },
  });
  const key = JSON.stringify([projectId, epoch, timeZone, access.propertyIds, propertyId, userId]);
  const known = finalSums.get(key);
  const amounts: AmountsByDate = new Map(known?.amounts);
  let until = known?.until ?? 0;

  while (until < updatedAt) {
    const further = await selectedLedger(db, between(until + 1, updatedAt))
      .select('ledger.at')
      .orderBy('ledger.at')
      .limit(1)
      .offset(SLICE_ROWS)
      .executeTakeFirst();
    const end = further?.at ?? updatedAt;
    await addSums(db, between(until, end), timeZone, amounts);
    until = end;
    await letOthersRun();
  }
  finalSums.set(key, { until, amounts: new Map(amounts) });
  await addSums(db, between(until, ALL_TIME.end), timeZone, amounts);

  let toDate = 0;
  return [...amounts].map(([date, amount]) => ({ date, amount, toDate: (toDate += amount) }));
}
