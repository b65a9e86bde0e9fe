import type { EditEffect } from '@progress/api';
import { insertRows, updateRows } from '../database/bulk';
import type { Database, LineRow } from '../database/tables';
import { sumOf } from '../ledger/ledger';
import { postRepricing } from '../ledger/repricing';
import type { ProjectWrite } from '../projects/projectLock';
import { executedChange, protectApprovedWork, startedItems } from './approvedWork';
import { followLines } from './itemRows';
import { editedColumns, reviseLines, type LineEdits } from './lineRevisions';
import { listModels, modelAmong } from './models';
import { storeTotals, totalsAfter } from './totals';

async function checkedPlan(db: Database, projectId: string, edits: LineEdits) {
  const revisions = await reviseLines(db, projectId, edits);
  const storedIds = revisions.flatMap(({ before }) => before?.id ?? []);
  const started = await startedItems(db, projectId, storedIds);
  protectApprovedWork(revisions, started);
  return { revisions, started, totals: await totalsAfter(db, projectId, revisions) };
}

/** What the edits would do. It refuses what saving them would refuse, and stores nothing. */
export async function previewLineEdits(
  db: Database,
  projectId: string,
  edits: LineEdits,
): Promise<EditEffect> {
  const { revisions, started, totals } = await checkedPlan(db, projectId, edits);
  const models = await listModels(db, projectId);
  return {
    items: sumOf(revisions, ({ after }) =>
      after.modelId === null ? 1 : modelAmong(models, after.modelId).lotCount,
    ),
    budgetChange: totals.totalBudget,
    executedChange: executedChange(revisions, started),
  };
}

/** The only way that a budget's lines change. It answers with the added lines, in order. */
export async function applyLineEdits(
  write: ProjectWrite,
  actorId: string,
  edits: LineEdits,
): Promise<LineRow[]> {
  const { trx, project } = write;
  const { revisions, started, totals } = await checkedPlan(trx, project.id, edits);
  for (const { after } of revisions) after.version = project.version;
  const added = revisions.filter(({ before }) => !before).map(({ after }) => after);
  const changed = revisions.filter(({ before }) => before).map(({ after }) => after);

  await insertRows(trx, 'line', added);
  const edited = editedColumns(revisions);
  await updateRows(trx, 'line', changed, [...edited, 'version']);
  if (added.length > 0 || edited.includes('propertyId') || edited.includes('removed'))
    await followLines(write, { allNew: changed.length === 0 });
  await storeTotals(write, totals);
  await postRepricing(
    write,
    actorId,
    revisions.flatMap(({ before, after }) =>
      before &&
      started.has(after.id) &&
      (before.quantity !== after.quantity || before.amount !== after.amount)
        ? [{ lineId: after.id, before, after }]
        : [],
    ),
  );
  return added;
}
