import { ApiError } from '@progress/api';
import { LIMITS } from '@progress/domain';
import { updateRows } from '../database/bulk';
import type { Database, LineRow, PropertyRow } from '../database/tables';
import { sumOf } from '../ledger/ledger';
import { readProject } from '../projects/openProject';
import type { ProjectWrite } from '../projects/projectLock';
import { liveProperties, requireProperties } from '../projects/propertyRows';
import type { Revision } from './lineRevisions';
import { listModels, modelAmong } from './models';

interface Shift {
  totalBudget: number;
  itemCount: number;
}
const NO_SHIFT: Shift = { totalBudget: 0, itemCount: 0 };

/** The properties as they will be, and how far the project's totals move. */
interface NewTotals extends Shift {
  properties: PropertyRow[];
}

// A sum past 2^53 is no longer exact, but it is past the limit either way.
function requireWithinLimit(amount: number): void {
  if (amount > LIMITS.amount) throw new ApiError('budget_too_large', { limit: LIMITS.amount });
}

export const shifted = (row: PropertyRow, { totalBudget, itemCount }: Shift): PropertyRow => ({
  ...row,
  totalBudget: row.totalBudget + totalBudget,
  itemCount: row.itemCount + itemCount,
});

/** Sums up a change of some properties and of General works, and refuses one that passes the limit. */
export async function newTotals(
  db: Database,
  projectId: string,
  before: PropertyRow[],
  properties: PropertyRow[],
  general = NO_SHIFT,
): Promise<NewTotals> {
  const change = (key: keyof Shift) =>
    general[key] - sumOf(before, (row) => row[key]) + sumOf(properties, (row) => row[key]);
  const project = await readProject(db, projectId);
  requireWithinLimit(sumOf(properties, (row) => row.totalBudget));
  requireWithinLimit(project.totalBudget + change('totalBudget'));
  return { properties, totalBudget: change('totalBudget'), itemCount: change('itemCount') };
}

/** What the revisions add to each model or property. General works are under null. */
function shiftsByOwner(revisions: Revision[]): Map<string | null, Shift> {
  const shifts = new Map<string | null, Shift>();
  const count = (line: LineRow, sign: number) => {
    const owner = line.modelId ?? line.propertyId;
    const { totalBudget, itemCount } = shifts.get(owner) ?? NO_SHIFT;
    shifts.set(owner, { totalBudget: totalBudget + sign * line.amount, itemCount: itemCount + sign });
  };
  for (const { before } of revisions) if (before) count(before, -1);
  for (const { after } of revisions) {
    requireWithinLimit(after.amount);
    if (after.removed === 0) count(after, 1);
  }
  return shifts;
}

export async function totalsAfter(
  db: Database,
  projectId: string,
  revisions: Revision[],
): Promise<NewTotals> {
  const shifts = shiftsByOwner(revisions);
  const shiftOf = (owner: string | null) => (owner === null ? undefined : shifts.get(owner)) ?? NO_SHIFT;
  const modelIds = new Set(revisions.flatMap(({ after }) => after.modelId ?? []));
  const propertyIds = [...shifts.keys()].filter((id) => id !== null).filter((id) => !modelIds.has(id));
  const touched = new Map((await requireProperties(db, projectId, propertyIds)).map((row) => [row.id, row]));

  const models = modelIds.size > 0 ? await listModels(db, projectId) : [];
  for (const modelId of modelIds) {
    requireWithinLimit(modelAmong(models, modelId).amount + shiftOf(modelId).totalBudget);
    const lots = await liveProperties(db, projectId).selectAll().where('modelId', '=', modelId).execute();
    for (const lot of lots) touched.set(lot.id, lot);
  }

  const moved = [...touched.values()]
    .map((before) => ({
      before,
      after: shifted(shifted(before, shiftOf(before.id)), shiftOf(before.modelId)),
    }))
    .filter(
      ({ before, after }) => after.totalBudget !== before.totalBudget || after.itemCount !== before.itemCount,
    );
  return newTotals(
    db,
    projectId,
    moved.map(({ before }) => before),
    moved.map(({ after }) => after),
    shifts.get(null),
  );
}

export async function storeTotals({ trx, project }: ProjectWrite, totals: NewTotals): Promise<void> {
  await updateRows(
    trx,
    'property',
    totals.properties.map((row) => ({ ...row, version: project.version })),
    ['modelId', 'totalBudget', 'itemCount', 'version'],
  );
  await trx
    .updateTable('project')
    .set((eb) => ({
      totalBudget: eb('totalBudget', '+', totals.totalBudget),
      itemCount: eb('itemCount', '+', totals.itemCount),
    }))
    .where('id', '=', project.id)
    .execute();
}
