import type { AddedLine, ChangedLine, LineEdits } from '../../budgets/lineRevisions';
import type { LineRow } from '../../database/tables';
import { outcomeOf } from './comparison';
import type { Step } from './plan';

/**
 * The edits that carry out a plan. The file's lines share out the positions that its stored lines hold,
 * and new ones after `lastPosition`, so that they take the file's order and other lines stay put.
 */
export function editsFor(steps: Step[], lastPosition: number, keepProtected: boolean): LineEdits {
  const positions = steps
    .flatMap(({ before, after }) => (before && after ? before.position : []))
    .sort((a, b) => a - b);
  const add: AddedLine[] = [];
  const change: ChangedLine[] = [];
  const remove: string[] = [];
  const stored: LineRow[] = [];

  steps.forEach((step, at) => {
    const { owner, before, after } = step;
    const position = positions[at] ?? lastPosition + at - positions.length + 1;
    const outcome = outcomeOf(step);
    const stays = outcome === 'unchanged' || (outcome === 'protected' && keepProtected);
    if (!before) {
      // The spread comes last: Node 20 is ten times slower where new keys follow one.
      if (after) add.push({ propertyId: owner.propertyId, modelId: owner.modelId, position, ...after });
      return;
    }
    if (stays && (!after || position === before.position)) return;
    stored.push(before);
    if (after) change.push({ lineId: before.id, position, ...(!stays && after) });
    else remove.push(before.id);
  });
  return { add, change, remove, stored };
}
