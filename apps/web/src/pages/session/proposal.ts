import type { StoredEntry } from '@progress/api';
import { entryOutcome, isAllowedLowering } from '@progress/domain';
import { readTypedNumber } from '../../forms/typedNumber';

/** What approving an entry would do, with the value that the reviewer has typed for it. */
export interface Proposal {
  value: number;
  lowered: boolean;
  progressAfter: number;
  executedAmount: number;
  superseded: boolean;
  /** What stands in the way of approving it. */
  problem: 'unreadable' | 'ambiguous' | 'notAllowed' | 'exceedsQuantity' | 'outdated' | null;
}

/** The entry as the server worked it out. */
function asStored(entry: StoredEntry): Proposal {
  const { value, progressAfter, executedAmount, superseded } = entry;
  const problem = entry.outdated ? 'outdated' : entry.exceedsQuantity ? 'exceedsQuantity' : null;
  return { value, lowered: false, progressAfter, executedAmount, superseded, problem };
}

export function propose(entry: StoredEntry, typed: string | undefined): Proposal {
  const stored = asStored(entry);
  if (typed === undefined) return stored;
  const read = readTypedNumber(typed);
  if ('problem' in read)
    return { ...stored, problem: read.problem === 'ambiguous' ? 'ambiguous' : 'unreadable' };
  const { value } = read;
  if (value === entry.value) return stored;
  if (!isAllowedLowering(entry.mode, entry.value, value)) return { ...stored, problem: 'notAllowed' };
  if (entry.outdated && value > 0) return stored;

  const outcome = entryOutcome({ ...entry, approvedValue: entry.valueBefore }, value);
  const { progressAfter, executedAmount, superseded, exceedsQuantity } = outcome;
  return {
    value,
    lowered: true,
    progressAfter,
    executedAmount,
    superseded,
    problem: exceedsQuantity ? 'exceedsQuantity' : null,
  };
}

/** The whole session's decision, from the text typed for each entry. */
export function proposeAll(entries: readonly StoredEntry[], typed: Readonly<Record<string, string>>) {
  const proposals = entries.map((entry) => ({ entry, ...propose(entry, typed[entry.id]) }));
  return {
    total: proposals.reduce((sum, { executedAmount }) => sum + executedAmount, 0),
    lowered: proposals.filter(({ lowered }) => lowered),
    blocked: proposals.filter(({ problem }) => problem !== null).map(({ entry }) => entry),
  };
}
export type SessionProposal = ReturnType<typeof proposeAll>;

export const entryAnchor = (entry: StoredEntry) => `entry-${entry.id}`;
