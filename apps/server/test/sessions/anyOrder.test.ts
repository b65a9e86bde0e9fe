import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allPages, expectBalancedBooks, refusal, total } from '../support/books';
import { sharedOffice, units } from '../support/budgetFixtures';
import { approve, reject, reverse, send } from '../support/scenario';

const office = sharedOffice();
const ITEMS = [
  units(30, 333.33),
  { description: 'Paint', mode: 'percent', unitPrice: 10_001 },
  { description: 'Door', mode: 'binary', unitPrice: 777 },
];
const ACTIONS = [
  'send',
  'send',
  'send',
  'approve',
  'approve',
  'approve',
  'lower',
  'reject',
  'reverse',
  'price',
  'quantity',
];
const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  pick: fc.nat(99),
  size: fc.integer({ min: 1, max: 100 }),
});

/** What the approved values are worth, in integers, without the product's rules. */
function worth({ mode, quantity, amount }, values) {
  const value = mode === 'units' ? values.reduce((sum, part) => sum + part, 0) : Math.max(0, ...values);
  const full = BigInt({ units: quantity, percent: 100, binary: 1 }[mode]);
  return Number((2n * BigInt(value) * BigInt(amount) + full) / (2n * full));
}

async function play(project, steps) {
  const sessions = [];
  const pickOf = (status, pick) => {
    const candidates = sessions.filter((session) => session.status === status);
    return candidates[pick % candidates.length];
  };
  const edit = (item, body) => refusal(project.call('changeItem', { params: { itemId: item.id }, body }));

  for (const { action, pick, size } of steps) {
    const item = project.items[pick % ITEMS.length];
    const session = pickOf(action === 'reverse' ? 'approved' : 'sent', pick);
    if (action === 'send') {
      const value = { units: 1 + (size % 14), percent: size, binary: 1 }[item.mode];
      sessions.push({ ...(await send(project.capturer, project, [[item, value]])), item, value });
    } else if (action === 'price') {
      expect(await edit(item, { unitPrice: size * 97.5 })).toBe('accepted');
    } else if (action === 'quantity') {
      await edit(project.items[0], { quantity: 1 + (size % 50) });
    } else if (session && (action === 'approve' || action === 'lower')) {
      const value = action === 'lower' ? size % session.value : session.value;
      const outcome = await refusal(
        approve(office.admin, session, { values: { [session.record.entries[0].id]: value } }),
      );
      if (outcome === 'accepted') Object.assign(session, { status: 'approved', value });
      else expect(outcome.code).toBe('exceeds_quantity');
    } else if (session) {
      session.status = (await (action === 'reject' ? reject : reverse)(office.admin, session, 'No')).status;
    }
  }
  return sessions;
}

it('keeps the ledger equal to the executed amount and within the budget, in any order of events', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      const project = await office.open({ items: ITEMS });
      const sessions = await play(project, steps);
      const { items } = await expectBalancedBooks(office.admin, project);
      for (const item of items) {
        const standing = sessions.filter(
          (session) => session.item.id === item.id && session.status === 'approved',
        );
        expect(item.executedAmount).toBe(
          worth(
            item,
            standing.map((session) => session.value),
          ),
        );
        expect(item.executedAmount).toBeLessThanOrEqual(item.amount);
      }
      const ledger = await allPages(office.admin, 'listLedger', project.params);
      for (const { id } of sessions.filter((session) => session.status !== 'approved')) {
        expect(
          total(
            ledger.filter((row) => row.sessionId === id),
            'amount',
          ),
        ).toBe(0);
      }
    }),
    { seed: 12, numRuns: 25 },
  );
});
