import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '@/db/database';
import { entries, photos, sessions } from '@/db/schema';
import { findDraft, type DraftTools } from './draftRepository';
import { reviewDraft, storeEstimates } from './finishRepository';
import { findCorrectionId, readWholeSession, type WholeSession } from './sessionRepository';

const NOT_UPLOADED = { uploadState: 'pending', remotePath: null } as const;

/** The property's one draft cannot take the session in: adding or replacing a value unasked could pay it twice. */
export class DraftConflictError extends Error {}

async function requireSession(tx: Transaction, sessionId: string, statuses: WholeSession['status'][]) {
  const session = await readWholeSession(tx, sessionId);
  if (!session || !statuses.includes(session.status)) throw new Error('The session has moved on');
  return session;
}

/** Makes a Ready session its property's draft, joined with the draft that is already there. */
async function becomeDraft(tx: Transaction, session: WholeSession, newId: () => string): Promise<string> {
  const draft = await findDraft(tx, session);
  // The server tells a retry by its id, so a session that may have reached it keeps that id.
  const [kept, absorbed] = draft?.mayBeOnServer ? [draft, session] : [session, draft];
  if (absorbed) {
    const keptItems = tx
      .select({ id: entries.budgetItemId })
      .from(entries)
      .where(eq(entries.sessionId, kept.id));
    const moving = eq(entries.sessionId, absorbed.id);
    const shared = await tx.$count(entries, and(moving, inArray(entries.budgetItemId, keptItems)));
    // A session names the one that it corrects, and the one left unnamed could be duplicated again.
    const correctsTwo = kept.duplicatedFrom !== null && absorbed.duplicatedFrom !== null;
    if (shared > 0 || correctsTwo || absorbed.mayBeOnServer) throw new DraftConflictError();
    // The server ties an uploaded photo's id to its session.
    const movingIds = tx.select({ id: entries.id }).from(entries).where(moving);
    for (const { id } of await tx.select().from(photos).where(inArray(photos.entryId, movingIds))) {
      await tx
        .update(photos)
        .set({ id: newId(), ...NOT_UPLOADED })
        .where(eq(photos.id, id));
    }
    await tx.update(entries).set({ sessionId: kept.id }).where(moving);
    await tx.delete(sessions).where(eq(sessions.id, absorbed.id));
  }
  await tx
    .update(sessions)
    .set({
      status: 'draft',
      finishedAt: null,
      problem: null,
      duplicatedFrom: session.duplicatedFrom ?? draft?.duplicatedFrom,
    })
    .where(eq(sessions.id, kept.id));
  const review = await reviewDraft(tx, kept.id);
  if (review) await storeEstimates(tx, review);
  return kept.id;
}

/** Gives the id of the draft that now holds the session's entries. */
export function reopenSession({ db, newId }: DraftTools, sessionId: string): Promise<string> {
  return db.write(['sessions', 'entries'], async (tx) => {
    const session = await requireSession(tx, sessionId, ['ready', 'draft']);
    return session.status === 'draft' ? session.id : becomeDraft(tx, session, newId);
  });
}

/** Copies a rejected session into a draft, once, under new ids. The copy shares the photos' files. */
export function copyRejectedSession({ db, newId }: DraftTools, rejectedId: string): Promise<string> {
  return db.write(['sessions', 'entries'], async (tx) => {
    const rejected = await requireSession(tx, rejectedId, ['rejected']);
    const correctionId = await findCorrectionId(tx, rejectedId);
    if (correctionId) return correctionId;

    const sessionId = newId();
    const { projectId, propertyId, propertyCode, startedAt, startLat, startLng, startAccuracyM, distanceM } =
      rejected;
    await tx.insert(sessions).values({
      ...{ projectId, propertyId, propertyCode, startedAt, startLat, startLng, startAccuracyM, distanceM },
      id: sessionId,
      status: 'ready',
      duplicatedFrom: rejectedId,
    });
    for (const { photos: entryPhotos, outdated, ...entry } of rejected.entries) {
      const entryId = newId();
      await tx.insert(entries).values({
        ...entry,
        id: entryId,
        sessionId,
        executedAmount: 0,
        approvedValue: null,
        superseded: false,
      });
      for (const photo of entryPhotos.filter(({ localPath }) => localPath !== null)) {
        await tx.insert(photos).values({ ...photo, id: newId(), entryId, ...NOT_UPLOADED });
      }
    }
    return becomeDraft(tx, await requireSession(tx, sessionId, ['ready']), newId);
  });
}
