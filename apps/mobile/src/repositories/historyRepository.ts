import type { ItemEvent } from '@progress/api';
import { and, eq, gt } from 'drizzle-orm';
import { isAmong } from '@/db/bulk';
import type { Reader } from '@/db/database';
import { approvedPhotos, entries, photos, sessions, type LocalEntry, type LocalSession } from '@/db/schema';
import type { ItemStep, StepPhoto } from '@/types/itemStep';
import { readItem } from './budgetRepository';
import { readPlace } from './summaryRepository';

function stepOf(
  session: ItemEvent['session'] | LocalSession,
  entry: ItemEvent['entry'] | LocalEntry,
  stepPhotos: Omit<StepPhoto, 'sessionId'>[],
): ItemStep {
  const { id: sessionId, status, reviewerName, reviewNote } = session;
  return {
    ...entry,
    sessionId,
    status,
    reviewerName,
    reviewNote,
    serverAt: session.reviewedAt ?? session.sentAt,
    capturedAt: entry.recordedAt ?? session.startedAt,
    photos: stepPhotos.map(({ id, localPath, takenAt }) => ({ id, localPath, takenAt, sessionId })),
  };
}

async function listLocalSteps(db: Reader, projectId: string, itemId: string): Promise<ItemStep[]> {
  const [approved, own] = await Promise.all([
    db
      .select()
      .from(approvedPhotos)
      .where(and(eq(approvedPhotos.projectId, projectId), eq(approvedPhotos.itemId, itemId)))
      .orderBy(approvedPhotos.takenAt),
    db
      .select()
      .from(sessions)
      .innerJoin(entries, and(eq(entries.sessionId, sessions.id), eq(entries.budgetItemId, itemId)))
      .where(and(eq(sessions.projectId, projectId), gt(entries.value, 0))),
  ]);
  const entryIds = own.map((row) => row.entries.id);
  const ownPhotos = await db
    .select()
    .from(photos)
    .where(isAmong(photos.entryId, entryIds))
    .orderBy(photos.takenAt);

  const fromPhotos = approved.map(({ sessionId, approvedAt, takenAt, progressAfter, note }): ItemStep => ({
    sessionId,
    status: 'approved',
    serverAt: approvedAt,
    capturedAt: takenAt,
    progressAfter,
    note,
    photos: approved.filter((photo) => photo.sessionId === sessionId),
  }));
  const fromSessions = own.map(({ sessions: session, entries: entry }) => {
    const attached = ownPhotos.filter((photo) => photo.entryId === entry.id);
    return { ...stepOf(session, entry, attached), isOwn: true };
  });
  return [...fromPhotos, ...fromSessions];
}

export async function readItemStory(db: Reader, projectId: string, itemId: string) {
  const item = await readItem(db, projectId, itemId);
  const place = item && (await readPlace(db, projectId, item.propertyId));
  return place && { ...place, item, localSteps: await listLocalSteps(db, projectId, itemId) };
}

/** One step a session, newest first. The server's account of it wins, with the photos that the phone holds. */
export function mergeSteps(localSteps: readonly ItemStep[], events: readonly ItemEvent[]): ItemStep[] {
  const held = localSteps.flatMap((step) => step.photos).filter((photo) => photo.localPath);
  const paths = new Map(held.map((photo) => [photo.id, photo.localPath]));
  const fromServer = events.map(({ session, entry }) => {
    const stored = entry.photos.map((photo) => ({ ...photo, localPath: null }));
    return { ...stepOf(session, entry, stored), userName: session.userName };
  });

  const bySession = new Map<string, ItemStep>();
  for (const step of [...localSteps, ...fromServer]) {
    const withFiles = step.photos.map((photo) => ({ ...photo, localPath: paths.get(photo.id) ?? null }));
    bySession.set(step.sessionId, { ...bySession.get(step.sessionId), ...step, photos: withFiles });
  }
  const order = ({ serverAt }: ItemStep) => (serverAt ? Date.parse(serverAt) : Number.MAX_SAFE_INTEGER);
  return [...bySession.values()].sort((a, b) => order(b) - order(a));
}
