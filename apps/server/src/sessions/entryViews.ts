import type { StoredEntry, StoredPhoto } from '@progress/api';
import { entryOutcome, outdatedReason, REVIEW_FLAGS, type ReviewFlag } from '@progress/domain';
import { inChunks } from '../database/bulk';
import type { Database, SessionRow } from '../database/tables';
import { toIso, toIsoOrNull } from '../database/values';
import { remotePathOf } from '../photos/upload';
import { groupBy } from '../projects/ordering';
import { loadItems, unlessRemoved, type PricedItem } from './itemTerms';

export const raisedFlags = (signs: Partial<Record<ReviewFlag, unknown>>): ReviewFlag[] =>
  REVIEW_FLAGS.filter((flag) => signs[flag]);

function selectEntries(db: Database, sessionIds: string[], itemId: string | undefined) {
  return db
    .selectFrom('entry')
    .selectAll('entry')
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('entry as other')
            .select('other.id')
            .whereRef('other.itemId', '=', 'entry.itemId')
            .where('other.status', '=', 'sent')
            .whereRef('other.sessionId', '<>', 'entry.sessionId'),
        )
        .as('othersWait'),
    )
    .where('entry.sessionId', 'in', sessionIds)
    .$if(itemId !== undefined, (query) => query.where('entry.itemId', '=', itemId ?? ''))
    .orderBy('entry.position')
    .execute();
}

function selectPhotos(db: Database, sessionIds: string[]) {
  return db
    .selectFrom('photo')
    .innerJoin('session', 'session.id', 'photo.sessionId')
    .selectAll('photo')
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('photo as twin')
            .innerJoin('session as earlier', 'earlier.id', 'twin.sessionId')
            .select('twin.id')
            .whereRef('twin.sha256', '=', 'photo.sha256')
            .where('twin.entryId', 'is not', null)
            .whereRef('earlier.id', '<>', 'session.id')
            .whereRef('earlier.sentAt', '<=', 'session.sentAt')
            // The corrected duplicate of a rejected session rightly brings its photos again.
            .where((where) =>
              where.or([
                where('earlier.status', '<>', 'rejected'),
                where('earlier.userId', '<>', where.ref('session.userId')),
                where(
                  where.fn.coalesce('earlier.propertyId', 'earlier.projectId'),
                  '<>',
                  where.fn.coalesce('session.propertyId', 'session.projectId'),
                ),
              ]),
            ),
        )
        .as('reused'),
    )
    .where('photo.sessionId', 'in', sessionIds)
    .orderBy('photo.position')
    .execute();
}

type LoadedEntry = Awaited<ReturnType<typeof selectEntries>>[number];
type LoadedPhoto = Awaited<ReturnType<typeof selectPhotos>>[number];

function toPhoto(row: LoadedPhoto): StoredPhoto {
  const { id, sha256, lat, lng, accuracyM } = row;
  const source = row.source ?? 'camera';
  return {
    id,
    ...{ remotePath: remotePathOf(row), sha256, takenAt: toIso(row.takenAt ?? row.uploadedAt) },
    ...{ source, lat, lng, accuracyM },
    flags: raisedFlags({
      gallery_photo: source === 'gallery',
      reused_photo: row.reused,
      earlier_fence: row.earlierFence,
    }),
  };
}

/** A waiting entry is priced against its item as it stands now; a reviewed one keeps what was decided. */
function figuresOf(row: LoadedEntry, item: PricedItem, propertyId: string | null) {
  const outdated =
    row.status === 'approved' ? null : outdatedReason({ ...row, propertyId }, unlessRemoved(item));
  if (row.status === 'sent' && !outdated) {
    const { valueAfter, ...outcome } = entryOutcome(item, row.value);
    return { ...outcome, valueBefore: item.approvedValue, outdated };
  }
  const { valueBefore, progressAfter, executedAmount, approvedValue } = row;
  const superseded =
    approvedValue !== null && entryOutcome({ ...item, approvedValue: valueBefore }, approvedValue).superseded;
  return { valueBefore, progressAfter, executedAmount, superseded, exceedsQuantity: false, outdated };
}

function toEntry(
  row: LoadedEntry,
  item: PricedItem,
  propertyId: string | null,
  photos: StoredPhoto[],
): StoredEntry {
  const { id, mode, unit, value, approvedValue, note, lat, lng, accuracyM } = row;
  const { code, chapter, description, quantity, amount } = item;
  const figures = figuresOf(row, item, propertyId);
  const waits = row.status === 'sent';
  return {
    id,
    ...{ budgetItemId: row.itemId, code, chapter, description, mode, unit, quantity, amount },
    ...{
      value,
      approvedValue,
      ...figures,
      note,
      recordedAt: toIsoOrNull(row.recordedAt),
      lat,
      lng,
      accuracyM,
    },
    flags: raisedFlags({
      overlap: waits && (row.othersWait || figures.exceedsQuantity),
      earlier_fence: row.earlierFence,
      budget_changed: waits && figures.outdated,
    }),
    photos,
  };
}

/** Each session's entries, with their figures, photos and flags; those of one item alone, if one is given. */
export async function entriesOf(
  db: Database,
  sessions: SessionRow[],
  itemId?: string,
): Promise<Map<string, StoredEntry[]>> {
  const propertyOf = new Map(sessions.map((session) => [session.id, session.propertyId]));
  const sessionIds = [...propertyOf.keys()];
  const rows = await inChunks(sessionIds, (chunk) => selectEntries(db, chunk, itemId));
  const items = await loadItems(
    db,
    rows.map((row) => row.itemId),
  );
  const photos = groupBy(
    await inChunks(sessionIds, (chunk) => selectPhotos(db, chunk)),
    (photo) => photo.entryId,
  );

  const view = (row: LoadedEntry) => {
    const item = items.get(row.itemId);
    if (!item) throw new Error(`The item of entry ${row.id} is missing`);
    return toEntry(row, item, propertyOf.get(row.sessionId) ?? null, photos.get(row.id)?.map(toPhoto) ?? []);
  };
  return new Map([...groupBy(rows, (row) => row.sessionId)].map(([id, entries]) => [id, entries.map(view)]));
}
