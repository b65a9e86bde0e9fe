import { expect, test } from 'vitest';
import { allPages, refusal, total } from '../support/books';
import { units, sharedOffice } from '../support/budgetFixtures';

const office = sharedOffice();
const named = (description, fields = {}) => units(1, 100, { description, ...fields });

test('pages follow budget order, lot by lot in natural order, with General works apart', async () => {
  const site = await office.open({
    lots: ['A-10', 'A-2'],
    items: [named('Slab'), named('Roof')],
    generalItems: [named('Street')],
  });
  const list = async (query) =>
    (await allPages(office.admin, 'listItems', site.params, query)).map((item) => [
      item.description,
      item.propertyCode,
    ]);
  expect(await list({ limit: 1 })).toEqual([
    ['Slab', 'A-2'],
    ['Slab', 'A-10'],
    ['Roof', 'A-2'],
    ['Roof', 'A-10'],
    ['Street', null],
  ]);
  expect(await list({ propertyId: 'general' })).toEqual([['Street', null]]);
});

test('paging goes on after its last item is removed, and refuses a made-up cursor', async () => {
  const site = await office.open();
  const { next } = await site.call('listItems', { query: { limit: 1 } });
  await site.call('removeItem', { params: { itemId: site.items[0].id } });
  expect((await site.call('listItems', { query: { cursor: next } })).items).toEqual(site.items.slice(1));
  expect(await refusal(site.call('listItems', { query: { cursor: 'x' } }))).toEqual({
    code: 'invalid_request',
  });
});

test('search finds every word in any order, with no accents or case, and takes signs as text', async () => {
  const site = await office.open({
    items: [
      named('Excavación a máquina', { code: 'E-01' }),
      named('Slope 2%!'),
      named('Slope 25'),
      named('a_b'),
    ],
  });
  const found = async (search) =>
    (await site.call('listItems', { query: { search } })).items.map((item) => item.description);
  expect(await found('MAQUINA excavacion')).toEqual(['Excavación a máquina']);
  expect(await found('e-01')).toEqual(['Excavación a máquina']);
  expect(await found('2%')).toEqual(['Slope 2%!']);
  expect(await found('!')).toEqual(['Slope 2%!']);
  expect(await found('_')).toEqual(['a_b']);
});

test('a chapter holds those under it, and not those that merely begin alike', async () => {
  const chapters = ['Roof 🏠', 'Roof 🏠 › Tiles', 'Roof 🏠s', 'roof 🏠 › Tiles', ''];
  const site = await office.open({ items: chapters.map((chapter) => named('Work', { chapter })) });
  const within = async (chapter) =>
    (await site.call('listItems', { query: { chapter } })).items.map((item) => item.chapter);
  expect(await within('Roof 🏠')).toEqual(chapters.slice(0, 2));
  expect(await within('')).toEqual(['']);
});

test('chapter totals cover the project, one lot or General works, and follow each change', async () => {
  const site = await office.open({
    lots: ['A-1', 'A-2'],
    generalItems: [named('Street', { chapter: 'Structure' })],
  });
  const totals = async (propertyId?) =>
    (await site.call('listChapters', { query: { propertyId } })).map((row) => [
      row.chapter,
      row.itemCount,
      row.totalBudget,
      row.executedAmount,
    ]);
  expect((await totals())[0]).toEqual(['Structure', 3, 200_100, 0]);
  await site.approved([[(await site.itemsOf(site.properties[1]))[1], 10]]);
  await site.approved([[site.items[0], 1]]);
  expect(await totals()).toEqual([
    ['Structure', 3, 200_100, 100],
    ['Finishes', 4, 500_000, 20_000],
  ]);
  expect((await totals(site.properties[0].id))[1]).toEqual(['Finishes', 2, 250_000, 0]);
  expect(await totals('general')).toEqual([['Structure', 1, 100, 100]]);
});

test('500 lots of 120 items are 60,000 items, in the list, the chapters and the report alike', async () => {
  const site = await office.open({
    lots: Array.from({ length: 500 }, (_, index) => `L-${index + 1}`),
    items: Array.from({ length: 120 }, (_, index) =>
      units(10, 100 + index, { chapter: `Stage ${index % 12}` }),
    ),
  });
  await site.approved((await site.itemsOf(site.properties[499])).map((item) => [item, 5]));
  const expected = { totalBudget: 500 * 191_400, executedAmount: 95_700 };
  expect(await site.call('getProject')).toMatchObject({ ...expected, itemCount: 60_000 });

  const items = await allPages(office.admin, 'listItems', site.params, { limit: 1_000 });
  expect(new Set(items.map((item) => item.id)).size).toBe(60_000);
  expect(total(items, 'amount')).toBe(expected.totalBudget);
  expect(total(await site.call('listChapters'), 'executedAmount')).toBe(expected.executedAmount);
  const report = await site.call('getReport');
  expect(report.lines.length).toBe(60_000);
  expect(report.totals).toMatchObject({ contract: expected.totalBudget, toDate: expected.executedAmount });
});
