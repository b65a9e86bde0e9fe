import { expect, test } from 'vitest';
import { allPages, refusal, total } from '../support/books';
import { units, sharedOffice } from '../support/budgetFixtures';
import { reverse } from '../support/scenario';

const office = sharedOffice();
const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const FEBRUARY = { from: '2026-02-01', to: '2026-02-28' };
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

function openInJanuary(fields) {
  office.server.setClock('2026-01-10T12:00:00Z');
  return office.open(fields);
}
const executed = ({ lines }) => lines.map(({ previous, period, toDate }) => [previous, period, toDate]);

test('three months add up to the ledger to the cent, through a reversal and a price change', async () => {
  const site = await openInJanuary({
    items: [
      units(3, 3_333.333333, { chapter: 'Structure' }),
      units(1, 99_999, { mode: 'percent', chapter: 'Paint' }),
    ],
  });
  const [slab, paint] = site.items;
  const report = (query) => site.call('getReport', { query });
  await site.approved([
    [slab, 1],
    [paint, 33],
  ]);
  const mistake = await site.approved([[slab, 1]]);
  const closedJanuary = await report(JANUARY);

  office.server.setClock('2026-02-10T12:00:00Z');
  await reverse(office.admin, mistake);
  await site.approved([[paint, 50]]);
  office.server.setClock('2026-03-10T12:00:00Z');
  await site.call('changeItem', { params: { itemId: paint.id }, body: { unitPrice: 120_001 } });
  await site.approved([[slab, 0.1]]);
  await site.approved([[slab, 0.2]]);

  const months = [await report(JANUARY), await report(FEBRUARY), await report(MARCH)];
  expect(executed(months[0])).toEqual(executed(closedJanuary));
  expect(months.map(({ lines }) => lines.map((line) => line.period))).toEqual([
    [6_667, 33_000],
    [-3_334, 17_000],
    [1_000, 10_001],
  ]);
  expect(months[2].lines[0].quantities).toEqual({
    contract: 3,
    previous: 1,
    period: 0.3,
    toDate: 1.3,
    balance: 1.7,
  });
  expect(months[2].totals).toEqual({
    contract: 130_001,
    previous: 53_333,
    period: 11_001,
    toDate: 64_334,
    balance: 65_667,
  });
  expect(months[2].chapters.map(({ chapter, toDate }) => [chapter, toDate])).toEqual([
    ['Structure', 4_333],
    ['Paint', 60_001],
  ]);
  for (const [index, dates] of [JANUARY, FEBRUARY, MARCH].entries()) {
    expect(total(await allPages(office.admin, 'listLedger', site.params, dates), 'amount')).toBe(
      months[index].totals.period,
    );
  }
  expect((await site.call('getProject')).executedAmount).toBe(64_334);
  expect(await site.call('listExecutedDays')).toEqual([
    { date: '2026-01-10', amount: 39_667, toDate: 39_667 },
    { date: '2026-02-10', amount: 13_666, toDate: 53_333 },
    { date: '2026-03-10', amount: 11_001, toDate: 64_334 },
  ]);
});

test.each([
  ['America/Mexico_City', '2026-02-01T06:00:00Z', '2026-01-31', '2026-02-01'],
  ['Asia/Kathmandu', '2026-01-31T18:15:00Z', '2026-01-31', '2026-02-01'],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2026-12-31', '2027-01-01'],
  ['Europe/Madrid', '2026-10-25T23:00:00Z', '2026-10-25', '2026-10-26'],
  // Clocks skip midnight, go back from midnight, and show midnight twice.
  ['America/Santiago', '2026-09-06T04:00:00Z', '2026-09-05', '2026-09-06'],
  ['America/Santiago', '2026-04-05T04:00:00Z', '2026-04-04', '2026-04-05'],
  ['America/Havana', '2026-11-01T04:00:00Z', '2026-10-31', '2026-11-01'],
  ['Atlantic/Azores', '2026-10-25T00:00:00Z', '2026-10-24', '2026-10-25'],
])('in %s a day ends at %s', async (timeZone, midnight, day, nextDay) => {
  const site = await openInJanuary({ timeZone });
  const periodOn = async (date) =>
    (await site.call('getReport', { query: { from: date, to: date } })).totals.period;
  office.server.setClock(Date.parse(midnight) - 60_000);
  await site.approved([[site.items[0], 1]]);
  expect(await site.call('listExecutedDays')).toEqual([{ date: day, amount: 5_000, toDate: 5_000 }]);
  office.server.setClock(midnight);
  await site.approved([[site.items[0], 2]]);

  expect([await periodOn(day), await periodOn(nextDay)]).toEqual([5_000, 10_000]);
  expect(await site.call('listExecutedDays')).toEqual([
    { date: day, amount: 5_000, toDate: 5_000 },
    { date: nextDay, amount: 10_000, toDate: 15_000 },
  ]);
});

test('a closed month keeps the figures of items later removed, moved or measured otherwise', async () => {
  const site = await openInJanuary({ items: [units(10, 100), units(10, 200), units(10, 300)] });
  const [annex] = await site.call('addProperties', { body: [{ code: 'Annex' }] });
  const session = await site.approved(site.items.map((item) => [item, 4]));
  office.server.setClock('2026-02-10T12:00:00Z');
  await reverse(office.admin, session);
  await site.call('removeItem', { params: { itemId: site.items[0].id } });
  await site.call('changeItem', { params: { itemId: site.items[1].id }, body: { propertyId: annex.id } });
  await site.call('changeItem', { params: { itemId: site.items[2].id }, body: { mode: 'percent' } });

  const moved = async (dates) =>
    (await site.call('getReport', { query: { ...dates, propertyId: 'general', movedOnly: 'true' } })).lines;
  expect(
    (await moved(JANUARY)).map((line) => [line.contract, line.period, line.quantities.period, line.unit]),
  ).toEqual([
    [0, 400, 4, 'm3'],
    [0, 800, 4, 'm3'],
    [0, 1_200, 4, 'm3'],
  ]);
  expect((await moved(FEBRUARY)).map((line) => line.period)).toEqual([-400, -800, -1_200]);
  expect((await site.call('getReport', { query: MARCH })).lines.map((line) => line.contract)).toEqual([
    2_000, 3_000,
  ]);
});

test('an item approved again in another measure keeps the two apart, and one in the same measure adds up', async () => {
  const site = await openInJanuary({ items: [units(10, 100), units(10, 200)] });
  const [remeasured, kept] = site.items;
  const session = await site.approved([
    [remeasured, 4],
    [kept, 4],
  ]);
  office.server.setClock('2026-02-10T12:00:00Z');
  await reverse(office.admin, session);
  const inPercent = await site.call('changeItem', {
    params: { itemId: remeasured.id },
    body: { mode: 'percent' },
  });
  await site.approved([
    [inPercent, 50],
    [kept, 1],
  ]);

  const { lines, totals } = await site.call('getReport', { query: FEBRUARY });
  expect(lines.map((line) => [line.mode, line.previous, line.period, line.quantities.toDate])).toEqual([
    ['percent', 0, 500, 50],
    ['units', 400, -400, 0],
    ['units', 800, -600, 1],
  ]);
  expect(totals.toDate).toBe((await site.call('getProject')).executedAmount);
});

test('a report can be of one property or one capturer, and of only what moved', async () => {
  const site = await openInJanuary({ lots: ['A-10', 'A-2'] });
  const [[tenth], [second]] = [
    await site.itemsOf(site.properties[0]),
    await site.itemsOf(site.properties[1]),
  ];
  const mason = await site.member('Mason', 'capturer');
  await site.approved([[tenth, 1]]);
  await site.approved([[tenth, 2]], { by: mason });
  await site.approved([[second, 4]], { by: mason });

  const report = (query) => site.call('getReport', { query });
  expect((await report({ propertyId: tenth.propertyId })).totals).toMatchObject({
    contract: 350_000,
    period: 15_000,
  });
  const own = await report({ userId: mason.id, movedOnly: 'true' });
  expect(own.lines.map((line) => [line.propertyCode, line.period])).toEqual([
    ['A-2', 20_000],
    ['A-10', 10_000],
  ]);
  expect(own.totals).toMatchObject({ contract: 700_000, period: 30_000 });
  const executed = async (query) => (await site.call('listExecutedDays', { query })).at(-1).toDate;
  const selections = [{}, { userId: mason.id }, { propertyId: tenth.propertyId }];
  expect(await Promise.all(selections.map(executed))).toEqual([35_000, 30_000, 15_000]);
});

test('a period cannot end before it starts, and can reach as far as dates do', async () => {
  const site = await openInJanuary({});
  await site.approved([[site.items[0], 1]]);
  const report = (from, to) => site.call('getReport', { query: { from, to } });
  expect(await refusal(report('2026-02-01', '2026-01-31'))).toMatchObject({ code: 'invalid_request' });
  expect((await report('0001-01-01', '9999-12-31')).totals.period).toBe(5_000);
});
