import { ApiError, budgetImport, type BudgetImport } from '@progress/api';
import { z } from 'zod';
import { applyLineEdits } from '../../budgets/lineEdits';
import { lastPosition } from '../../budgets/lineRows';
import { withOwnConnection } from '../../jobs/ownConnection';
import { writeOpenProject } from '../../projects/openProject';
import { readSnapshot } from '../../projects/projectLock';
import { NAMED_IN_ERROR } from '../../projects/uniqueNames';
import { compare } from './comparison';
import { editsFor } from './edits';
import { planImport } from './plan';

interface Upload {
  projectId: string;
  /** A `budgetImport`, as JSON. */
  json: Buffer;
}
interface Author {
  actorId: string;
  at: number;
}

function parseJson(json: Buffer): unknown {
  try {
    return JSON.parse(json.toString());
  } catch {
    throw new ApiError('invalid_request', undefined, 'The body is not JSON.');
  }
}

function parseRequest(json: Buffer): BudgetImport {
  const { data, error } = z.compile(budgetImport).safeParse(parseJson(json));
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

export const compareBudget = withOwnConnection(async (db, { projectId, json }: Upload) => {
  const request = parseRequest(json);
  return readSnapshot(db, async (trx) => compare(trx, projectId, await planImport(trx, projectId, request)));
});

export const importBudget = withOwnConnection(
  async (db, { projectId, json, actorId, at }: Upload & Author) => {
    const request = parseRequest(json);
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
    });
  },
);
