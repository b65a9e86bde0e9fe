import { expect, test } from 'vitest';
import { allPages, refusal } from '../support/books';
import { units, sharedOffice } from '../support/budgetFixtures';
import { reverse, send } from '../support/scenario';

const office = sharedOffice();

test('the ledger pages newest first, and narrows to an item', async () => {
  const site = await office.open({ items: Array.from({ length: 130 }, (_, index) => units(2, index + 1)) });
  await site.approved(site.items.map((item) => [item, 1]));
  await site.approved([[site.items[0], 0.5]]);
  const rows = await allPages(office.admin, 'listLedger', site.params);
  expect(rows.slice(1).map((row) => row.itemId)).toEqual(site.items.map((item) => item.id).reverse());
  const ofItem = await allPages(office.admin, 'listLedger', site.params, { itemId: site.items[0].id });
  expect(ofItem.map((row) => row.value)).toEqual([0.5, 1]);
  expect(await refusal(site.call('listLedger', { query: { cursor: 'x' } }))).toEqual({
    code: 'invalid_request',
  });
});

test('a review note reaches only reviewers and the capturer whom it is about', async () => {
  const site = await office.open();
  const [painter, viewer] = [await site.member('Pia', 'capturer'), await site.member('Vera', 'viewer')];
  const paint = site.items[1];
  const first = await site.approved([[paint, 40]], { note: 'Checked' });
  const second = await site.approved([[paint, 60]], { by: painter });
  await reverse(office.admin, first, 'Wrong wall');

  const seenBy = async (user) =>
    (await site.call('listLedger', {}, user)).items.map((row) => [row.kind, row.sessionId, row.note]);
  expect(await seenBy(viewer)).toEqual([
    ['reallocation', second.id, null],
    ['reversal', null, null],
    ['approval', second.id, null],
    ['approval', null, null],
  ]);
  expect(await seenBy(painter)).toEqual(await seenBy(viewer));
  expect(await seenBy(site.capturer)).toEqual([
    ['reallocation', second.id, null],
    ['reversal', first.id, 'Wrong wall'],
    ['approval', second.id, null],
    ['approval', first.id, 'Checked'],
  ]);
  expect((await seenBy(office.admin))[0]).toEqual(['reallocation', second.id, 'Wrong wall']);
});

test('the timeline holds only photos that stand approved, newest first, with no position', async () => {
  office.server.setClock('2026-01-10T12:00:00Z');
  const site = await office.open();
  const [slab, paint] = site.items;
  const viewer = await site.member('Vera', 'viewer');
  await site.approved([[slab, 5, { photos: 1, note: 'Poured' }]]);
  office.server.setClock('2026-02-10T12:00:00Z');
  await reverse(office.admin, await site.approved([[slab, 1, { photos: 1 }]]));
  await send(site.capturer, site, [[slab, 1, { photos: 1 }]]);
  await site.approved([[paint, 30, { photos: 1 }]]);

  const timeline = (query = {}) => allPages(viewer, 'listTimeline', site.params, query);
  const photos = await timeline();
  expect(photos).toMatchObject([
    { description: 'Interior painting', progressAfter: 0.3 },
    { description: 'Concrete slab', progressAfter: 0.25, note: 'Poured' },
  ]);
  expect(Object.keys(photos[0]).filter((key) => /lat|lng|accuracy|user/i.test(key))).toEqual([]);
  expect(await timeline({ to: '2026-01-31' })).toEqual([photos[1]]);
  expect(await timeline({ userId: viewer.id })).toEqual([]);
});

test('the timeline pages through one session without a gap or a repeat', async () => {
  const site = await office.open({ items: Array.from({ length: 7 }, () => units(2, 1)) });
  const session = await site.approved(site.items.map((item) => [item, 1, { photos: 10 }]));
  const photos = await allPages(office.admin, 'listTimeline', site.params);
  expect(photos.map((photo) => photo.id).sort()).toEqual([...session.files.keys()].sort());
});
