import { expect, test } from 'vitest';
import { allPages, expectBalancedBooks, refusal } from '../support/books';
import { units, sharedOffice } from '../support/budgetFixtures';
import { send } from '../support/scenario';

const office = sharedOffice();

test('properties are answered in the order given and listed in natural order, with their blocks', async () => {
  const site = await office.open();
  const body = [{ code: 'A-10' }, { code: 'A-2', block: 'North' }, { code: 'a-3' }];
  expect((await site.call('addProperties', { body })).map(({ code, block }) => [code, block])).toEqual([
    ['A-10', 'A'],
    ['A-2', 'North'],
    ['a-3', 'a'],
  ]);
  expect((await site.call('listProperties')).map(({ code }) => code)).toEqual(['A-2', 'a-3', 'A-10']);
});

test('a code is unique in any letter case, and is free again once its property is removed', async () => {
  const site = await office.open({ lots: ['Ñ-1', 'B-1'] });
  const add = (...codes) => refusal(site.call('addProperties', { body: codes.map((code) => ({ code })) }));
  const rename = (index, code) =>
    refusal(
      site.call('changeProperty', { params: { propertyId: site.properties[index].id }, body: { code } }),
    );
  expect(await add('C-1', 'ñ-1', 'c-1')).toEqual({ code: 'duplicate_code', codes: ['ñ-1', 'c-1'] });
  expect(await rename(1, 'ñ-1')).toEqual({ code: 'duplicate_code', codes: ['ñ-1'] });
  expect(await rename(1, 'b-1')).toBe('accepted');
  await site.call('removeProperty', { params: { propertyId: site.properties[0].id } });
  expect(await add('ñ-1', 'C-1')).toBe('accepted');
});

test('a block follows a new code unless someone chose it', async () => {
  const site = await office.open();
  const lots = await site.call('addProperties', { body: [{ code: 'A-1' }, { code: 'A-2', block: 'North' }] });
  const rename = (lot, code) =>
    site.call('changeProperty', { params: { propertyId: lot.id }, body: { code } });
  expect((await rename(lots[0], 'B-1')).block).toBe('B');
  expect((await rename(lots[1], 'B-2')).block).toBe('North');
});

test('removing a property takes its items along, and leaves its buyer with nothing rather than everything', async () => {
  const site = await office.open({ lots: ['A-1', 'A-2'] });
  const propertyId = site.properties[0].id;
  const buyer = await site.member('Berta', 'viewer', { propertyIds: [propertyId] });
  await site.call('addItems', { body: [units(2, 100, { propertyId })] });
  await site.call('removeProperty', { params: { propertyId } });

  const { project } = await expectBalancedBooks(office.admin, site);
  expect(project).toMatchObject({ totalBudget: 350_000, propertyCount: 1 });
  expect(await site.call('getProject', {}, buyer)).toMatchObject({ propertyIds: [], totalBudget: 0 });
  expect((await site.call('getReport', {}, buyer)).lines).toEqual([]);
});

test('a property with a session stays', async () => {
  const site = await office.open({ lots: ['A-1'] });
  const [lot] = site.properties;
  await send(site.capturer, site, [[(await site.itemsOf(lot))[0], 1]]);
  expect(await refusal(site.call('removeProperty', { params: { propertyId: lot.id } }))).toEqual({
    code: 'property_in_use',
    codes: ['A-1'],
  });
});

test('the buyer of lot 12 gets nothing about lot 13 or General works', async () => {
  const site = await office.open({
    lots: ['L-12', 'L-13'],
    generalItems: [units(10, 700, { chapter: 'Streets' })],
  });
  const [own, next] = site.properties;
  const [[ownSlab], [nextSlab]] = [await site.itemsOf(own), await site.itemsOf(next)];
  const buyer = await site.member('Berta', 'viewer', { propertyIds: [own.id] });
  const neighbour = await site.member('Nico', 'capturer');
  await site.approved([[ownSlab, 2, { photos: 1 }]]);
  const before = await site.call('getProject', {}, buyer);
  await site.approved([[nextSlab, 5, { photos: 1 }]], { by: neighbour });
  await site.approved([[site.items[0], 3, { photos: 1 }]], { by: neighbour });

  expect(before).toMatchObject({
    totalBudget: 350_000,
    executedAmount: 10_000,
    itemCount: 3,
    propertyCount: 1,
  });
  expect(await site.call('getProject', {}, buyer)).toEqual(before);
  expect(await buyer.call('listProjects', {})).toEqual([before]);
  expect((await site.call('listProperties', {}, buyer)).map(({ code }) => code)).toEqual(['L-12']);
  expect((await site.call('listChapters', {}, buyer)).map(({ totalBudget }) => totalBudget)).toEqual([
    100_000, 250_000,
  ]);
  expect((await site.call('listCapturers', {}, buyer)).map(({ displayName }) => displayName)).toEqual([
    'Carla',
  ]);
  expect((await site.call('listExecutedDays', {}, buyer)).at(-1).toDate).toBe(10_000);
  expect((await site.call('getReport', {}, buyer)).totals).toMatchObject({
    contract: 350_000,
    toDate: 10_000,
  });
  expect(await refusal(site.call('getItem', { params: { itemId: nextSlab.id } }, buyer))).toEqual({
    code: 'not_found',
  });

  for (const route of ['listItems', 'listLedger', 'listTimeline']) {
    const rows = await allPages(buyer, route, site.params);
    expect([...new Set(rows.map((row) => row.propertyCode))]).toEqual(['L-12']);
    for (const propertyId of [next.id, 'general']) {
      expect(await allPages(buyer, route, site.params, { propertyId })).toEqual([]);
    }
  }
});
