import { entryOutcome, valueAfter } from '@progress/domain';
import { putRows } from '@/db/bulk';
import { entries, photos, sessions } from '@/db/schema';
import { releasePhotoFiles } from '@/repositories/photoFileRepository';
import type { WholeSession } from '@/repositories/sessionRepository';
import { putStoredSessions } from '@/repositories/storedSessionRepository';
import type { Problem } from '@/types/problem';
import { ProblemError } from './problems';
import { entriesBeyond } from './sessionContent';
import type { SyncTools } from './syncTools';

/**
 * A reply was lost, the user edited the session, and meanwhile its earlier version was reviewed.
 * That version takes the session's place, and whatever was added since becomes a new Ready session.
 */
export async function splitReviewed(
  tools: SyncTools,
  local: WholeSession,
  signal?: AbortSignal,
): Promise<Problem | null> {
  const { client, db, files } = tools;
  const [reviewed] = await client.getOwnSessions(local.projectId, [local.id], { signal });
  if (!reviewed) throw new ProblemError({ code: 'session_reviewed' });
  const problem: Problem = { code: 'earlier_version_reviewed' };
  const sessionId = tools.newId();
  const approved = reviewed.status === 'approved' ? reviewed.entries : [];
  const judged = new Map(approved.map((entry) => [entry.budgetItemId, entry]));

  const remaining = entriesBeyond(local, reviewed).map((entry) => {
    const earlier = judged.get(entry.budgetItemId);
    const valueBefore = earlier
      ? valueAfter(entry.mode, earlier.valueBefore, earlier.approvedValue ?? 0)
      : entry.valueBefore;
    const { progressAfter, executedAmount } = entryOutcome(
      { ...entry, approvedValue: valueBefore },
      entry.value,
    );
    return {
      ...entry,
      id: tools.newId(),
      sessionId,
      valueBefore,
      progressAfter,
      executedAmount,
    };
  });

  const unusedFiles = await db.write(['sessions', 'entries'], async (tx) => {
    const replaced = await putStoredSessions(tx, [reviewed]);
    if (remaining.length === 0) return replaced;
    await tx.insert(sessions).values({
      ...local,
      id: sessionId,
      status: 'ready',
      duplicatedFrom: local.id,
      problem,
      mayBeOnServer: false,
      sentAmount: null,
    });
    await putRows(tx, entries, remaining, (entry) => entry);
    const carried = remaining.flatMap((entry) =>
      entry.photos.map((photo) => ({ ...photo, entryId: entry.id })),
    );
    await putRows(tx, photos, carried, (photo) => ({
      ...photo,
      id: tools.newId(),
      uploadState: 'pending' as const,
      remotePath: null,
    }));
    return replaced;
  });
  await releasePhotoFiles(db, files, unusedFiles);
  return remaining.length > 0 ? problem : null;
}
