import { readTypedValue, type ItemStanding } from '@progress/domain';
import { and, eq, getTableColumns, isNotNull, isNull, notExists, sql } from 'drizzle-orm';
import type { Database, Reader, Transaction } from '@/db/database';
import { entries, heldPhotos, photos, sessions, type LocalEntry } from '@/db/schema';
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

/** Gives the id of the place's one draft, starting it if there is none. `leaveDraft` announces it. */
export function openDraft(tools: DraftTools, place: DraftPlace, fix: PassedFix): Promise<string> {
  return tools.db.write([], async (tx) => {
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

/**
 * Writes nothing unless the session is still a draft. A note or a photo leaves an existing entry's value,
 * and the fix that allowed it, as they are.
 */
export function upsertEntry(
  tx: Transaction,
  tools: DraftTools,
  target: EntryTarget,
  { text, note }: EntryInput,
) {
  const { sessionId, item } = target;
  const columns = valueColumns(tools, target, text ?? '');
  const entry: LocalEntry = {
    ...{ id: tools.newId(), sessionId, budgetItemId: item.id, note: note ?? '' },
    ...{ approvedValue: null, superseded: false, ...columns },
  };
  const cells = Object.entries(getTableColumns(entries)).map(([key, column]) =>
    sql.param(entry[key as keyof LocalEntry], column),
  );
  return tx
    .insert(entries)
    .select(sql`select ${sql.join(cells, sql`, `)} from ${sessions} where ${isDraft(sessionId)}`)
    .onConflictDoUpdate({
      target: [entries.sessionId, entries.budgetItemId],
      set: { sessionId, note, ...(text !== undefined && columns) },
    });
}

/** Announces nothing, since a keystroke must not make other screens read again. `leaveDraft` does. */
export const saveEntry = (tools: DraftTools, target: EntryTarget, input: EntryInput): Promise<void> =>
  tools.db.writeOne((tx) => upsertEntry(tx, tools, target, input));

/** Clears away what holds nothing: fields that were emptied again, and a draft that was only looked at. */
export function leaveDraft({ db }: DraftTools, sessionId: string): Promise<void> {
  return db.write(['sessions', 'entries'], async (tx) => {
    const ofSession = eq(entries.sessionId, sessionId);
    const noPhoto = notExists(
      tx.select({ id: photos.id }).from(photos).where(eq(photos.entryId, entries.id)),
    );
    const noEntry = notExists(tx.select({ id: entries.id }).from(entries).where(ofSession));
    const noneHeld = notExists(tx.select().from(heldPhotos).where(eq(heldPhotos.sessionId, sessionId)));
    await tx.delete(entries).where(and(ofSession, eq(entries.typedText, ''), eq(entries.note, ''), noPhoto));
    await tx
      .delete(sessions)
      .where(and(isDraft(sessionId), eq(sessions.mayBeOnServer, false), noEntry, noneHeld));
  });
}
