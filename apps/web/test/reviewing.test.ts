import { executedAt } from '@progress/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { monthPeriod } from '../src/pages/report/periods';
import { pageOfRows, reportRows } from '../src/pages/report/reportRows';
import { propose } from '../src/pages/session/proposal';

const slab: any = {
  ...{ mode: 'units', quantity: 20, amount: 10_001, valueBefore: 15, value: 8 },
  ...{ progressAfter: 1, executedAmount: 2_500, superseded: false, exceedsQuantity: true, outdated: null },
};

describe('a value typed by the reviewer', () => {
  it('executes the difference between the rounded running totals, and is blocked past the quantity', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 799 }), (hundredths) => {
        const proposal = propose(slab, (hundredths / 100).toFixed(2));
        const after = (1_500 + hundredths) / 100;
        expect(proposal.executedAmount).toBe(executedAt(slab, after) - executedAt(slab, 15));
        expect(proposal.problem).toBe(after > 20 ? 'exceedsQuantity' : null);
      }),
      { seed: 6 },
    );
  });

  it.each([
    ['', 'unreadable'],
    ['five', 'unreadable'],
    ['1.250', 'ambiguous'],
    ['9', 'notAllowed'],
    ['-1', 'notAllowed'],
  ])('is never sent when it reads "%s"', (typed, problem) => {
    expect(propose(slab, typed)).toMatchObject({ problem, lowered: false });
  });

  it('clears an outdated entry only at zero', () => {
    const outdated = { ...slab, outdated: 'unit_changed' };
    expect(propose(outdated, '2').problem).toBe('outdated');
    expect(propose(outdated, '0')).toMatchObject({ problem: null, lowered: true, executedAmount: 0 });
  });
});

describe('the report page', () => {
  it("takes the month from the project's time zone", () => {
    const now = new Date('2028-03-01T03:00:00Z');
    expect(monthPeriod('America/Mexico_City', 0, now)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
    expect(monthPeriod('Europe/Madrid', 0, now)).toEqual({ from: '2028-03-01', to: '2028-03-31' });
    expect(monthPeriod('America/Mexico_City', -1, now)).toEqual({ from: '2028-01-01', to: '2028-01-31' });
  });

  it('shows each line once, under its chapter, however the pages fall', () => {
    const lines = ['Roof', 'Walls', 'Roof', 'Roof'].map((chapter, itemId) => ({ chapter, itemId }));
    const rows = reportRows({ chapters: [{ chapter: 'Roof' }, { chapter: 'Walls' }], lines } as any);
    const names = (page) =>
      pageOfRows(rows, page, 3).map(({ chapter, line }) => line?.itemId ?? chapter.chapter);
    expect([names(1), names(2)]).toEqual([
      ['Roof', 0, 2],
      ['Roof', 3, 'Walls', 1],
    ]);
  });
});
