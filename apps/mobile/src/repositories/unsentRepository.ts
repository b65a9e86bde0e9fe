import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '@/db/database';
import { entries, photos, sessions } from '@/db/schema';
import type { DraftTools } from './draftRepository';
import { releasePhotoFiles } from './photoFileRepository';

/** A session that is being sent, or that the server holds, is no longer the phone's to change. */
const isEditable = inArray(sessions.status, ['draft', 'ready']);

/** Runs `remove` if `match` lies in an editable session, then frees the files that no row names any more. */
async function removeMatching(
  { db, files }: DraftTools,
  match: SQL,
  remove: (tx: Transaction) => Promise<unknown>,
): Promise<void> {
  const paths = await db.write(['sessions', 'entries'], async (tx) => {
    const rows = await tx
      .select({ sessionId: sessions.id, path: photos.localPath })
      .from(sessions)
      .leftJoin(entries, eq(entries.sessionId, sessions.id))
      .leftJoin(photos, eq(photos.entryId, entries.id))
      .where(and(match, isEditable));
    if (!rows[0]) return [];
    await remove(tx);
    await tx.update(sessions).set({ problem: null }).where(eq(sessions.id, rows[0].sessionId));
    return rows.map(({ path }) => path);
  });
  await releasePhotoFiles(db, files, paths);
}

export function removePhoto(tools: DraftTools, photoId: string): Promise<void> {
  const match = eq(photos.id, photoId);
  return removeMatching(tools, match, (tx) => tx.delete(photos).where(match));
}

export function removeEntry(tools: DraftTools, entryId: string): Promise<void> {
  const match = eq(entries.id, entryId);
  return removeMatching(tools, match, (tx) => tx.delete(entries).where(match));
}

export function removeSession(tools: DraftTools, sessionId: string): Promise<void> {
  const match = eq(sessions.id, sessionId);
  return removeMatching(tools, match, (tx) => tx.delete(sessions).where(match));
}
