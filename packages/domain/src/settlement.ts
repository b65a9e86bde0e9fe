import { subtractExact } from './decimal';
import { entryOutcome, executedAt, type ItemTerms } from './progress';

export interface ApprovedEntry {
  id: string;
  approvedValue: number;
}

/** What one approved entry contributes to its item. */
interface Share {
  valueBefore: number;
  value: number;
  amount: number;
}

export interface Settlement {
  approvedValue: number;
  executedAmount: number;
  shares: Map<string, Share>;
}

/** Replays an item's approved entries, in the order of their approval. */
export function settle(terms: ItemTerms, entries: readonly ApprovedEntry[]): Settlement {
  const shares = new Map<string, Share>();
  let approvedValue = 0;
  for (const entry of entries) {
    const outcome = entryOutcome({ ...terms, approvedValue }, entry.approvedValue);
    shares.set(entry.id, {
      valueBefore: approvedValue,
      value: subtractExact(outcome.valueAfter, approvedValue),
      amount: outcome.executedAmount,
    });
    approvedValue = outcome.valueAfter;
  }
  return { approvedValue, executedAmount: executedAt(terms, approvedValue), shares };
}

/**
 * The ledger rows that lead from one settlement to another, after a reversal or a new price.
 * Each names an entry, so what every capturer is owed stays right as well as the total.
 */
export function corrections<Entry extends ApprovedEntry>(
  entries: readonly Entry[],
  before: Settlement,
  after: Settlement,
): { entry: Entry; value: number; amount: number }[] {
  return entries
    .map((entry) => {
      const [old, share] = [before.shares.get(entry.id), after.shares.get(entry.id)];
      return {
        entry,
        value: subtractExact(share?.value ?? 0, old?.value ?? 0),
        amount: (share?.amount ?? 0) - (old?.amount ?? 0),
      };
    })
    .filter(({ value, amount }) => value !== 0 || amount !== 0);
}
