import { outdatedReason, readTypedValue } from '@progress/domain';
import type { LocalItem } from '@/repositories/budgetRepository';
import { entryText, type EntryInput } from '@/repositories/draftRepository';
import type { WholeEntry } from '@/repositories/sessionRepository';

/** What an item's card shows: what was just typed, over what is stored. */
export function fieldsOf(item: LocalItem, entry: WholeEntry | undefined, input: EntryInput | undefined) {
  const stored = entry ? entryText(entry) : '';
  // A value in another mode or unit must not be read as one in the new terms.
  const outdated =
    entry && stored !== '' ? outdatedReason({ ...entry, propertyId: item.propertyId }, item) : null;
  const text = input?.text ?? (outdated ? '' : stored);
  return {
    text,
    note: input?.note ?? entry?.note ?? '',
    typed: readTypedValue(item, text),
    outdated: input?.text === undefined ? outdated : null,
  };
}

export interface DraftContents {
  items: ReadonlyMap<string, LocalItem>;
  /** By item id. */
  entries: ReadonlyMap<string, WholeEntry>;
}

/** The items that the draft touches, with how many of them change and what they execute. */
export function draftTotals(
  { items, entries }: DraftContents,
  inputs: Record<string, EntryInput | undefined>,
) {
  const totals = { touchedIds: new Set<string>(), changedCount: 0, executedAmount: 0 };
  for (const id of new Set([...entries.keys(), ...Object.keys(inputs)])) {
    const item = items.get(id);
    if (!item) continue;
    const { typed, note, outdated } = fieldsOf(item, entries.get(id), inputs[id]);
    if (typed.kind !== 'unchanged' || note || outdated || entries.get(id)?.photos.length)
      totals.touchedIds.add(id);
    if (typed.kind !== 'change') continue;
    totals.changedCount += 1;
    totals.executedAmount += typed.executedAmount;
  }
  return totals;
}
