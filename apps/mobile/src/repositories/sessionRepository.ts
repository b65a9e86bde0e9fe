import { isUnsent, outdatedReason, UNSENT_STATUSES, type OutdatedReason } from '@progress/domain';
import { and, desc, eq, getTableColumns, gt, inArray, sql, sum, type SQL } from 'drizzle-orm';
import { isAmong } from '@/db/bulk';
import type { Reader } from '@/db/database';
import { entries, photos, sessions, type LocalEntry, type LocalPhoto, type LocalSession } from '@/db/schema';
import { listItems, readProject } from './budgetRepository';

export interface SessionListing extends LocalSession {
  /** Entries that hold a value. */
  entryCount: number;
  photoCount: number;
  /** What it is expected to execute. */
  sentAmount: number;
}

export interface WholeEntry extends LocalEntry {
  photos: LocalPhoto[];
  /** Why an unsent entry no longer fits the downloaded budget. */
  outdated: OutdatedReason | null;
}
export interface WholeSession extends SessionListing {
  entries: WholeEntry[];
}

function selectListings(db: Reader, where: SQL | undefined): Promise<SessionListing[]> {
  const own = eq(entries.sessionId, sessions.id);
  const estimate = db
    .select({ total: sum(entries.executedAmount) })
    .from(entries)
    .where(own);
  const photoCount = db
    .select({ total: sql`count(*)` })
    .from(entries)
    .innerJoin(photos, eq(photos.entryId, entries.id))
    .where(own);
  return db
    .select({
      ...getTableColumns(sessions),
      entryCount: db.$count(entries, and(own, gt(entries.value, 0))),
      photoCount: sql<number>`${photoCount}`,
      sentAmount: sql<number>`coalesce(${sessions.sentAmount}, ${estimate}, 0)`,
    })
    .from(sessions)
    .where(where)
    .orderBy(desc(inArray(sessions.status, UNSENT_STATUSES)), desc(sessions.sentAt), desc(sql`rowid`));
}

/** Unsent work first, then the rest by the server's clock, newest first. */
export const listSessions = (db: Reader, projectId: string): Promise<SessionListing[]> =>
  selectListings(db, eq(sessions.projectId, projectId));

/** Drafts, ready sessions and those being sent, of every project, newest first. */
export const listUnsentSessions = (db: Reader): Promise<SessionListing[]> =>
  selectListings(db, inArray(sessions.status, UNSENT_STATUSES));

export const listSessionsById = (db: Reader, ids: readonly string[]): Promise<SessionListing[]> =>
  selectListings(db, isAmong(sessions.id, ids));

export async function readWholeSession(db: Reader, sessionId: string): Promise<WholeSession | null> {
  const [[session], entryRows, photoRows] = await Promise.all([
    selectListings(db, eq(sessions.id, sessionId)),
    db
      .select()
      .from(entries)
      .where(eq(entries.sessionId, sessionId))
      .orderBy(sql`rowid`),
    db
      .select(getTableColumns(photos))
      .from(entries)
      .innerJoin(photos, eq(photos.entryId, entries.id))
      .where(eq(entries.sessionId, sessionId))
      .orderBy(sql`photos.rowid`),
  ]);
  if (!session) return null;
  const outdated = await findOutdated(db, session, entryRows);
  const byId = new Map<string, WholeEntry>(
    entryRows.map((entry) => [entry.id, { ...entry, photos: [], outdated: outdated.get(entry.id) ?? null }]),
  );
  for (const photo of photoRows) byId.get(photo.entryId)?.photos.push(photo);
  return { ...session, entries: [...byId.values()] };
}

/** The flag is worked out on reading, so a refresh never has to write to unsent work. */
async function findOutdated(db: Reader, session: LocalSession, entryRows: LocalEntry[]) {
  const { projectId, propertyId } = session;
  const comparable =
    entryRows.length > 0 &&
    isUnsent(session.status) &&
    (await readProject(db, projectId))?.availability === 'downloaded';
  if (!comparable) return new Map<string, null>();
  const itemIds = entryRows.map((entry) => entry.budgetItemId);
  const items = new Map(
    (await listItems(db, projectId, propertyId, { itemIds })).map((item) => [item.id, item]),
  );
  return new Map(
    entryRows.map((entry) => [
      entry.id,
      outdatedReason({ ...entry, propertyId }, items.get(entry.budgetItemId)),
    ]),
  );
}

/** The session that a rejected one was duplicated into. */
export async function findCorrectionId(db: Reader, sessionId: string): Promise<string | null> {
  const found = db.select({ id: sessions.id }).from(sessions).where(eq(sessions.duplicatedFrom, sessionId));
  return (await found.get())?.id ?? null;
}
