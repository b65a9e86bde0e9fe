import { ApiError, budgetImport, type BudgetComparison, type BudgetImport } from '@progress/api';
import { applyLineEdits } from '../../budgets/lineEdits';
import { connect, type StorageSettings } from '../../database/connect';
import type { Database } from '../../database/tables';
import { writeOpenProject } from '../../projects/openProject';
import { readSnapshot } from '../../projects/projectLock';
import { NAMED_IN_ERROR } from '../../projects/uniqueNames';
import { compare } from './comparison';
import { editsFor } from './edits';
import { planImport } from './plan';

interface ImportJob {
  storage: StorageSettings;
  projectId: string;
  /** A `budgetImport`, as JSON. */
  json: Buffer;
}

function parseJson(json: Buffer): unknown {
  try {
    return JSON.parse(json.toString());
  } catch {
    throw new ApiError('invalid_request', undefined, 'The body is not JSON.');
  }
}

function parseRequest(json: Buffer): BudgetImport {
  const { data, error } = budgetImport.safeParse(parseJson(json));
  if (error) {
    const issues = error.issues.slice(0, NAMED_IN_ERROR);
    throw new ApiError('invalid_request', {
      fields: issues.map(({ path, message }) => ({ path: path.join('.'), message })),
    });
  }
  // Checked before a plan prices them, which would make two negative numbers one positive amount.
  const negative = data.lines
    .filter((line) => line.quantity < 0 || line.unitPrice < 0)
    .slice(0, NAMED_IN_ERROR);
  if (negative.length > 0)
    throw new ApiError('negative_line', { items: negative.map(({ description }) => ({ description })) });
  return data;
}

async function lastPosition(db: Database, projectId: string): Promise<number> {
  const { last } = await db
    .selectFrom('line')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

export async function compareBudget({ storage, projectId, json }: ImportJob): Promise<BudgetComparison> {
  const request = parseRequest(json);
  const db = await connect(storage);
  return readSnapshot(db, async (trx) =>
    compare(trx, projectId, await planImport(trx, projectId, request)),
  ).finally(() => db.destroy());
}

export async function importBudget({
  storage,
  projectId,
  json,
  actorId,
  at,
}: ImportJob & { actorId: string; at: number }): Promise<BudgetComparison> {
  const request = parseRequest(json);
  const db = await connect(storage);
  return writeOpenProject({ db, now: () => at }, projectId, async (write) => {
    const plan = await planImport(write.trx, projectId, request);
    const comparison = await compare(write.trx, projectId, plan);
    if (request.budgetStamp !== undefined && request.budgetStamp !== comparison.budgetStamp) {
      throw new ApiError('budget_changed');
    }
    await plan.owners.storeNew(write);
    const edits = editsFor(plan.steps, await lastPosition(write.trx, projectId), request.keepProtected);
    await applyLineEdits(write, actorId, edits);
    return comparison;
  }).finally(() => db.destroy());
}
