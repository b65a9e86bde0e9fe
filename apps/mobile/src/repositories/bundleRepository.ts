import { lineReader, type Bundle, type BudgetLine } from '@progress/api';
import { foldText, naturalSortKey } from '@progress/domain';
import { and, eq, or } from 'drizzle-orm';
import { isAmong, putRows } from '@/db/bulk';
import type { Transaction } from '@/db/database';
import {
  approvedValues,
  budgetLines,
  chapterTotals,
  houseModels,
  pendingValues,
  properties,
  propertyKeyOf,
} from '@/db/schema';
import { storeApprovedValues, sumChapters } from './approvedValueRepository';

export async function clearBudget(tx: Transaction, projectId: string): Promise<void> {
  for (const table of [houseModels, properties, budgetLines, approvedValues, pendingValues, chapterTotals]) {
    await tx.delete(table).where(eq(table.projectId, projectId));
  }
}

/** Applies a whole or partial bundle's properties, lines and values. `onProgress` goes from 0 to 1. */
export async function storeBudget(
  tx: Transaction,
  bundle: Bundle,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const projectId = bundle.project.id;
  const readLine = lineReader(bundle.lines);
  const lines: BudgetLine[] = [];
  const valueCount = bundle.progress.reduce((count, { lineIds }) => count + lineIds.length, 0);
  const report = (rows: number) => onProgress(Math.min(rows / (bundle.lines.id.length + valueCount), 1));

  await (bundle.full ? clearBudget(tx, projectId) : applyRemovals(tx, bundle));
  await putRows(tx, houseModels, bundle.models, (model) => ({ ...model, projectId }));
  await putRows(tx, properties, bundle.properties, (property) => ({
    ...property,
    sortKey: naturalSortKey(property.code),
    searchText: foldText(`${property.code} ${property.description}`),
  }));
  const toLineRow = (id: string) => {
    const line = readLine(id, lines.length);
    lines.push(line);
    const searchText = foldText(`${line.code} ${line.description} ${line.chapter}`);
    return Object.assign(line, { projectId, searchText });
  };
  await putRows(tx, budgetLines, bundle.lines.id, toLineRow, report);
  await storeApprovedValues(tx, bundle, lines, (count) => report(lines.length + count));
  await putRows(
    tx,
    pendingValues,
    bundle.pending.flatMap((session) => session.itemIds.map((itemId, index) => ({ session, itemId, index }))),
    ({ session: { sessionId, propertyId, values }, itemId, index }) => ({
      sessionId,
      itemId,
      projectId,
      propertyKey: propertyKeyOf(propertyId),
      value: values[index] ?? 0,
    }),
  );

  const { lineIds, propertyIds } = bundle.removed;
  if ([lines, bundle.progress, bundle.properties, lineIds, propertyIds].some((list) => list.length > 0)) {
    await sumChapters(tx, projectId);
  }
}

async function applyRemovals(tx: Transaction, { project, removed, pending }: Bundle): Promise<void> {
  const { propertyIds, lineIds } = removed;
  const restated = pending.map(({ sessionId }) => sessionId);
  await tx.delete(houseModels).where(eq(houseModels.projectId, project.id));
  await tx.delete(pendingValues).where(isAmong(pendingValues.sessionId, restated));
  if (propertyIds.length + lineIds.length === 0) return;

  await tx
    .delete(properties)
    .where(and(eq(properties.projectId, project.id), isAmong(properties.id, propertyIds)));
  await tx
    .delete(budgetLines)
    .where(
      and(
        eq(budgetLines.projectId, project.id),
        or(isAmong(budgetLines.id, lineIds), isAmong(budgetLines.propertyId, propertyIds)),
      ),
    );
  await tx
    .delete(approvedValues)
    .where(
      and(
        eq(approvedValues.projectId, project.id),
        or(isAmong(approvedValues.lineId, lineIds), isAmong(approvedValues.propertyKey, propertyIds)),
      ),
    );
}
