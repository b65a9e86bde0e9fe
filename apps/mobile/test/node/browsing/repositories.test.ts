import { describe, expect, test } from 'vitest';
import { openDatabase } from '@/db/database';
import { searchItems } from '@/repositories/browseRepository';
import { mergeSteps, readItemStory } from '@/repositories/historyRepository';
import { readPropertySummary, readSummary } from '@/repositories/summaryRepository';
import { readWorkTotals } from '@/repositories/workTotalsRepository';
import { fetchPreviews } from '@/sync/fetchPreviews';
import { downloadProject, refreshProject } from '@/sync/refreshProject';
import { sendSession } from '@/sync/sendSession';
import { connectInNode } from '../support/nodeSqlite';
import { approve, DOOR, fieldSite, PAINT, reject, send, SLAB, withServer } from '../sync/fieldSite';

withServer();

const line = (chapter, description) => ({
  chapter,
  description,
  mode: 'percent',
  quantity: 1,
  unitPrice: 100,
});

async function sent(site, work, propertyId = null) {
  const sessionId = await site.ready(work, propertyId);
  expect(await sendSession(site.phone, sessionId)).toBeNull();
  return site.stored(sessionId);
}

describe("a capturer's totals", () => {
  test('count each state in money, and leave drafts out', async () => {
    const site = await fieldSite();
    await approve(site.admin, await sent(site, [[SLAB, 4]]));
    await reject(site.admin, await sent(site, [[DOOR, 1]]), 'Not hung');
    await sent(site, [[PAINT, 10]]);
    await site.ready([[SLAB, 1]]);
    await site.draft([[SLAB, 9]]);
    await refreshProject(site.phone, site.project.id);

    expect(await readWorkTotals(site.phone.db, site.project.id)).toEqual({
      unsent: { sessions: 1, amount: 5_000 },
      awaiting: { sessions: 1, amount: 20_000 },
      approved: { sessions: 1, amount: 20_000 },
      rejected: { sessions: 1, amount: 50_000 },
      sent: { sessions: 3, amount: 90_000 },
    });
  });

  test('count no progress twice between sent and Ready sessions', async () => {
    const site = await fieldSite();
    await sent(site, [[PAINT, 40]]);
    for (const percent of [60, 70]) await site.ready([[PAINT, percent]]);

    expect(await readWorkTotals(site.phone.db, site.project.id)).toMatchObject({
      awaiting: { sessions: 1, amount: 80_000 },
      unsent: { sessions: 2, amount: 60_000 },
    });
  });

  test('leave out values captured before their item changed mode, as the item does', async () => {
    const site = await fieldSite();
    await sent(site, [[PAINT, 40]]);
    await site.ready([[PAINT, 60]]);
    const params = { ...site.project.params, itemId: (await site.item(PAINT)).id };
    await site.admin.call('changeItem', { params, body: { mode: 'binary' } });
    await refreshProject(site.phone, site.project.id);

    const { awaiting, unsent } = await readWorkTotals(site.phone.db, site.project.id);
    expect([awaiting.amount, unsent.amount, (await site.item(PAINT)).pendingValue]).toEqual([0, 0, 0]);
  });

  test('await only what approval could still execute, lot by lot', async () => {
    const site = await fieldSite({ seed: { lots: ['1', '2'] } });
    const [one, two] = site.project.properties;
    await sent(
      site,
      [
        [SLAB, 15],
        [PAINT, 60],
      ],
      one.id,
    );
    await sent(
      site,
      [
        [SLAB, 15],
        [PAINT, 70],
      ],
      one.id,
    );
    await sent(site, [[PAINT, 50]], two.id);
    const [, painting] = await site.project.itemsOf(one);
    await approve(site.admin, await send(await site.colleague(), site.project, [[painting, 40]]));
    await refreshProject(site.phone, site.project.id);

    const { awaiting } = await readWorkTotals(site.phone.db, site.project.id);
    expect(awaiting).toEqual({ sessions: 3, amount: 100_000 + 60_000 + 100_000 });
  });
});

test("the lots' chapters and General works add up to the project's, to the cent", async () => {
  const site = await fieldSite({ seed: { lots: ['1', '2'], generalItems: [line('Streets', 'Paving')] } });
  const { db } = site.phone;
  await approve(
    site.admin,
    await sent(
      site,
      [
        [SLAB, 6.666667],
        [PAINT, 33],
      ],
      site.project.properties[0].id,
    ),
  );
  await approve(site.admin, await sent(site, [['Paving', 33]]));
  await refreshProject(site.phone, site.project.id);

  const executed = ({ chapters }) => chapters.reduce((sum, chapter) => sum + chapter.executedAmount, 0);
  const places = [...site.project.properties.map(({ id }) => id), null];
  const parts = await Promise.all(places.map((id) => readPropertySummary(db, site.project.id, id)));
  expect(parts.map(executed)).toEqual([99_333, 0, 33]);
  expect(executed(await readSummary(db, site.project.id))).toBe(await site.executed());
  expect(await readPropertySummary(db, site.project.id, 'removed')).toBeNull();
});

test('items are found by any words and by chapter, with wildcards read as text', async () => {
  const items = [
    line('Obra › Muros', 'Muro de tabicón 100%'),
    line('Obra exterior', 'Muro perimetral'),
    line('Obra', 'Limpieza'),
    line('', 'Permiso'),
  ];
  const site = await fieldSite({ seed: { items } });
  const found = async (search) =>
    (await searchItems(site.phone.db, site.project.id, null, { query: '', limit: 9, ...search })).map(
      ({ description }) => description,
    );

  expect(await found({ query: 'TABICON muro' })).toEqual(['Muro de tabicón 100%']);
  expect(await found({ query: '%' })).toEqual(['Muro de tabicón 100%']);
  expect(await found({ chapter: 'Obra' })).toEqual(['Muro de tabicón 100%', 'Limpieza']);
  expect(await found({ chapter: '' })).toEqual(['Permiso']);
  expect(await found({ limit: 2 })).toEqual(['Muro de tabicón 100%', 'Muro perimetral']);
});

test("an item's history has one step a session, newest first, online and off", async () => {
  const site = await fieldSite();
  const { phone, project } = site;
  const [slab] = project.items;
  await approve(site.admin, await send(await site.colleague(), project, [[slab, 5, { photos: 2 }]]));
  await approve(site.admin, await sent(site, [[SLAB, 3, { photos: 1 }]]));
  await site.draft([[SLAB, 1]]);
  await refreshProject(phone, project.id);
  await fetchPreviews(phone, project.id);

  const { localSteps } = await readItemStory(phone.db, project.id, slab.id);
  const told = (events) =>
    mergeSteps(localSteps, events).map(({ status, value, isOwn, photos }) => [
      status,
      value,
      Boolean(isOwn),
      photos.filter(({ localPath }) => phone.files.disk.has(localPath)).length,
    ]);
  expect(told([])).toEqual([
    ['draft', 1, true, 0],
    ['approved', 3, true, 1],
    ['approved', undefined, false, 2],
  ]);
  expect(told(await phone.client.getItemHistory(project.id, slab.id))).toEqual([
    ['draft', 1, true, 0],
    ['approved', 3, true, 1],
    ['approved', 5, false, 2],
  ]);
});

test('opening a project, its items and a history reads no more rows of a long budget than of a shorter one', async () => {
  async function rowsRead(itemCount) {
    const items = Array.from({ length: itemCount }, (_, index) => line('Works', `Item ${index}`));
    const { phone, project } = await fieldSite({ seed: { items } });
    const connection = connectInNode();
    let rows = 0;
    const query = async (text, params) => {
      const result = await connection.query(text, params);
      rows += result.length;
      return result;
    };
    const db = await openDatabase({ ...connection, query });
    await downloadProject({ ...phone, db }, project.id);
    rows = 0;
    await readSummary(db, project.id);
    await searchItems(db, project.id, null, { query: '', limit: 40 });
    await readItemStory(db, project.id, project.items[0].id);
    return rows;
  }
  expect(await rowsRead(2_000)).toBe(await rowsRead(50));
});
