import { itemIdFor } from '@progress/domain';
import { expect, test } from 'vitest';
import { expectBalancedBooks, refusal } from '../support/books';
import { units, sharedOffice } from '../support/budgetFixtures';

const office = sharedOffice();

async function development() {
  const site = await office.open({ lots: ['A-1', 'A-2', 'A-3'] });
  const { modelId } = site.properties[0];
  const lines = await site.call('listModelLines', { params: { modelId } });
  const assign = (model, ...lots) =>
    site.call('assignModel', { body: { modelId: model, propertyIds: lots.map((lot) => lot.id) } });
  return { site, modelId, lines, assign, slab: { modelId, lineId: lines[0].id } };
}

test("a model's line is an item on each of its lots, with progress of its own", async () => {
  const { site, modelId, lines } = await development();
  const [first, second] = site.properties;
  const items = await site.itemsOf(first);
  expect(items.map((item) => item.id)).toEqual(lines.map((line) => itemIdFor(line, first.id)));
  await site.approved([[items[0], 4]]);
  expect((await site.itemsOf(second))[0].approvedValue).toBe(0);
  expect(await site.call('listModels')).toEqual([
    { id: modelId, name: 'Model A', lineCount: 3, amount: 350_000, lotCount: 3 },
  ]);
});

test('a change to a model reaches every lot, and stops at the furthest advanced', async () => {
  const { site, slab, modelId, lines } = await development();
  await site.approved([[(await site.itemsOf(site.properties[0]))[0], 4]]);
  await site.approved([[(await site.itemsOf(site.properties[1]))[0], 12]]);
  const change = (body) => site.call('changeModelLine', { params: slab, body });

  expect(await refusal(change({ quantity: 10 }))).toMatchObject({ items: [{ limit: 12 }] });
  expect(await refusal(site.call('removeModelLine', { params: slab }))).toMatchObject({
    code: 'item_has_progress',
  });
  expect(await site.call('previewLineChange', { params: slab, body: { unitPrice: 5_100 } })).toEqual({
    items: 3,
    budgetChange: 6_000,
    executedChange: 1_600,
  });
  await change({ unitPrice: 5_100 });
  await site.call('removeModelLine', { params: { modelId, lineId: lines[2].id } });
  await site.call('addModelLines', { params: { modelId }, body: [units(1, 7)] });

  const { properties } = await expectBalancedBooks(office.admin, site);
  expect(properties.map(({ totalBudget, executedAmount }) => [totalBudget, executedAmount])).toEqual([
    [302_007, 20_400],
    [302_007, 61_200],
    [302_007, 0],
  ]);
});

test("a model's item is changed through its model, never on one lot", async () => {
  const { site } = await development();
  const params = { itemId: (await site.itemsOf(site.properties[0]))[0].id };
  expect(await refusal(site.call('removeItem', { params }))).toMatchObject({ code: 'item_from_model' });
  expect(await refusal(site.call('changeItem', { params, body: {} }))).toMatchObject({
    code: 'item_from_model',
  });
});

test('a lot that returns to a model gets the items that the model has by then, and keeps its own', async () => {
  const { site, modelId, lines, assign } = await development();
  const [lot] = site.properties;
  const [extra] = await site.call('addItems', { body: [units(5, 10, { propertyId: lot.id })] });
  await site.approved([[extra, 1]]);
  await assign(null, lot);
  expect((await site.itemsOf(lot)).map((item) => item.id)).toEqual([extra.id]);

  await site.call('removeModelLine', { params: { modelId, lineId: lines[1].id } });
  const [added] = await site.call('addModelLines', { params: { modelId }, body: [units(1, 7)] });
  await assign(modelId, lot);
  expect((await site.itemsOf(lot)).map((item) => item.lineId)).toEqual([
    lines[0].id,
    lines[2].id,
    extra.id,
    added.id,
  ]);
  await expectBalancedBooks(office.admin, site);
});

test('a lot with approved progress keeps its model', async () => {
  const { site, modelId, assign } = await development();
  const other = await site.call('addModel', { body: { name: 'Model B' } });
  await site.approved([[(await site.itemsOf(site.properties[1]))[1], 1]]);
  expect(await refusal(assign(other.id, ...site.properties))).toEqual({
    code: 'property_in_use',
    codes: ['A-2'],
  });
  expect(await refusal(assign(modelId, ...site.properties))).toBe('accepted');
});

test('model names differ, and a model goes only when no lot uses it', async () => {
  const { site, modelId, assign } = await development();
  const params = { modelId };
  expect(await refusal(site.call('addModel', { body: { name: 'MODEL a' } }))).toMatchObject({
    code: 'duplicate_code',
  });
  expect((await site.call('renameModel', { params, body: { name: 'MODEL A' } })).name).toBe('MODEL A');
  expect(await refusal(site.call('removeModel', { params }))).toEqual({ code: 'model_in_use' });
  await assign(null, ...site.properties);
  await site.call('removeModel', { params });
  expect(await site.call('listModels')).toEqual([]);
  expect((await expectBalancedBooks(office.admin, site)).items).toEqual([]);
});
