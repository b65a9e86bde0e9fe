import type { LedgerKind } from '@progress/api';
import { toMicros } from '@progress/domain';
import { insertRows, updateRows } from '../database/bulk';
import type { ItemRow } from '../database/tables';
import type { ProjectWrite } from '../projects/projectLock';

/** One change to what an entry contributes to its item. */
export interface Posting {
  kind: LedgerKind;
  itemId: string;
  propertyId: string | null;
  sessionId: string;
  entryId: string;
  capturerId: string;
  value: number;
  amount: number;
}

export interface Author {
  actorId: string;
  note: string | null;
}

export const sumOf = <Row>(rows: readonly Row[], amountOf: (row: Row) => number): number =>
  rows.reduce((total, row) => total + amountOf(row), 0);

/**
 * The only way that executed money changes: it appends the postings, saves their items' new standing,
 * and moves the totals of the properties and the project by the same amounts.
 */
export async function post(
  write: ProjectWrite,
  author: Author,
  postings: Posting[],
  items: ItemRow[],
): Promise<void> {
  if (postings.length === 0) return;
  const { trx, project, at } = write;
  const { id: projectId, version } = project;

  await insertRows(
    trx,
    'ledger',
    postings.map(({ value, ...posting }) => ({
      ...posting,
      ...author,
      projectId,
      at,
      valueMicros: toMicros(value),
    })),
  );
  await updateRows(
    trx,
    'item',
    items.map((item) => ({ ...item, version })),
    ['approvedValue', 'executedAmount', 'version'],
  );

  const moved = postings.some(({ kind, value }) => kind === 'approval' && value > 0) && {
    lastProgressAt: at,
  };
  const byProperty = new Map<string, number>();
  for (const { propertyId, amount } of postings) {
    if (propertyId !== null) byProperty.set(propertyId, (byProperty.get(propertyId) ?? 0) + amount);
  }
  for (const [propertyId, amount] of byProperty) {
    await trx
      .updateTable('property')
      .set((eb) => ({ executedAmount: eb('executedAmount', '+', amount), version, ...moved }))
      .where('id', '=', propertyId)
      .execute();
  }
  const total = sumOf(postings, (posting) => posting.amount);
  await trx
    .updateTable('project')
    .set((eb) => ({ executedAmount: eb('executedAmount', '+', total), ...moved }))
    .where('id', '=', projectId)
    .execute();
}
