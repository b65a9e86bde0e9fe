import { ApiError, type ErrorDetails } from '@progress/api';
import { outdatedReason, type ProgressMode } from '@progress/domain';
import { unlessRemoved, type PricedItem } from './itemTerms';

interface WaitingEntry {
  id: string;
  itemId: string;
  mode: ProgressMode;
  unit: string | null;
}

/** Pairs each entry with its item, or refuses the ones that no longer fit the budget, all at once. */
export function withCurrentItems<Entry extends WaitingEntry>(
  session: { projectId: string; propertyId: string | null },
  entries: Entry[],
  items: Map<string, PricedItem>,
): { entry: Entry; item: PricedItem }[] {
  const outdated: NonNullable<ErrorDetails['entries']> = [];
  const pairs = entries.flatMap((entry) => {
    const found = items.get(entry.itemId);
    // An item of another project or property is never described to the caller.
    const item =
      found?.projectId === session.projectId && found.propertyId === session.propertyId ? found : undefined;
    const reason = outdatedReason({ ...entry, propertyId: session.propertyId }, unlessRemoved(item));
    if (reason) outdated.push({ entryId: entry.id, description: item?.description, reason });
    return item ? [{ entry, item }] : [];
  });
  if (outdated.length > 0) throw new ApiError('entries_outdated', { entries: outdated });
  return pairs;
}
