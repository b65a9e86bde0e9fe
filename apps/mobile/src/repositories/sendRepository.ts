import type { SendReceipt } from '@progress/api';
import { and, eq, inArray, ne, sum } from 'drizzle-orm';
import { isAmong } from '@/db/bulk';
import type { Database, Reader, Transaction } from '@/db/database';
import { entries, photos, sessions, type LocalPhoto } from '@/db/schema';
import type { Problem } from '@/types/problem';
import { photosOfSessions } from './storedSessionRepository';

// A send whose last write failed is still marked Sending, and must be able to go again.
const awaitsSending = (sessionId: string) =>
  and(eq(sessions.id, sessionId), inArray(sessions.status, ['ready', 'sending']));

function change(db: Database, sessionId: string, fields: Partial<typeof sessions.$inferInsert>) {
  return db.write(['sessions'], (tx) =>
    tx.update(sessions).set(fields).where(awaitsSending(sessionId)).returning({ id: sessions.id }),
  );
}

/** False when it is not waiting to be sent. From here on nothing can edit it. */
export const beginSend = async (db: Database, sessionId: string): Promise<boolean> =>
  (await change(db, sessionId, { status: 'sending', problem: null })).length > 0;

export const endSendWithProblem = (db: Database, sessionId: string, problem: Problem) =>
  change(db, sessionId, { status: 'ready', problem });

/** Before the record leaves, so that a kill can neither hide that it left nor use its number twice. */
export const noteRecordLeaving = (db: Database, sessionId: string, attempts: number) =>
  change(db, sessionId, { mayBeOnServer: true, attempts });

export const setMayBeOnServer = (db: Database, sessionId: string, mayBeOnServer: boolean) =>
  change(db, sessionId, { mayBeOnServer });

/** `at` is the phone's guess, until a refresh brings the server's time. */
export async function recordReceipt(tx: Transaction, sessionId: string, receipt: SendReceipt, at: string) {
  await tx
    .update(sessions)
    .set({ ...receipt, sentAt: at, problem: null })
    .where(awaitsSending(sessionId));
}

export async function setUploadState(
  db: Database,
  photoIds: readonly string[],
  state: Pick<LocalPhoto, 'uploadState' | 'remotePath'>,
): Promise<void> {
  await db.write(['entries'], (tx) => tx.update(photos).set(state).where(isAmong(photos.id, photoIds)));
}

export async function bytesToUpload(db: Reader, sessionIds: readonly string[]): Promise<Map<string, number>> {
  const rows = await db
    .select({ id: entries.sessionId, bytes: sum(photos.byteSize).mapWith(Number) })
    .from(entries)
    .innerJoin(photos, eq(photos.entryId, entries.id))
    .where(and(isAmong(entries.sessionId, sessionIds), ne(photos.uploadState, 'uploaded')))
    .groupBy(entries.sessionId);
  return new Map(rows.map(({ id, bytes }) => [id, bytes]));
}

/** For sessions that the server acknowledged and no longer has, as after restoring an older backup. */
export async function reopenLostSessions(tx: Transaction, sessionIds: readonly string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  const match = isAmong(sessions.id, sessionIds);
  await tx
    .update(photos)
    .set({ uploadState: 'pending', remotePath: null })
    .where(photosOfSessions(tx, match));
  await tx
    .update(entries)
    .set({ approvedValue: null, superseded: false })
    .where(isAmong(entries.sessionId, sessionIds));
  await tx
    .update(sessions)
    .set({
      status: 'ready',
      problem: { code: 'lost_by_server' },
      revision: 0,
      sentAt: null,
      sentAmount: null,
      executedAmount: 0,
      reviewedAt: null,
      reviewerName: null,
      reviewNote: null,
      lowered: false,
    })
    .where(match);
}
