import { isCapturable } from '@progress/domain';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { builtOnce } from '@/db/builtOnce';
import type { Reader } from '@/db/database';
import {
  approvedPhotos,
  entries,
  photos,
  sessions,
  type LocalApprovedPhoto,
  type LocalSession,
} from '@/db/schema';
import type { RouteParams } from '@/types/routes';
import { listItems, readItem, readProject, readProperty } from './budgetRepository';
import { findDraft, isDraft } from './draftRepository';

const sessionQuery = builtOnce((db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare(),
);

/** A session with its project and property, without its entries. */
export async function readSessionPlace(db: Reader, sessionId: string) {
  const session = await sessionQuery(db).get({ sessionId });
  return session ? placeOf(db, session) : null;
}

async function placeOf(db: Reader, session: LocalSession) {
  const [project, property] = await Promise.all([
    readProject(db, session.projectId),
    session.propertyId === null ? null : readProperty(db, session.projectId, session.propertyId),
  ]);
  return project && { session, project, property };
}

/** The items that a draft offers. */
export async function readCaptureSheet(db: Reader, sessionId: string) {
  const session = await sessionQuery(db).get({ sessionId });
  if (!session) return null;
  const [place, items] = await Promise.all([
    placeOf(db, session),
    listItems(db, session.projectId, session.propertyId, { exceptSessionId: sessionId }),
  ]);
  return place && { ...place, items: items.filter(isCapturable) };
}
export type CaptureSheet = NonNullable<Awaited<ReturnType<typeof readCaptureSheet>>>;

/** Each item's latest approved photo, by item id. */
export async function readLastApprovedPhotos(db: Reader, projectId: string, propertyId: string | null) {
  const atProperty =
    propertyId === null ? isNull(approvedPhotos.propertyId) : eq(approvedPhotos.propertyId, propertyId);
  const oldestFirst = await db
    .select()
    .from(approvedPhotos)
    .where(and(eq(approvedPhotos.projectId, projectId), atProperty))
    .orderBy(approvedPhotos.approvedAt, approvedPhotos.takenAt);
  return new Map<string, LocalApprovedPhoto>(oldestFirst.map((photo) => [photo.itemId, photo]));
}

export async function listDraftProperties(db: Reader, projectId: string): Promise<(string | null)[]> {
  const drafts = await db
    .select({ propertyId: sessions.propertyId })
    .from(sessions)
    .where(and(eq(sessions.projectId, projectId), eq(sessions.status, 'draft')));
  return drafts.map(({ propertyId }) => propertyId);
}

/** The draft that the way into capture names, by its id or by its place. */
export async function findDraftToResume(db: Reader, way: RouteParams['LocationCheck']) {
  const { projectId, sessionId, propertyId } = way;
  if (sessionId) return (await db.select().from(sessions).where(isDraft(sessionId)).get()) ?? null;
  const asksForProperty = propertyId === undefined && (await readProject(db, projectId))?.propertyCount;
  return asksForProperty
    ? null
    : ((await findDraft(db, { projectId, propertyId: propertyId ?? null })) ?? null);
}

/** The item that the camera is open for, with its photos so far. */
export async function readCameraSubject(db: Reader, sessionId: string, itemId: string) {
  const project = (await readSessionPlace(db, sessionId))?.project;
  const item = project && (await readItem(db, project.id, itemId));
  if (!project || !item) return null;
  const entry = and(eq(entries.sessionId, sessionId), eq(entries.budgetItemId, itemId));
  const [taken, approved] = await Promise.all([
    db
      .select(getTableColumns(photos))
      .from(entries)
      .innerJoin(photos, eq(photos.entryId, entries.id))
      .where(entry)
      .orderBy(sql`photos.rowid`),
    readLastApprovedPhotos(db, project.id, item.propertyId),
  ]);
  return { project, item, photos: taken, lastApproved: approved.get(itemId) };
}
