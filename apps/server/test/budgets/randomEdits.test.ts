import { ApiError } from '@progress/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectBalancedBooks, total } from '../support/books';
import { units, sharedOffice } from '../support/budgetFixtures';
import { reverse } from '../support/scenario';

const office = sharedOffice();
const NONE = { id: 'none', lineId: 'none', mode: 'binary', propertyId: null, params: { sessionId: 'none' } };

const STEPS = {
  addItem: ({ site, lot, n }) =>
    site.call('addItems', { body: [units(n % 9, n / 8, { propertyId: lot.id })] }),
  addLot: ({ site, model, n }) =>
    site.call('addProperties', { body: [{ code: `N-${n}`, modelId: model.id }] }),
  addModelLine: ({ site, model, n }) =>
    site.call('addModelLines', { params: { modelId: model.id }, body: [units(7, n / 8)] }),
  assign: ({ site, lot, model }) =>
    site.call('assignModel', { body: { modelId: model.id, propertyIds: [lot.id] } }),
  move: ({ site, item, lot }) =>
    site.call('changeItem', { params: { itemId: item.id }, body: { propertyId: lot.id } }),
  changeMode: ({ site, item }) =>
    site.call('changeModes', { body: { lineIds: [item.lineId], mode: 'percent' } }),
  reprice: ({ site, item, n }) =>
    site.call(item.modelId ? 'changeModelLine' : 'changeItem', {
      params: { ...item, itemId: item.id },
      body: { quantity: 1 + (n % 7), unitPrice: n / 8 },
    }),
  remove: ({ site, item }) =>
    site.call(item.modelId ? 'removeModelLine' : 'removeItem', { params: { ...item, itemId: item.id } }),
  removeLot: ({ site, lot }) => site.call('removeProperty', { params: { propertyId: lot.id } }),
  approve: async ({ site, item, sessions }) => sessions.push(await site.approved([[item, 1]])),
  reverse: ({ session }) => reverse(office.admin, session),
};

test('any run of edits, approvals and reversals keeps every total, the ledger and the report in step', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS), 'approve', 'reprice'),
    fc.nat(9_999),
    fc.nat(99),
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async (steps) => {
    const site = await office.open({ lots: ['A-1', 'A-2'], generalItems: [units(3, 33.3)] });
    await site.call('addModel', { body: { name: 'Model B' } });
    const [models, sessions] = [await site.call('listModels'), []];
    let books = await expectBalancedBooks(office.admin, site);
    for (const [name, n, m] of steps) {
      const pick = (rows, index) => rows[index % rows.length] ?? NONE;
      const [item, lot, model] = [pick(books.items, n), pick(books.properties, m), pick(models, n)];
      await STEPS[name]({ site, item, lot, model, n, sessions, session: pick(sessions, n) }).catch(
        (error) => {
          if (!(error instanceof ApiError) || error.status >= 500) throw error;
        },
      );
      books = await expectBalancedBooks(office.admin, site);
    }
    const { lines, totals } = await site.call('getReport');
    expect(totals).toMatchObject({
      contract: books.project.totalBudget,
      toDate: books.project.executedAmount,
    });
    expect(total(lines, 'toDate')).toBe(totals.toDate);
  });
  await fc.assert(property, { seed: 7, numRuns: 8, endOnFailure: true });
});
