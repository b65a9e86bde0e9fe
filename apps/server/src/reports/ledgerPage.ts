import { ApiError, type LedgerRow, type Page } from '@progress/api';
import { fromMicros, may, sessionSight } from '@progress/domain';
import { sql } from 'kysely';
import { pageFrom } from '../budgets/paging';
import type { Database } from '../database/tables';
import { toIso } from '../database/values';
import { selectedLedger, withNames, type Selection } from './selection';

const PAGE_ROWS = 100;

function olderThan(cursor: string) {
  const [, at, id] = /^(\d{1,15})\.(\d{1,15})$/.exec(cursor) ?? [];
  if (!at) throw new ApiError('invalid_request');
  return sql<boolean>`(ledger.at, ledger.id) < (${Number(at)}, ${Number(id)})`;
}

export async function ledgerPage(
  db: Database,
  selection: Selection,
  callerId: string,
  { itemId, cursor }: { itemId?: string; cursor?: string },
): Promise<Page<LedgerRow>> {
  const { access } = selection;
  let figures = selectedLedger(db, selection);
  if (cursor !== undefined) figures = figures.where(olderThan(cursor));
  // Ids rise with time within a project, so both orders agree. By time, SQLite would read every item's rows.
  figures =
    itemId === undefined ? figures.orderBy('ledger.at', 'desc') : figures.where('ledger.itemId', '=', itemId);
  const rows = await withNames(db, figures.orderBy('ledger.id', 'desc').limit(PAGE_ROWS + 1))
    .select(['ledger.propertyId', 'ledger.capturerId', 'entry.status'])
    .orderBy('ledger.at', 'desc')
    .orderBy('ledger.id', 'desc')
    .execute();

  return pageFrom(
    rows,
    PAGE_ROWS,
    (row) => `${row.at}.${row.id}`,
    ({ propertyId, capturerId, status, valueMicros, ...row }) => {
      const sight = sessionSight(access, callerId, { userId: capturerId, propertyId, status });
      // A reallocation carries the reason why another session was reversed.
      const seesNote = row.kind === 'reallocation' ? may(access, 'seeAllSessions') : sight === 'full';
      return {
        ...row,
        at: toIso(row.at),
        sessionId: sight === 'none' ? null : row.sessionId,
        note: seesNote ? row.note : null,
        value: fromMicros(valueMicros),
      };
    },
  );
}
