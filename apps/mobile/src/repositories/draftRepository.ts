import { LIMITS, readTypedValue, type ItemStanding, type PhotoSource } from '@progress/domain';
import { and, eq, isNotNull, isNull, notExists } from 'drizzle-orm';
import type { Database, Reader, Transaction } from '@/db/database';
import { entries, photos, sessions, type LocalEntry } from '@/db/schema';
import type { PhotoFiles } from '@/types/photoFiles';
import type { PassedFix } from '@/types/position';
import { readProperty, type LocalItem } from './budgetRepository';

export interface DraftTools {
  db: Database;
  files: PhotoFiles;
  now: () => Date;
  newId: () => string;
}

export interface DraftPlace {
  projectId: string;
  /** Null for General works, and in a project with no properties. */
  propertyId: string | null;
}

/** One item of one draft, with the fix that allows writing to it. */
export interface EntryTarget {
  sessionId: string;
  item: LocalItem;
  fix: PassedFix;
}

export interface EntryInput {
  text?: string;
  note?: string;
}

export const isDraft = (sessionId: string) => and(eq(sessions.id, sessionId), eq(sessions.status, 'draft'));
const positionOf = ({ lat, lng, accuracyM }: PassedFix) => ({ lat, lng, accuracyM });

const startAt = (tools: DraftTools, fix: PassedFix) => ({
  startedAt: tools.now().toISOString(),
  startLat: fix.lat,
  startLng: fix.lng,
  startAccuracyM: fix.accuracyM,
  distanceM: fix.distanceM,
});

/** What an entry's field shows. An entry that came back from the server has only its value. */
export const entryText = ({ typedText, value }: LocalEntry): string =>
  typedText ?? (value > 0 ? String(value) : '');

export function estimateFor(item: ItemStanding, text: string) {
  const typed = readTypedValue(item, text);
  const { value = 0, progressAfter = 0, executedAmount = 0 } = typed.kind === 'change' ? typed : {};
  return { value, progressAfter, executedAmount, valueBefore: item.approvedValue };
}

export function findDraft(db: Reader, { projectId, propertyId }: DraftPlace) {
  const atProperty = propertyId === null ? isNull(sessions.propertyId) : eq(sessions.propertyId, propertyId);
  return db
    .select()
    .from(sessions)
    .where(and(eq(sessions.projectId, projectId), eq(sessions.status, 'draft'), atProperty))
    .get();
}

export async function insertDraft(tx: Transaction, tools: DraftTools, place: DraftPlace, fix: PassedFix) {
  const { projectId, propertyId } = place;
  const id = tools.newId();
  const propertyCode = propertyId && (await readProperty(tx, projectId, propertyId))?.code;
  await tx
    .insert(sessions)
    .values({ id, projectId, propertyId, propertyCode, status: 'draft', ...startAt(tools, fix) });
  return id;
}

/** Gives the id of the place's one draft, starting it if there is none. */
export function openDraft(tools: DraftTools, place: DraftPlace, fix: PassedFix): Promise<string> {
  return tools.db.write(['sessions'], async (tx) => {
    const draft = await findDraft(tx, place);
    if (!draft) return insertDraft(tx, tools, place, fix);
    // A duplicate can be made anywhere, so it starts when it is opened on site.
    await tx
      .update(sessions)
      .set(startAt(tools, fix))
      .where(and(eq(sessions.id, draft.id), isNotNull(sessions.duplicatedFrom)));
    return draft.id;
  });
}

export function valueColumns(tools: DraftTools, { item, fix }: EntryTarget, text: string) {
  const { code, chapter, description, mode, unit, quantity, amount } = item;
  return {
    ...{ code, chapter, description, mode, unit, quantity, amount },
    ...estimateFor(item, text),
    ...positionOf(fix),
    typedText: text,
    recordedAt: tools.now().toISOString(),
  };
}

/** A note or a photo leaves an existing entry's value, and the fix that allowed it, as they are. */
async function upsertEntry(tx: Transaction, tools: DraftTools, target: EntryTarget, input: EntryInput) {
  const { sessionId, item } = target;
  const { text, note } = input;
  const columns = valueColumns(tools, target, text ?? '');
  const [entry] = await tx
    .insert(entries)
    .values({ id: tools.newId(), sessionId, budgetItemId: item.id, note, ...columns })
    .onConflictDoUpdate({
      target: [entries.sessionId, entries.budgetItemId],
      set: { sessionId, note, ...(text !== undefined && columns) },
    })
    .returning({ id: entries.id });
  if (!entry) throw new Error('The entry was not written');
  return entry.id;
}

/** Announces nothing, since a keystroke must not make other screens read again. `leaveDraft` does. */
export function saveEntry(tools: DraftTools, target: EntryTarget, input: EntryInput): Promise<void> {
  return tools.db.write([], async (tx) => {
    if (await tx.$count(sessions, isDraft(target.sessionId))) await upsertEntry(tx, tools, target, input);
  });
}

export interface NewPhoto {
  /** A temporary file, already reduced. */
  uri: string;
  source: PhotoSource;
  takenAt: string;
}

/** The file is stored before its row is written, so no row ever lacks a file. */
export async function attachPhoto(tools: DraftTools, target: EntryTarget, { uri, ...photo }: NewPhoto) {
  const id = tools.newId();
  const localPath = `${id}.jpg`;
  const byteSize = await tools.files.keep(uri, localPath);
  let outcome: 'attached' | 'tooMany' | 'cancelled' | undefined;
  try {
    outcome = await tools.db.write(['entries'], async (tx) => {
      if (!(await tx.$count(sessions, isDraft(target.sessionId)))) return 'cancelled';
      const entryId = await upsertEntry(tx, tools, target, {});
      if ((await tx.$count(photos, eq(photos.entryId, entryId))) >= LIMITS.photosPerEntry) return 'tooMany';
      await tx
        .insert(photos)
        .values({ id, entryId, localPath, byteSize, ...photo, ...positionOf(target.fix) });
      return 'attached';
    });
    return outcome;
  } finally {
    if (outcome !== 'attached') await tools.files.remove(localPath);
  }
}

/** Clears away what holds nothing: fields that were emptied again, and a draft that was only looked at. */
export function leaveDraft({ db }: DraftTools, sessionId: string): Promise<void> {
  return db.write(['sessions', 'entries'], async (tx) => {
    const ofSession = eq(entries.sessionId, sessionId);
    const noPhoto = notExists(
      tx.select({ id: photos.id }).from(photos).where(eq(photos.entryId, entries.id)),
    );
    const noEntry = notExists(tx.select({ id: entries.id }).from(entries).where(ofSession));
    await tx.delete(entries).where(and(ofSession, eq(entries.typedText, ''), eq(entries.note, ''), noPhoto));
    await tx.delete(sessions).where(and(isDraft(sessionId), eq(sessions.mayBeOnServer, false), noEntry));
  });
}
