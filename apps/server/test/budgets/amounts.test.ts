import { LIMITS } from '@progress/domain';
import { expect, test } from 'vitest';
import { expectBalancedBooks, refusal } from '../support/books';
import { units, sharedOffice } from '../support/budgetFixtures';

const office = sharedOffice();

test('an amount is quantity × unit price rounded half up, and the total is their sum', async () => {
  const site = await office.open({
    items: [
      units(1.005, 100),
      units(0.5, 1),
      units(0.499999, 1),
      units(999_999_999, 0.000001),
      units(4.35, 10),
    ],
  });
  expect(site.items.map((item) => item.amount)).toEqual([101, 1, 0, 1_000, 44]);
  const { project, items } = await expectBalancedBooks(office.admin, site);
  expect(project.totalBudget).toBe(1_146);
  expect(items).toEqual(site.items);
});

test('with 14 of 25 approved, 11 more gives exactly 100%', async () => {
  const site = await office.open({ items: [units(25, 333.33)] });
  await site.approved([[site.items[0], 14]]);
  await site.approved([[site.items[0], 11]]);
  const { project, items } = await expectBalancedBooks(office.admin, site);
  expect(items[0]).toMatchObject({ approvedProgress: 1, amount: 8_333, executedAmount: 8_333 });
  expect(project.progress).toBe(1);
});

test('a line that is not measured in units keeps its amount as one whole', async () => {
  const site = await office.open({ items: [units(4, 250, { mode: 'percent' })] });
  expect(site.items[0]).toMatchObject({ unit: null, quantity: 1, unitPrice: 1_000, amount: 1_000 });
});

test('an item with quantity 0 is kept and is worth 0', async () => {
  const site = await office.open({ items: [units(0, 500), units(0, 500, { mode: 'percent' })] });
  expect(await site.call('getProject')).toMatchObject({ itemCount: 2, totalBudget: 0, progress: 0 });
  expect((await site.call('getReport')).lines.map((line) => line.quantities.contract)).toEqual([0, 0]);
});

test('negative lines are refused by name, and nothing of their batch is stored', async () => {
  const site = await office.open({ items: [units(1, 1)] });
  const body = [
    units(1, 10),
    units(1, -10, { description: 'Discount' }),
    units(-2, -10, { description: 'Credit', mode: 'percent' }),
  ];
  expect(await refusal(site.call('addItems', { body }))).toEqual({
    code: 'negative_line',
    items: [{ description: 'Discount' }, { description: 'Credit' }],
  });
  const edit = { params: { itemId: site.items[0].id }, body: { quantity: -1 } };
  expect(await refusal(site.call('changeItem', edit))).toMatchObject({ code: 'negative_line' });
  expect((await site.call('getProject')).itemCount).toBe(1);
});

test('a budget is exact up to the limit, and refused one unit past it', async () => {
  const site = await office.open({ items: [units(1, LIMITS.amount - 1)] });
  const add = (...body) => refusal(site.call('addItems', { body }));
  const tooLarge = { code: 'budget_too_large', limit: LIMITS.amount };
  expect(await add(units(LIMITS.quantity, LIMITS.amount))).toEqual(tooLarge);
  expect(await add(units(1, 1), units(1, 1))).toEqual(tooLarge);
  expect(await add(units(1, 1))).toBe('accepted');
  expect((await expectBalancedBooks(office.admin, site)).project.totalBudget).toBe(LIMITS.amount);
});

test('a house model counts towards the limit once for each lot', async () => {
  const site = await office.open({ lots: ['A-1', 'A-2'], items: [units(1, LIMITS.amount / 2)] });
  const body = [{ code: 'A-3', modelId: site.properties[0].modelId }];
  expect(await refusal(site.call('addProperties', { body }))).toMatchObject({ code: 'budget_too_large' });
  expect((await site.call('getProject')).propertyCount).toBe(2);
});
