import { ApiError, type SendReceipt, type SessionRecord } from '@progress/api';
import {
  checkValue,
  clockLooksWrong,
  entryOutcome,
  isOvertakenSend,
  reachesProperty,
} from '@progress/domain';
import { insertRows, insertUnlessTaken } from '../database/bulk';
import { prepared } from '../database/prepared';
import type { EntryRow, SessionClaimRow, SessionRow } from '../database/tables';
import type { Call } from '../http/handler';
import { sumOf } from '../ledger/ledger';
import { writeProject, type ProjectWrite } from '../projects/projectLock';
import type { Services } from '../services';
import { claimSession } from './claims';
import { contentHash } from './contentHash';
import { withCurrentItems } from './entryChecks';
import { loadItems } from './itemTerms';
import { claimPhotos } from './photoClaims';
import { checkPositions } from './positionChecks';

/** Values are held against the whole item, never against what is approved: overlap is the reviewer's to settle. */
async function checkedEntries({ trx }: ProjectWrite, record: SessionRecord) {
  const entries = record.entries.map((entry) => ({ itemId: entry.budgetItemId, ...entry }));
  const items = await loadItems(
    trx,
    entries.map((entry) => entry.itemId),
  );
  const pairs = withCurrentItems(record, entries, items);
  const changesNothing = entries.every((entry) => entry.value === 0);
  const refused = pairs.flatMap(({ entry, item }) => {
    const refusal = changesNothing
      ? { reason: 'no_change' }
      : checkValue({ mode: item.mode, quantity: item.peakQuantity, approvedValue: 0 }, entry.value);
    return refusal ? [{ entryId: entry.id, description: item.description, ...refusal }] : [];
  });
  if (refused.length > 0) throw new ApiError('invalid_value', { entries: refused });
  return pairs.map(({ entry, item }) => ({ entry, item, outcome: entryOutcome(item, entry.value) }));
}

function hasWrongClock({ project, at }: ProjectWrite, record: SessionRecord): boolean {
  const moments = record.entries.flatMap((entry) => [
    ...(entry.recordedAt ? [entry.recordedAt] : []),
    ...entry.photos.filter((photo) => photo.source === 'camera').map((photo) => photo.takenAt),
  ]);
  return clockLooksWrong({
    serverNow: at,
    projectCreatedAt: project.createdAt,
    deviceNow: record.deviceNow === undefined ? undefined : Date.parse(record.deviceNow),
    startedAt: Date.parse(record.startedAt),
    finishedAt: Date.parse(record.finishedAt),
    moments: moments.map((moment) => Date.parse(moment)),
  });
}

async function insertEntries({ trx }: ProjectWrite, entries: EntryRow[]): Promise<void> {
  if (!(await insertUnlessTaken(trx, 'entry', entries))) throw new ApiError('id_in_use');
}

type Identity = Pick<SessionRow, 'id' | 'userId' | 'revision' | 'contentHash'>;

async function storeRevision(write: ProjectWrite, identity: Identity, record: SessionRecord): Promise<void> {
  const { trx, project, at } = write;
  const pairs = await checkedEntries(write, record);
  const { distanceM, underEarlierFence } = await checkPositions(write, identity.id, record);
  const photoCount = await claimPhotos(write, identity.id, record, underEarlierFence);

  if (identity.revision > 1) {
    await trx.deleteFrom('entry').where('sessionId', '=', identity.id).execute();
    await trx.deleteFrom('session').where('id', '=', identity.id).execute();
  }
  await insertEntries(
    write,
    pairs.map(({ entry, item, outcome }, position) => ({
      id: entry.id,
      sessionId: identity.id,
      position,
      itemId: item.id,
      status: 'sent',
      mode: item.mode,
      unit: item.unit,
      value: entry.value,
      note: entry.note,
      recordedAt: entry.recordedAt ? Date.parse(entry.recordedAt) : null,
      lat: entry.lat,
      lng: entry.lng,
      accuracyM: entry.accuracyM ?? 0,
      earlierFence: Number(underEarlierFence.has(entry.id)),
      approvedValue: null,
      approvedVersion: null,
      valueBefore: item.approvedValue,
      progressAfter: outcome.progressAfter,
      executedAmount: 0,
    })),
  );
  await insertRows(trx, 'session', [
    {
      ...identity,
      projectId: project.id,
      propertyId: record.propertyId,
      status: 'sent',
      attempt: record.attempt ?? 0,
      duplicatedFrom: record.duplicatedFrom ?? null,
      startedAt: Date.parse(record.startedAt),
      finishedAt: Date.parse(record.finishedAt),
      sentAt: at,
      startLat: record.startLat,
      startLng: record.startLng,
      startAccuracyM: record.startAccuracyM ?? 0,
      distanceM,
      wrongClock: Number(hasWrongClock(write, record)),
      earlierFence: Number(underEarlierFence.size > 0),
      entryCount: pairs.length,
      photoCount,
      sentAmount: sumOf(pairs, ({ outcome }) => outcome.executedAmount),
      executedAmount: 0,
      lowered: 0,
      reversed: 0,
      version: project.version,
    },
  ]);
}

/** No row unless the id is the caller's already, and a row of nulls where only photos have come so far. */
const storedUnder = prepared((db, { id, projectId, userId }: SessionClaimRow) =>
  db
    .selectFrom('sessionClaim as claim')
    .leftJoin('session', 'session.id', 'claim.id')
    .select(['status', 'revision', 'contentHash', 'attempt'])
    .where((eb) => eb.and({ 'claim.id': id, 'claim.projectId': projectId, 'claim.userId': userId })),
);

/** A repeat overtakes whatever was sent before it, just as an edit does. */
const raiseAttempt = prepared((db, { id, attempt }: Pick<SessionRow, 'id' | 'attempt'>) =>
  db.updateTable('session').set({ attempt }).where('id', '=', id).where('attempt', '<', attempt),
);

export function sendSession(call: Call<'sendSession'>, services: Services): Promise<SendReceipt> {
  const { params, body: record, scope, user } = call;
  if (!reachesProperty(scope.access, record.propertyId)) throw new ApiError('not_found');
  const [id, hash] = [params.sessionId, contentHash(record)];

  return writeProject(services, scope.projectId, async (write) => {
    const claim = { id, projectId: scope.projectId, userId: user.id };
    const [stored] = await storedUnder(write.trx, claim);
    if (!stored) await claimSession(write.trx, claim);
    if (stored?.status && stored.revision) {
      if (stored.contentHash === hash) {
        await raiseAttempt(write.trx, { id, attempt: record.attempt ?? 0 });
        return { status: stored.status, revision: stored.revision };
      }
      if (stored.status !== 'sent') throw new ApiError('session_reviewed');
      if (isOvertakenSend(record.attempt, stored.attempt ?? 0)) throw new ApiError('later_send_stored');
    }
    if (write.project.archived) throw new ApiError('project_archived');

    const revision = (stored?.revision ?? 0) + 1;
    await storeRevision(write, { id, userId: user.id, revision, contentHash: hash }, record);
    return { status: 'sent', revision };
  });
}
