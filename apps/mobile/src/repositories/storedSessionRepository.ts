import type { StoredSession } from '@progress/api';
import { STORED_STATUSES } from '@progress/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { isAmong, putRows } from '@/db/bulk';
import type { Reader, Transaction } from '@/db/database';
import { entries, photos, serverCopies, sessions } from '@/db/schema';

export const isStored = inArray(sessions.status, STORED_STATUSES);

export function listStoredSessions(db: Reader, projectId: string) {
  const { id, propertyId, status, revision, sentAt, executedAmount } = sessions;
  return db
    .select({ id, propertyId, status, revision, sentAt, executedAmount })
    .from(sessions)
    .where(and(eq(sessions.projectId, projectId), isStored));
}

/** Selects the photo rows of the sessions that match. */
export function photosOfSessions(db: Reader, match: SQL | undefined): SQL {
  const entryIds = db
    .select({ id: entries.id })
    .from(sessions)
    .innerJoin(entries, eq(entries.sessionId, sessions.id));
  return inArray(photos.entryId, entryIds.where(match));
}

/** Deletes sessions with their entries and photo rows, and gives those photos' files. */
export async function deleteSessions(tx: Transaction, match: SQL | undefined) {
  const files = await tx
    .select({ id: photos.id, localPath: photos.localPath, byteSize: photos.byteSize })
    .from(photos)
    .where(photosOfSessions(tx, match));
  await tx.delete(sessions).where(match);
  return files;
}

const fixOf = ({ lat, lng }: { lat: number | null; lng: number | null }) => ({
  lat: lat ?? 0,
  lng: lng ?? 0,
});

/** Puts the server's sessions in place of the phone's, keeping their photo files. Gives the files that may now be unused. */
export async function putStoredSessions(
  tx: Transaction,
  stored: readonly StoredSession[],
): Promise<(string | null)[]> {
  if (stored.length === 0) return [];
  const ids = stored.map((session) => session.id);
  const counted = await tx
    .select({ id: sessions.id, attempts: sessions.attempts })
    .from(sessions)
    .where(isAmong(sessions.id, ids));
  const attemptsOf = new Map(counted.map(({ id, attempts }) => [id, attempts]));
  const files = new Map((await deleteSessions(tx, isAmong(sessions.id, ids))).map((file) => [file.id, file]));
  await tx.delete(serverCopies).where(isAmong(serverCopies.sessionId, ids));

  await putRows(tx, sessions, stored, (session) => ({
    ...session,
    startLat: session.startLat ?? 0,
    startLng: session.startLng ?? 0,
    distanceM: session.distanceM ?? 0,
    attempts: attemptsOf.get(session.id) ?? 0,
    problem: null,
    mayBeOnServer: true,
  }));
  const allEntries = stored.flatMap(({ id, entries }) =>
    entries.map((entry) => ({ ...entry, sessionId: id })),
  );
  await putRows(tx, entries, allEntries, (entry) => ({ ...entry, ...fixOf(entry), typedText: null }));
  const allPhotos = allEntries.flatMap(({ id, photos }) =>
    photos.map((photo) => ({ ...photo, entryId: id })),
  );
  await putRows(tx, photos, allPhotos, (photo) => ({
    ...photo,
    ...fixOf(photo),
    uploadState: 'uploaded' as const,
    localPath: null,
    byteSize: 0,
    ...files.get(photo.id),
  }));
  return [...files.values()].map((file) => file.localPath);
}
