import { routes } from '@progress/api';
import { expect, test } from 'vitest';
import { listPreviews } from '@/repositories/approvedPhotoRepository';
import { listChapterTotals, listItems, listProperties, readProject } from '@/repositories/budgetRepository';
import { listLocalProjects } from '@/repositories/projectRepository';
import { copyRejectedSession } from '@/repositories/redraftRepository';
import { finishDrafts } from '@/repositories/finishRepository';
import { listSessions } from '@/repositories/sessionRepository';
import { measureStorage } from '@/repositories/storageRepository';
import { fetchPreviews } from '@/sync/fetchPreviews';
import { downloadProject, refreshProject } from '@/sync/refreshProject';
import { sendSession } from '@/sync/sendSession';
import { fetchSessionPhotos, freeSentPhotos, removeDownload } from '@/sync/storage';
import { approve, fieldSite, PAINT, phoneOf, reject, reverse, send, SLAB, withServer } from './fieldSite';

withServer();
const FENCE = { chapter: 'Site', description: 'Fence', mode: 'percent', quantity: 1, unitPrice: 30_000 };
const HOUSING = { seed: { lots: ['A-10', 'A-2', 'A-1'], generalItems: [FENCE] } };

async function budgetOn({ db }, projectId) {
  const properties = await listProperties(db, projectId);
  const items = await Promise.all(
    [null, ...properties.map(({ id }) => id)].map((id) => listItems(db, projectId, id)),
  );
  return { properties, items, chapters: await listChapterTotals(db, projectId) };
}

test('a download holds lots in natural order, each with its model’s items, and totals by chapter', async () => {
  const { phone, project } = await fieldSite(HOUSING);
  const { properties, items, chapters } = await budgetOn(phone, project.id);
  expect(properties.map(({ code }) => code)).toEqual(['A-1', 'A-2', 'A-10']);
  expect(items[0]).toMatchObject([{ description: 'Fence' }]);
  expect(items[1].map(({ id }) => id)).toEqual((await project.itemsOf(properties[0])).map(({ id }) => id));
  expect(Object.fromEntries(chapters.map((row) => [row.chapter, [row.itemCount, row.totalBudget]]))).toEqual({
    Structure: [3, 300_000],
    Finishes: [6, 750_000],
    Site: [1, 30_000],
  });
});

test('after each kind of change, a refreshed copy equals a new download and the server’s totals', async () => {
  const { admin, phone, project, user, colleague } = await fieldSite(HOUSING);
  const { params, properties } = project;
  const [slab, paint, door] = await project.itemsOf(properties[0]);
  const line = ({ lineId, modelId }) => ({ ...params, modelId, lineId });
  const other = await colleague();
  let sent;
  const changes = [
    async () =>
      (sent = await send(other, project, [
        [slab, 6.666667],
        [paint, 33],
      ])),
    () => approve(admin, sent),
    () => admin.call('changeModelLine', { params: line(slab), body: { unitPrice: 7_777.77 } }),
    () => send(other, project, [[door, 1]]),
    () => admin.call('removeModelLine', { params: line(door) }),
    () => admin.call('addItems', { params, body: [{ ...FENCE, propertyId: properties[1].id }] }),
    () => admin.call('removeProperty', { params: { ...params, propertyId: properties[1].id } }),
    () => admin.call('assignModel', { params, body: { modelId: null, propertyIds: [properties[2].id] } }),
    () => reverse(admin, sent),
  ];
  const fresh = await phoneOf(user);
  for (const change of changes) {
    await change();
    await refreshProject(phone, project.id);
    await removeDownload(fresh, project.id);
    await downloadProject(fresh, project.id);

    const budget = await budgetOn(phone, project.id);
    expect(budget).toEqual(await budgetOn(fresh, project.id));
    const figures = (rows) =>
      rows.map((row) => [row.chapter, row.itemCount, row.totalBudget, row.executedAmount]).sort();
    expect(figures(budget.chapters)).toEqual(figures(await admin.call('listChapters', { params })));
  }
});

test('a refresh is 304 when nothing changed, and under 5 KB after one approval among 60,000 items', async () => {
  const items = Array.from({ length: 120 }, (_, index) => ({ ...FENCE, description: `Item ${index}` }));
  const lots = Array.from({ length: 500 }, (_, index) => `L-${index}`);
  const { admin, phone, project, ready, stored, item } = await fieldSite({ seed: { items, lots } });
  const lot = project.properties[7].id;
  const id = await ready([['Item 3', 50, { photos: 1 }]], lot);
  await sendSession(phone, id);
  await refreshProject(phone, project.id);
  phone.link.requests.length = 0;

  await refreshProject(phone, project.id);
  await approve(admin, await stored(id));
  await refreshProject(phone, project.id);

  expect(phone.link.requests.map(({ status }) => status)).toEqual([304, 200, 200]);
  expect(phone.link.requests.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(5_000);
  expect(await item('Item 3', lot)).toMatchObject({
    approvedValue: 50,
    executedAmount: 15_000,
    pendingValue: 0,
  });
});

test.each(['cut short', 'cancelled', 'out of space'])(
  'F16 a download that is %s leaves the earlier copy and drafts',
  async (mishap) => {
    const { admin, phone, project, user, draft } = await fieldSite(HOUSING);
    const id = await draft([[SLAB, 5, { photos: 1 }]], project.properties[0].id);
    const everything = async () => [
      await readProject(phone.db, project.id),
      await budgetOn(phone, project.id),
      await phone.session(id),
    ];
    const before = await everything();
    const body = Array.from({ length: 3_000 }, () => FENCE);
    await admin.call('addItems', { params: project.params, body });
    await project.join(user, 'capturer', { canReview: true });

    const controller = new AbortController();
    if (mishap === 'cut short') phone.link.fault = () => 'cut-reply';
    if (mishap === 'out of space') await phone.db.values('pragma max_page_count = 1');
    const onProgress = ({ step }) => mishap === 'cancelled' && step === 'storing' && controller.abort();
    await expect(
      downloadProject(phone, project.id, { signal: controller.signal, onProgress }),
    ).rejects.toThrow();

    expect(await everything()).toEqual(before);
    expect(await phone.files.list()).toHaveLength(1);
  },
);

test('F18 drafts in two houses outlive removing the download, and never cross', async () => {
  const { phone, project, draft } = await fieldSite(HOUSING);
  const [first, second] = project.properties;
  const ids = [await draft([[SLAB, 5, { photos: 1 }]], first.id), await draft([[SLAB, 9]], second.id)];
  const before = await Promise.all(ids.map(phone.session));

  await removeDownload(phone, project.id);
  await refreshProject(phone, project.id);
  expect(await listLocalProjects(phone.db)).toMatchObject([{ availability: 'removed' }]);
  expect(await listProperties(phone.db, project.id)).toEqual([]);
  await downloadProject(phone, project.id);

  expect(await Promise.all(ids.map(phone.session))).toEqual(before);
  expect([await draft([], first.id), await draft([], second.id)]).toEqual(ids);
  expect(await phone.files.list()).toHaveLength(1);
});

test('a download removed during a refresh stays removed', async () => {
  const { admin, phone, project } = await fieldSite();
  await admin.call('addItems', { params: project.params, body: [FENCE] });
  phone.link.fault = () => removeDownload(phone, project.id);
  await refreshProject(phone, project.id);
  expect([await listLocalProjects(phone.db), await listItems(phone.db, project.id, null)]).toEqual([[], []]);
});

test('narrowed access takes the other lots and their photos off the phone, and ended access takes the rest', async () => {
  const { admin, phone, project, user, colleague } = await fieldSite(HOUSING);
  const other = await colleague();
  for (const lot of project.properties) {
    await approve(admin, await send(other, project, [[(await project.itemsOf(lot))[0], 1, { photos: 1 }]]));
  }
  await refreshProject(phone, project.id);
  await fetchPreviews(phone, project.id);
  expect(await phone.files.list()).toHaveLength(3);

  await project.join(user, 'viewer', { propertyIds: [project.properties[0].id] });
  await refreshProject(phone, project.id);
  expect(await listProperties(phone.db, project.id)).toMatchObject([{ code: 'A-10' }]);
  expect(await phone.files.list()).toHaveLength(1);

  await admin.call('removeMember', { params: { ...project.params, userId: user.id } });
  await refreshProject(phone, project.id);
  expect(await listLocalProjects(phone.db)).toMatchObject([{ availability: 'accessEnded' }]);
  expect([await phone.files.list(), await listProperties(phone.db, project.id)]).toEqual([[], []]);
});

test("a project is accepted in a time zone that the phone's own tables lack", async () => {
  const [project] = await (await fieldSite()).phone.client.listProjects();
  expect(routes.listProjects.reply.safeParse([{ ...project, timeZone: 'America/Newer_Zone' }]).success).toBe(
    true,
  );
});

test('the latest approved photos are part of a download: it ends with them or with nothing', async () => {
  const { admin, project, user, colleague } = await fieldSite();
  await approve(admin, await send(await colleague(), project, [[project.items[0], 1, { photos: 6 }]]));
  const phone = await phoneOf(user);
  const held = async () => [(await listLocalProjects(phone.db)).length, (await phone.files.list()).length];

  let photosLeft = 5;
  phone.link.fault = ({ url }) =>
    url.includes('/photos/') && photosLeft-- <= 0 ? 'drop-request' : undefined;
  await expect(downloadProject(phone, project.id)).rejects.toThrow();
  expect(await held()).toEqual([0, 0]);

  phone.link.fault = undefined;
  const controller = new AbortController();
  const write = (...file) => phone.files.write(...file).then(() => controller.abort());
  const cancelledWhileStoring = { ...phone, files: { ...phone.files, write } };
  await expect(downloadProject(cancelledWhileStoring, project.id, controller)).rejects.toThrow();
  expect(await held()).toEqual([0, 0]);

  await downloadProject(phone, project.id);
  expect(await held()).toEqual([1, 6]);
  expect((await listPreviews(phone.db, project.id)).filter(({ localPath }) => !localPath)).toEqual([]);
});

test('past the cap the oldest previews make way, and a reversal removes its own', async () => {
  const { admin, phone, project, colleague } = await fieldSite();
  const other = await colleague();
  const kept = async () => (await listPreviews(phone.db, project.id)).filter(({ localPath }) => localPath);
  let newest;
  for (let visit = 0; visit < 2; visit++) {
    newest = await send(other, project, [[project.items[0], 1, { photos: 4 }]]);
    await approve(admin, newest);
    await refreshProject(phone, project.id);
    await fetchPreviews(phone, project.id, { capBytes: 1 });
    expect((await kept()).map(({ sessionId }) => sessionId)).toEqual(Array(4).fill(newest.id));
    expect(await phone.files.list()).toHaveLength(4);
  }
  await reverse(admin, newest);
  await refreshProject(phone, project.id);
  expect(await phone.files.list()).toEqual([]);
});

test('a new phone gets past sessions back, and can correct a rejected one with its photos', async () => {
  const { admin, phone, project, user, ready, stored } = await fieldSite();
  const [lowered, rejected] = [
    await ready([[SLAB, 5]]),
    await ready([[PAINT, 40, { photos: 2, note: 'Hall' }]]),
  ];
  for (const id of [lowered, rejected]) await sendSession(phone, id);
  const first = await stored(lowered);
  await approve(admin, first, { values: { [first.entries[0].id]: 3 }, note: 'Measured 3' });
  await reject(admin, await stored(rejected), 'Blurred');

  const next = await phoneOf(user);
  await downloadProject(next, project.id);
  expect(await listSessions(next.db, project.id)).toMatchObject([
    { status: 'rejected', reviewNote: 'Blurred', photoCount: 2, sentAmount: 80_000 },
    {
      status: 'approved',
      lowered: true,
      reviewNote: 'Measured 3',
      sentAmount: 25_000,
      executedAmount: 15_000,
    },
  ]);

  await fetchSessionPhotos(next, rejected);
  const copy = await copyRejectedSession(next, rejected);
  await finishDrafts(next, [copy]);
  expect(await sendSession(next, copy)).toBeNull();
  expect(await stored(copy)).toMatchObject({ photoCount: 2, entries: [{ value: 40, note: 'Hall' }] });
});

test('freeing space deletes only photos that the server has and no unsent work shares', async () => {
  const { admin, phone, project, ready, stored } = await fieldSite();
  const photo = { photos: 1, photoBytes: 10_000 };
  const [sent, rejected] = [
    await ready([[SLAB, 1, photo]]),
    await ready([[SLAB, 2, photo]]),
    await ready([[SLAB, 3, photo]]),
  ];
  for (const id of [sent, rejected]) await sendSession(phone, id);
  await reject(admin, await stored(rejected), 'Again');
  await refreshProject(phone, project.id);
  await copyRejectedSession(phone, rejected);
  const before = await measureStorage(phone.db, project.id);

  await freeSentPhotos(phone);

  expect(before.freeableBytes).toBe(10_000);
  expect(await measureStorage(phone.db, project.id)).toEqual({
    bytes: before.bytes - 10_000,
    freeableBytes: 0,
  });
  expect(await phone.files.list()).toHaveLength(2);
});
