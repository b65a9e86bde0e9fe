import { describe, expect, test } from 'vitest';
import { finishDrafts, reviewDraft } from '@/repositories/finishRepository';
import { copyToLots, planLotCopies } from '@/repositories/lotCopyRepository';
import { copyRejectedSession, DraftConflictError, reopenSession } from '@/repositories/redraftRepository';
import { listUnsentSessions } from '@/repositories/sessionRepository';
import { removeSession } from '@/repositories/unsentRepository';
import { downloadProject, refreshProject } from '@/sync/refreshProject';
import { sendSession } from '@/sync/sendSession';
import { THREE_ITEMS } from '../../../../server/test/support/scenario';
import {
  approve,
  DOOR,
  fieldSite,
  isRecord,
  PAINT,
  phoneOf,
  reject,
  send,
  SLAB,
  withServer,
} from '../sync/fieldSite';
import { northOfSite } from './standInPosition';

withServer();
const idsIn = (session) => [
  session.id,
  ...session.entries.flatMap((entry) => [entry, ...entry.photos]).map(({ id }) => id),
];

async function rejected({ phone, ready, admin, stored, project }, work) {
  const sessionId = await ready(work);
  await sendSession(phone, sessionId);
  await reject(admin, await stored(sessionId), 'Measure again');
  await refreshProject(phone, project.id);
  return sessionId;
}

describe('duplicating a rejected session', () => {
  test('gives new ids, keeps values, notes and photos, happens once, and sends', async () => {
    const site = await fieldSite();
    const { phone, stored } = site;
    const original = await rejected(site, [[SLAB, 2.5, { photos: 2, note: 'East wing' }]]);
    const copy = await copyRejectedSession(phone, original);
    expect(await copyRejectedSession(phone, original)).toBe(copy);
    expect(await phone.session(copy)).toMatchObject({ status: 'draft', sentAmount: 12_500 });
    expect(new Set([...idsIn(await phone.session(original)), ...idsIn(await phone.session(copy))]).size).toBe(
      8,
    );

    await finishDrafts(phone, [copy]);
    expect(await sendSession(phone, copy)).toBeNull();
    expect(await stored(copy)).toMatchObject({ photoCount: 2, entries: [{ value: 2.5, note: 'East wing' }] });
  });

  test('is not done again on a new phone, which learns of the correction from the server', async () => {
    const site = await fieldSite();
    const original = await rejected(site, [[SLAB, 2]]);
    const correction = await copyRejectedSession(site.phone, original);
    await finishDrafts(site.phone, [correction]);
    await sendSession(site.phone, correction);

    const newPhone = await phoneOf(site.user);
    await downloadProject(newPhone, site.project.id);
    expect(await copyRejectedSession(newPhone, original)).toBe(correction);
    expect(await listUnsentSessions(newPhone.db)).toEqual([]);
  });

  test('is not joined with another correction, whose origin the draft would forget', async () => {
    const site = await fieldSite();
    const [slab, door] = [await rejected(site, [[SLAB, 2]]), await rejected(site, [[DOOR, 1]])];
    await copyRejectedSession(site.phone, slab);
    await expect(copyRejectedSession(site.phone, door)).rejects.toBeInstanceOf(DraftConflictError);
  });

  test('checks the values again, and discarding the copy spares the original’s photos', async () => {
    const site = await fieldSite();
    const { phone, admin, project, colleague } = site;
    const original = await rejected(site, [[SLAB, 10, { photos: 1 }]]);
    await approve(admin, await send(await colleague(), project, [[project.items[0], 15]]));
    await refreshProject(phone, project.id);

    const copy = await copyRejectedSession(phone, original);
    expect((await reviewDraft(phone.db, copy)).flagged).toMatchObject([{ problem: { limit: 5 } }]);
    await removeSession(phone, copy);
    expect(phone.files.disk.size).toBe(1);
  });
});

describe('returning a Ready session to Draft', () => {
  test('joins the open draft when they share no item', async () => {
    const { phone, ready, draft } = await fieldSite();
    const first = await ready([[SLAB, 2]]);
    const open = await draft([[DOOR, 1, { photos: 1 }]]);
    expect(await reopenSession(phone, first)).toBe(first);
    expect(await phone.session(first)).toMatchObject({ status: 'draft', entryCount: 2, photoCount: 1 });
    expect(await phone.session(open)).toBeNull();
  });

  test('changes nothing when both hold the same item', async () => {
    const { phone, ready, draft } = await fieldSite();
    const ids = [await ready([[SLAB, 2]]), await draft([[SLAB, 3]])];
    const before = await Promise.all(ids.map(phone.session));
    await expect(reopenSession(phone, ids[0])).rejects.toBeInstanceOf(DraftConflictError);
    expect(await Promise.all(ids.map(phone.session))).toEqual(before);
  });

  test('keeps the id that the server may hold, so nothing is counted twice', async () => {
    const { phone, ready, storedSessions } = await fieldSite();
    const lost = await ready([[SLAB, 2, { photos: 1 }]]);
    phone.link.fault = (request) => (isRecord(request) ? 'drop-reply' : undefined);
    await sendSession(phone, lost);
    phone.link.fault = undefined;
    await reopenSession(phone, lost);

    const later = await ready([[PAINT, 30, { photos: 1 }]]);
    expect(later).toBe(lost);
    await sendSession(phone, later);
    expect(await storedSessions()).toMatchObject([{ id: lost, entryCount: 2, photoCount: 2 }]);
  });
});

describe('applying a draft to other lots', () => {
  const fix = { ...northOfSite(90), accuracyM: 10, distanceM: 90 };

  test('finds items by name on lots with no model, and spares a lot’s own draft', async () => {
    const { phone, draft, admin, project } = await fieldSite({ seed: { lots: ['A-1', 'A-2'] } });
    const {
      params,
      properties: [source, drafted],
    } = project;
    const [custom] = await admin.call('addProperties', { params, body: [{ code: 'B-1' }] });
    const own = [
      { ...THREE_ITEMS[0], unit: 'm2' },
      { ...THREE_ITEMS[1], unitPrice: 1_000 },
    ];
    await admin.call('addItems', { params, body: own.map((item) => ({ ...item, propertyId: custom.id })) });
    await refreshProject(phone, project.id);
    const kept = await draft([[SLAB, 1]], drafted.id);
    const sessionId = await draft(
      [
        [SLAB, 5],
        [PAINT, 30, { photos: 1, note: 'Blue' }],
        [DOOR, 1],
      ],
      source.id,
    );

    const lotIds = [drafted.id, custom.id];
    expect(await planLotCopies(phone.db, sessionId, lotIds)).toMatchObject([
      { hasDraft: true, modelName: expect.any(String), values: [] },
      { values: [{ executedAmount: 300 }], skipped: [{ reason: 'missing' }, { reason: 'missing' }] },
    ]);
    const copies = await copyToLots(phone, sessionId, lotIds, fix);
    expect(await Promise.all(copies.map(phone.session))).toMatchObject([
      { propertyCode: 'B-1', entries: [{ value: 30, note: '', photos: [], ...northOfSite(90) }] },
    ]);
    expect((await phone.session(kept)).entries).toMatchObject([{ value: 1 }]);
    expect(await copyToLots(phone, sessionId, lotIds, fix)).toEqual([]);
  });
});
