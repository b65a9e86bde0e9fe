import { subtractExact } from './decimal';
import { entryOutcome, executedAt, type ItemTerms } from './progress';

export interface ApprovedEntry {
  id: string;
  approvedValue: number;
}

/** What one approved entry contributes to its item. */
export interface Share {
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

export interface Correction {
  entryId: string;
  value: number;
  amount: number;
}

/**
 * The ledger rows that lead from one settlement to another, after a reversal or a new price.
 * Each names an entry, so what every capturer is owed stays right as well as the total.
 */
export function corrections(before: Settlement, after: Settlement): Correction[] {
  return [...before.shares]
    .map(([entryId, old]) => {
      const share = after.shares.get(entryId);
      return {
        entryId,
        value: subtractExact(share?.value ?? 0, old.value),
        amount: (share?.amount ?? 0) - old.amount,
      };
    })
    .filter(({ value, amount }) => value !== 0 || amount !== 0);
}
