import { remainingValue } from '@progress/domain';
import assert from 'node:assert/strict';
import { acceptsCapture, listItems, readProject } from '@/repositories/budgetRepository';
import { openDraft, saveEntry } from '@/repositories/draftRepository';
import { finishDrafts, finishObstacle, reviewDraft } from '@/repositories/finishRepository';
import { abandonPhoto, attachPhoto, keepPhoto } from '@/repositories/newPhotoRepository';
import { copyRejectedSession, DraftConflictError, reopenSession } from '@/repositories/redraftRepository';
import { findCorrectionId, listSessions, readWholeSession } from '@/repositories/sessionRepository';
import { removeEntry, removePhoto, removeSession } from '@/repositories/unsentRepository';
import { jpeg, northOfSite } from '../../../server/test/support/scenario';
import { sha256 } from './witness';

const fix = { ...northOfSite(20), distanceM: 20 };
const PICTURE = await jpeg({ width: 8, height: 8 });

/** The same picture with a comment of its own, so that each photo has its own hash. */
function shoot(chance) {
  const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0, 38]), Buffer.from(chance.uuid())]);
  return Buffer.concat([PICTURE.subarray(0, 2), comment, PICTURE.subarray(2)]);
}

export const unsentIds = (phone, ...statuses) =>
  [...phone.witness.unsent.values()].filter(({ status }) => statuses.includes(status)).map(({ id }) => id);

function nextValue(chance, item) {
  if (item.mode === 'binary') return 1;
  if (item.mode === 'percent') return Math.min(item.approvedValue + chance.between(1, 45), 100);
  return Math.min(chance.between(1, 900) / 100, remainingValue(item));
}

async function recordWork({ chance }, phone, tools, { id: sessionId, projectId, propertyId }) {
  const items = await listItems(tools.db, projectId, propertyId);
  const open = items.filter((item) => remainingValue(item) > 0);
  for (let count = open.length && chance.between(1, 2); count > 0; count--) {
    const target = { sessionId, item: chance.oneOf(open), fix };
    const [value, note] = [nextValue(chance, target.item), `Note ${chance.between(1, 1e6)}`];
    await saveEntry(tools, target, { text: String(value), note });
    const shots = Array.from({ length: chance.oneOf([0, 0, 1, 1, 2]) }, () => shoot(chance));
    const attached = [];
    for (const shot of shots) {
      phone.disk.set('shot', shot);
      const takenAt = tools.now().toISOString();
      const photo = await keepPhoto(tools, { id: tools.newId(), uri: 'shot', source: 'camera', takenAt });
      if ((await attachPhoto(tools, target, photo)) === 'attached') attached.push(sha256(shot));
      else await abandonPhoto(tools, photo);
    }
    phone.witness.learn();
    const kept = phone.witness.unsent.get(sessionId).work[target.item.id];
    assert.deepEqual([kept.value, kept.note], [value, note], 'What was typed was not kept');
    for (const hash of attached) assert.ok(kept.photos.includes(hash), 'A photo was not kept');
  }
}

function discard(phone, tools, sessionId) {
  phone.witness.discarded.add(sessionId);
  return removeSession(tools, sessionId);
}

/** As on the review screen: drops what is flagged, then finishes, or gives up a draft that changes nothing. */
export async function finish(phone, tools, sessionId) {
  if (await finishDrafts(tools, [sessionId])) return;
  for (const { entry } of (await reviewDraft(tools.db, sessionId)).flagged)
    await removeEntry(tools, entry.id);
  if (finishObstacle(await reviewDraft(tools.db, sessionId))) await discard(phone, tools, sessionId);
  else assert.ok(await finishDrafts(tools, [sessionId]));
}

/** The way out of a session that the budget has left behind. */
export async function dropOutdated(phone, tools, sessionId) {
  const { entries } = await readWholeSession(tools.db, sessionId);
  if (entries.every((entry) => entry.outdated || entry.value === 0)) return discard(phone, tools, sessionId);
  for (const entry of entries) if (entry.outdated) await removeEntry(tools, entry.id);
}

const unlessConflict = (change) =>
  change.catch((error) => (error instanceof DraftConflictError ? null : Promise.reject(error)));

function evidenceOn({ witness }) {
  witness.learn();
  const entries = [...witness.unsent.values()].flatMap(({ work }) => Object.entries<any>(work));
  return entries.map(([itemId, { note, photos }]) => [itemId, note, ...photos].join()).sort();
}

/** What a user does to unsent work. Each takes the world, the phone and the running app's tools. */
export const EDITS = {
  async capture(world, phone, tools) {
    const { id: projectId, places } = world.office.project;
    const project = await readProject(tools.db, projectId);
    if (!project || !acceptsCapture(project)) return;
    const place = { projectId, propertyId: world.chance.oneOf(places) };
    const id = await openDraft(tools, place, fix);
    await recordWork(world, phone, tools, { id, ...place });
    if (world.chance.happens(0.8)) await finish(phone, tools, id);
  },

  async correct(world, phone, tools) {
    const sessionId = world.chance.oneOf(unsentIds(phone, 'ready'));
    const before = evidenceOn(phone);
    const draftId = sessionId && (await unlessConflict(reopenSession(tools, sessionId)));
    assert.deepEqual(evidenceOn(phone), before, 'Returning to the draft changed the work');
    if (!draftId) return;
    phone.reopened?.add(sessionId);
    await recordWork(world, phone, tools, await readWholeSession(tools.db, draftId));
    if (world.chance.happens(0.8)) await finish(phone, tools, draftId);
  },

  async trim({ chance }, phone, tools) {
    const sessionId = chance.oneOf(unsentIds(phone, 'ready', 'draft'));
    if (!sessionId) return;
    const entry = chance.oneOf((await readWholeSession(tools.db, sessionId)).entries);
    if (!entry || chance.happens(0.4)) await discard(phone, tools, sessionId);
    else if (entry.photos.length > 0) await removePhoto(tools, entry.photos[0].id);
    else await removeEntry(tools, entry.id);
  },

  async duplicate({ office, chance }, phone, tools) {
    const sessions = await listSessions(tools.db, office.project.id);
    const rejected = chance.oneOf(sessions.filter(({ status }) => status === 'rejected'));
    if (!rejected || (await findCorrectionId(tools.db, rejected.id))) return;
    const draftId = await unlessConflict(copyRejectedSession(tools, rejected.id));
    if (draftId) await finish(phone, tools, draftId);
  },
};
