import { expect, test } from 'vitest';
import { expectBalancedBooks, refusal } from '../support/books';
import { units, sharedOffice } from '../support/budgetFixtures';
import { reverse, send } from '../support/scenario';

const office = sharedOffice();

/** 20 m3 at 50.00, with 15 approved. */
async function startedSlab() {
  const site = await office.open();
  const [slab] = site.items;
  const session = await site.approved([[slab, 15]]);
  const params = { itemId: slab.id };
  return { site, slab, session, params, change: (body) => site.call('changeItem', { params, body }) };
}

test('approved progress fixes the mode, unit and property of an item, and keeps it', async () => {
  const { site, slab, params, change } = await startedSlab();
  const [annex] = await site.call('addProperties', { body: [{ code: 'Annex' }] });
  const fixed = { code: 'item_has_progress', items: [{ itemId: slab.id, description: 'Concrete slab' }] };
  for (const body of [{ mode: 'percent' }, { unit: 'm2' }, { propertyId: annex.id }]) {
    expect(await refusal(change(body))).toEqual(fixed);
  }
  expect(await refusal(site.call('removeItem', { params }))).toEqual(fixed);
  expect(await change({ description: 'Ground slab' })).toMatchObject({
    description: 'Ground slab',
    approvedValue: 15,
  });
});

test('raising 20 units to 40 with 15 approved leaves 15 approved', async () => {
  const { site, change } = await startedSlab();
  expect(await change({ quantity: 40 })).toMatchObject({
    approvedValue: 15,
    approvedProgress: 0.375,
    amount: 200_000,
    executedAmount: 75_000,
  });
  expect((await site.call('listLedger')).items.map((row) => row.kind)).toEqual(['approval']);
});

test('a quantity can drop to what is approved, and no lower', async () => {
  const { change } = await startedSlab();
  expect(await refusal(change({ quantity: 14.999999 }))).toMatchObject({
    code: 'quantity_below_approved',
    items: [{ description: 'Concrete slab', limit: 15 }],
  });
  expect((await change({ quantity: 15 })).approvedProgress).toBe(1);
});

test('a new price appends an adjustment, which its preview foretells without storing it', async () => {
  const { site, slab, change } = await startedSlab();
  const effect = await site.call('previewLineChange', {
    params: { lineId: slab.lineId },
    body: { unitPrice: 6_000 },
  });
  expect(effect).toEqual({ items: 1, budgetChange: 20_000, executedChange: 15_000 });
  expect((await site.call('getProject')).executedAmount).toBe(75_000);

  await change({ unitPrice: 6_000 });
  expect((await site.call('listLedger')).items).toMatchObject([
    { kind: 'adjustment', amount: 15_000, value: 0, actorName: 'Admin', capturerName: 'Carla' },
    { kind: 'approval', amount: 75_000, value: 15 },
  ]);
  await expectBalancedBooks(office.admin, site);
});

test('a waiting entry is flagged when its item is removed, or changes mode or unit', async () => {
  const site = await office.open({ items: [units(9, 1), units(9, 1), units(9, 1), units(9, 1)] });
  const { params } = await send(
    site.capturer,
    site,
    site.items.map((item) => [item, 1]),
  );
  await site.call('removeItem', { params: { itemId: site.items[0].id } });
  await site.call('changeModes', { body: { lineIds: [site.items[1].lineId], mode: 'percent' } });
  await site.call('changeItem', { params: { itemId: site.items[2].id }, body: { unit: 'kg' } });
  const { entries } = await office.admin.call('getSession', { params });
  expect(entries.map((entry) => entry.outdated)).toEqual([
    'item_removed',
    'mode_changed',
    'unit_changed',
    null,
  ]);
});

test('a phone that still has the larger quantity can send against it', async () => {
  const site = await office.open();
  await site.call('changeItem', { params: { itemId: site.items[0].id }, body: { quantity: 5 } });
  expect((await send(site.capturer, site, [[site.items[0], 18]])).status).toBe('sent');
});

test('an item whose approval was reversed is free again, and its totals move with it', async () => {
  const { site, session, change } = await startedSlab();
  const [annex] = await site.call('addProperties', { body: [{ code: 'Annex' }] });
  await reverse(office.admin, session);
  expect(await change({ propertyId: annex.id })).toMatchObject({ propertyCode: 'Annex', executedAmount: 0 });
  expect((await expectBalancedBooks(office.admin, site)).properties[0].totalBudget).toBe(100_000);
});

test('a bulk change of mode applies whole or not at all', async () => {
  const { site } = await startedSlab();
  const change = (items) =>
    refusal(
      site.call('changeModes', { body: { lineIds: items.map((item) => item.lineId), mode: 'binary' } }),
    );
  const modes = async () => (await site.call('listItems')).items.map((item) => item.mode);
  expect(await change(site.items)).toMatchObject({ code: 'item_has_progress' });
  expect(await modes()).toEqual(['units', 'percent', 'binary']);
  await change(site.items.slice(1));
  expect(await modes()).toEqual(['units', 'binary', 'binary']);
});

test("a phone's refresh holds just the lines and properties that an edit changed", async () => {
  const site = await office.open({ lots: ['A-1', 'A-2'] });
  const propertyId = site.properties[1].id;
  const [wall] = await site.call('addItems', { body: [units(2, 5, { propertyId }), units(1, 1)] });
  const { cursor } = await site.call('getBundle');
  await site.call('changeItem', { params: { itemId: wall.id }, body: { quantity: 3 } });
  expect(await site.call('getBundle', { query: { since: cursor } })).toMatchObject({
    full: false,
    lines: { id: [wall.id] },
    properties: [{ id: propertyId, totalBudget: 350_015 }],
  });
});
