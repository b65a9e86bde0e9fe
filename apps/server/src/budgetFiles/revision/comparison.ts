import type { BudgetComparison, Difference } from '@progress/api';
import { createHash } from 'node:crypto';
import type { Database } from '../../database/tables';
import { sumOf } from '../../ledger/ledger';
import { groupBy } from '../../projects/ordering';
import type { Owner } from './owners';
import { TERMS, type Plan, type Step, type Terms } from './plan';

const ROWS_LISTED = 1_000;

export function outcomeOf({ before, after, refusal }: Step) {
  if (refusal) return 'protected';
  if (!before || !after) return before ? 'removed' : 'added';
  return TERMS.some((term) => before[term] !== after[term]) ? 'changed' : 'unchanged';
}

function shown(line: Terms | null): Terms | null {
  if (!line) return null;
  const { code, chapter, description, mode, unit, quantity, unitPrice, amount } = line;
  return { code, chapter, description, mode, unit, quantity, unitPrice, amount };
}

function toDifference({ owner, before, after, executedChange, refusal }: Step): Difference {
  return { owner: owner.name, before: shown(before), after: shown(after), executedChange, refusal };
}

/** A house model's line counts once for each of its lots, and a new lot brings its model's whole budget. */
function budgetChangeOf({ owners, steps }: Plan): number {
  const changes = new Map<Owner, number>();
  for (const { owner, before, after, refusal } of steps) {
    if (!refusal)
      changes.set(owner, (changes.get(owner) ?? 0) + (after?.amount ?? 0) - (before?.amount ?? 0));
  }
  const newLotModels = [...owners.newLots.values()].flatMap(({ modelName }) =>
    modelName ? owners.model(modelName) : [],
  );
  return (
    sumOf([...changes], ([owner, change]) => owner.items * change) +
    sumOf(newLotModels, (model) => model.amount + (changes.get(model) ?? 0))
  );
}

export async function compare(db: Database, projectId: string, plan: Plan): Promise<BudgetComparison> {
  const byOutcome = groupBy(plan.steps, outcomeOf);
  const listed = (outcome: ReturnType<typeof outcomeOf>) => {
    const steps = byOutcome.get(outcome) ?? [];
    return { count: steps.length, rows: steps.slice(0, ROWS_LISTED).map(toDifference) };
  };
  const effect = {
    newProperties: plan.owners.newLots.size,
    newModels: plan.owners.newModels.length,
    budgetChange: budgetChangeOf(plan),
    executedChange: sumOf(plan.steps, (step) => step.executedChange),
  };
  const lastEdit = await db
    .selectFrom('line')
    .select(({ fn }) => fn.max('version').as('version'))
    .where('projectId', '=', projectId)
    .executeTakeFirst();
  // An approval moves the stamp only where it alters what the comparison said.
  const facts = JSON.stringify([lastEdit, effect, listed('protected').count]);
  return {
    budgetStamp: createHash('sha256').update(facts).digest('base64url'),
    added: listed('added'),
    changed: listed('changed'),
    removed: listed('removed'),
    protected: listed('protected'),
    unchanged: byOutcome.get('unchanged')?.length ?? 0,
    ...effect,
  };
}
