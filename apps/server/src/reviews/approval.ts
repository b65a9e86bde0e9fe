import { ApiError, type ReviewDecision } from '@progress/api';
import {
  entryOutcome,
  isAllowedLowering,
  isStruckOut,
  remainingValue,
  subtractExact,
} from '@progress/domain';
import { updateRows } from '../database/bulk';
import type { EntryRow, SessionRow } from '../database/tables';
import { post, sumOf, type Author } from '../ledger/ledger';
import type { ProjectWrite } from '../projects/projectLock';
import { withCurrentItems } from '../sessions/entryChecks';
import { itemRowOf, loadItems } from '../sessions/itemTerms';
import { showPhotos } from './approvedPhotos';

type Decided = EntryRow & { approvedValue: number };

function withApprovedValues(entries: EntryRow[], values: ReviewDecision['values'] = {}): Decided[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const refused = Object.entries(values).flatMap(([entryId, value]) => {
    const entry = byId.get(entryId);
    if (entry && isAllowedLowering(entry.mode, entry.value, value)) return [];
    return [{ entryId, reason: entry ? 'not_lower' : 'unknown_entry', limit: entry?.value }];
  });
  if (refused.length > 0) throw new ApiError('invalid_value', { entries: refused });
  return entries.map((entry) => ({ ...entry, approvedValue: values[entry.id] ?? entry.value }));
}

/** Decides the money, against what is approved at this moment. Returns the session's new figures. */
export async function approve(
  write: ProjectWrite,
  author: Author,
  session: SessionRow,
  values: ReviewDecision['values'],
): Promise<Pick<SessionRow, 'executedAmount' | 'lowered'>> {
  const { trx, project } = write;
  const entries = withApprovedValues(
    await trx
      .selectFrom('entry')
      .selectAll()
      .where('sessionId', '=', session.id)
      .orderBy('position')
      .execute(),
    values,
  );
  // An entry approved at 0 touches no item, so it can no longer be outdated.
  const counted = entries.filter((entry) => entry.approvedValue > 0);
  const items = await loadItems(
    trx,
    counted.map((entry) => entry.itemId),
  );
  const steps = withCurrentItems(session, counted, items).map(({ entry, item }) => ({
    entry,
    item,
    outcome: entryOutcome(item, entry.approvedValue),
  }));

  const excess = steps
    .filter(({ outcome }) => outcome.exceedsQuantity)
    .map(({ item }) => ({ itemId: item.id, description: item.description, limit: remainingValue(item) }));
  if (excess.length > 0) throw new ApiError('exceeds_quantity', { items: excess });

  const decided = { status: 'approved', approvedVersion: project.version } as const;
  await updateRows(
    trx,
    'entry',
    [
      ...steps.map(({ entry, item, outcome: { progressAfter, executedAmount } }) => ({
        ...entry,
        ...decided,
        ...{ valueBefore: item.approvedValue, progressAfter, executedAmount },
      })),
      ...entries.filter((entry) => entry.approvedValue === 0).map((entry) => ({ ...entry, ...decided })),
    ],
    ['status', 'approvedValue', 'approvedVersion', 'valueBefore', 'progressAfter', 'executedAmount'],
  );
  await post(
    write,
    author,
    steps.map(({ entry, item, outcome }) => ({
      kind: 'approval',
      ...{ itemId: item.id, propertyId: item.propertyId, sessionId: session.id, entryId: entry.id },
      capturerId: session.userId,
      value: subtractExact(outcome.valueAfter, item.approvedValue),
      amount: outcome.executedAmount,
    })),
    steps.map(({ item, outcome }) => ({
      ...itemRowOf(item),
      approvedValue: outcome.valueAfter,
      executedAmount: item.executedAmount + outcome.executedAmount,
    })),
  );
  await showPhotos(
    write,
    session,
    entries.filter(isStruckOut).map((entry) => entry.id),
  );
  return {
    executedAmount: sumOf(steps, ({ outcome }) => outcome.executedAmount),
    lowered: Number(entries.some((entry) => entry.approvedValue < entry.value)),
  };
}
