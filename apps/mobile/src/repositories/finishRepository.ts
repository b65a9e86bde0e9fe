import {
  LIMITS,
  overlapsPending,
  readTypedValue,
  type ItemStanding,
  type OutdatedReason,
  type TypedValue,
  type ValueRefusal,
} from '@progress/domain';
import { eq } from 'drizzle-orm';
import { isAmong } from '@/db/bulk';
import type { Reader, Transaction } from '@/db/database';
import { entries, sessions, type LocalProject } from '@/db/schema';
import { listItems, readProject } from './budgetRepository';
import { entryText, estimateFor, isDraft, type DraftTools } from './draftRepository';
import { releasePhotoFiles } from './photoFileRepository';
import { readWholeSession, type WholeEntry, type WholeSession } from './sessionRepository';

export interface ChangedEntry extends Extract<TypedValue, { kind: 'change' }> {
  entry: WholeEntry;
  item: ItemStanding;
  overlaps: boolean;
}

export interface FlaggedEntry {
  entry: WholeEntry;
  problem: OutdatedReason | ValueRefusal;
}

/** A draft checked against the budget as it stands now. */
export interface DraftReview {
  session: WholeSession;
  project: LocalProject;
  changed: ChangedEntry[];
  /** These must be corrected or dropped before Finish. */
  flagged: FlaggedEntry[];
  /** Finish leaves these out. */
  unchanged: WholeEntry[];
}

export async function reviewDraft(db: Reader, sessionId: string): Promise<DraftReview | null> {
  const session = await readWholeSession(db, sessionId);
  const project = session && (await readProject(db, session.projectId));
  if (session?.status !== 'draft' || !project) return null;
  const choice = { exceptSessionId: sessionId, itemIds: session.entries.map((entry) => entry.budgetItemId) };
  const listed = await listItems(db, project.id, session.propertyId, choice);
  const items = new Map(listed.map((item) => [item.id, item]));

  const review: DraftReview = { session, project, changed: [], flagged: [], unchanged: [] };
  for (const entry of session.entries) {
    // With the download removed, the item as it was at capture is all there is to go by.
    const item = items.get(entry.budgetItemId) ?? {
      ...entry,
      approvedValue: entry.valueBefore,
      pendingValue: 0,
    };
    const typed = readTypedValue(item, entryText(entry));
    if (entry.outdated && entryText(entry) !== '') review.flagged.push({ entry, problem: entry.outdated });
    else if (typed.kind === 'refused') review.flagged.push({ entry, problem: typed.refusal });
    else if (typed.kind === 'unchanged') review.unchanged.push(entry);
    else review.changed.push({ ...typed, entry, item, overlaps: overlapsPending(item, typed.value) });
  }
  return review;
}

/** Why Finish is not possible, or null. */
export function finishObstacle({ changed, flagged }: DraftReview) {
  if (flagged.length > 0) return 'flagged';
  if (changed.length > LIMITS.entriesPerSession) return 'tooManyEntries';
  return changed.length === 0 ? 'noChange' : null;
}

/** Unchanged entries whose photo or note would be lost. */
export const leftOutEvidence = ({ unchanged }: DraftReview): WholeEntry[] =>
  unchanged.filter((entry) => entry.photos.length > 0 || entry.note.trim() !== '');

/** A refresh may have moved an item since its value was typed. */
export async function storeEstimates(tx: Transaction, { changed }: DraftReview): Promise<void> {
  for (const { entry, item, value, executedAmount } of changed) {
    const isCurrent =
      entry.value === value &&
      entry.executedAmount === executedAmount &&
      entry.valueBefore === item.approvedValue;
    if (isCurrent) continue;
    await tx
      .update(entries)
      .set({ ...estimateFor(item, entryText(entry)), quantity: item.quantity, amount: item.amount })
      .where(eq(entries.id, entry.id));
  }
}

/** Makes the drafts Ready, all of them or none, and says which. Their positions stay as recorded. */
export async function finishDrafts(tools: DraftTools, sessionIds: readonly string[]): Promise<boolean> {
  const { db, files } = tools;
  const leftOut = await db.write(['sessions', 'entries'], async (tx) => {
    const reviews: DraftReview[] = [];
    for (const sessionId of sessionIds) {
      const review = await reviewDraft(tx, sessionId);
      if (!review || finishObstacle(review)) return null;
      reviews.push(review);
    }
    const finished = { status: 'ready', finishedAt: tools.now().toISOString(), problem: null } as const;
    for (const review of reviews) {
      await storeEstimates(tx, review);
      await tx.update(sessions).set(finished).where(isDraft(review.session.id));
    }
    const unchanged = reviews.flatMap((review) => review.unchanged);
    const unchangedIds = unchanged.map(({ id }) => id);
    await tx.delete(entries).where(isAmong(entries.id, unchangedIds));
    return unchanged;
  });
  if (!leftOut) return false;
  const paths = leftOut.flatMap((entry) => entry.photos.map((photo) => photo.localPath));
  // The sessions are Ready whatever happens here, and a stray file is cleared at the next launch.
  await releasePhotoFiles(db, files, paths).catch(() => undefined);
  return true;
}
