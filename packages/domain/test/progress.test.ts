import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  checkItemEdit,
  checkValue,
  combinePending,
  corrections,
  entryOutcome,
  isAllowedLowering,
  outdatedReason,
  priceLine,
  settle,
} from '../src';

const units = (quantity, amount, approvedValue = 0) => ({ mode: 'units', quantity, amount, approvedValue });
const percent = (amount, approvedValue = 0) => ({ mode: 'percent', quantity: 1, amount, approvedValue });
const entriesOf = (values) => values.map((approvedValue, index) => ({ id: `e${index}`, approvedValue }));
const amountsOf = (item, values) =>
  [...settle(item, entriesOf(values)).shares.values()].map((share) => share.amount);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

describe('a captured value', () => {
  it('may not pass the remaining quantity', () => {
    expect(checkValue(units(20, 1_000, 15), 6)).toEqual({ reason: 'above_limit', limit: 5 });
    expect(checkValue(units(20, 1_000, 15), 5)).toBeNull();
    expect(entryOutcome(units(25, 1_000, 14), 11).progressAfter).toBe(1);
    expect(checkValue(units(0.3, 1_000, 0.1), 0.2)).toBeNull();
  });

  it('may only rise, in whole percentages up to 100', () => {
    expect(checkValue(percent(1_000, 40), 30)).toEqual({ reason: 'below_approved', limit: 40 });
    expect(checkValue(percent(1_000, 40), 101)).toEqual({ reason: 'above_limit', limit: 100 });
    expect(checkValue(percent(1_000, 40), 50.5).reason).toBe('not_whole');
    expect(entryOutcome(percent(1_000, 40), 60).executedAmount).toBe(200);
  });

  it('is counted once among the values that await review', () => {
    expect([combinePending('percent', [60, 70]), combinePending('binary', [1, 1])]).toEqual([70, 1]);
    expect(combinePending('units', [0.1, 0.2])).toBe(0.3);
  });

  it('can be lowered by a reviewer, never raised', () => {
    expect([0, 59, 60, 61, 59.5, -1].map((value) => isAllowedLowering('percent', 60, value))).toEqual([
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
  });
});

describe('executed money', () => {
  it('rounds the running total', () => {
    expect(amountsOf(units(3, 10_000), [1, 1, 1])).toEqual([3_333, 3_334, 3_333]);
  });

  it('goes to whichever level is approved first', () => {
    expect(amountsOf(percent(1_000), [40, 60, 70])).toEqual([400, 200, 100]);
    expect(amountsOf(percent(1_000), [40, 70, 60])).toEqual([400, 300, 0]);
    expect(entryOutcome(percent(1_000, 70), 60).superseded).toBe(true);
  });

  const amount = fc.integer({ min: 0, max: 2 ** 48 });
  const parts = fc.array(fc.integer({ min: 1, max: 10 ** 12 }), { minLength: 1, maxLength: 30 });

  it('ends at exactly the amount for any split into units', () => {
    fc.assert(
      fc.property(amount, parts, (total, micros) => {
        const amounts = amountsOf(
          units(sum(micros) / 1e6, total),
          micros.map((part) => part / 1e6),
        );
        expect(sum(amounts)).toBe(total);
        expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 3, numRuns: 500 },
    );
  });

  it('ends at exactly the amount for any percentages in any order', () => {
    fc.assert(
      fc.property(amount, fc.array(fc.integer({ min: 0, max: 100 })), (total, levels) => {
        expect(sum(amountsOf(percent(total), [...levels, 100]))).toBe(total);
      }),
      { seed: 4, numRuns: 500 },
    );
  });

  it('is corrected, entry by entry, to what it would be had one entry never been approved', () => {
    fc.assert(
      fc.property(
        amount,
        fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1 }),
        fc.nat(),
        (total, levels, pick) => {
          const [item, entries] = [percent(total), entriesOf(levels)];
          const standing = entries.filter((_, index) => index !== pick % entries.length);
          const [before, after] = [settle(item, entries), settle(item, standing)];
          const changes = corrections(entries, before, after);
          expect(before.executedAmount + sum(changes.map((change) => change.amount))).toBe(
            after.executedAmount,
          );
          expect(before.approvedValue + sum(changes.map((change) => change.value))).toBe(after.approvedValue);
        },
      ),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe('a budget edit', () => {
  const slab = { mode: 'units', unit: 'm3', quantity: 20, propertyId: null };

  it('keeps what is approved', () => {
    expect(checkItemEdit(slab, { ...slab, quantity: 40 }, 15)).toBeNull();
    expect(checkItemEdit(slab, { ...slab, quantity: 14.9 }, 15)).toBe('quantity_below_approved');
    for (const next of [
      null,
      { ...slab, mode: 'percent' },
      { ...slab, unit: 'm2' },
      { ...slab, propertyId: 'lot' },
    ]) {
      expect([checkItemEdit(slab, next, 15), checkItemEdit(slab, next, 0)]).toEqual([
        'item_has_progress',
        null,
      ]);
    }
  });

  it('outdates the entries that wait on the item', () => {
    const now = [slab, null, { ...slab, quantity: 0 }, { ...slab, mode: 'binary' }, { ...slab, unit: 'm2' }];
    expect(now.map((item) => outdatedReason(slab, item))).toEqual([
      null,
      'item_removed',
      'item_removed',
      'mode_changed',
      'unit_changed',
    ]);
  });

  it('keeps the amount when a measured line becomes a percentage', () => {
    expect(priceLine({ mode: 'percent', unit: 'm2', quantity: 2.5, unitPrice: 333 })).toEqual({
      mode: 'percent',
      unit: null,
      quantity: 1,
      unitPrice: 833,
      amount: 833,
    });
  });
});
