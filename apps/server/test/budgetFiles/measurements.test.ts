import { expect, test } from 'vitest';
import { leftOut, pasted, places, read } from './sampleFiles';

const ITEMS = [
  { description: 'Excavación', unit: 'm3', quantity: 14, unitPrice: 1_250, amount: 17_500 },
  { description: 'Relleno', unit: 'm3', quantity: 1, unitPrice: 2_000, amount: 2_000 },
];
const HEADINGS = 'Código|Ud|Descripción|N|Largo|Cantidad|Precio|Importe';
const sheet = (rows) => read(pasted(`${HEADINGS}\n${rows}`));

test.each([
  ['an unlabelled row', 'm3', '||'],
  ['a total', 'm3', '||Total partida'],
  ['a total with the unit', '', '|m3|Total m3'],
])('an item takes its quantity and price from %s under its measurements', (_, unit, closing) => {
  const preview = sheet(`1||TIERRAS
    1.1|${unit}|Excavación
    ||A máquina, en terreno blando
    ||Zapatas|4|4|16
    ||A deducir|-1|2|-2
    ${closing}|||14|12.50|175
    1.2|${unit}|Relleno
    ||Zanja|1|1|1
    ${closing}|||1|20|20
    ||Total presupuesto|||||195`);
  expect(preview).toMatchObject({ items: ITEMS, total: 19_500, statedTotal: 19_500, notices: [] });
  expect(places(preview)).toEqual(['1 TIERRAS: Excavación', '1 TIERRAS: Relleno']);
  expect(leftOut(preview)).toEqual([
    ...[4, 5, 6, 7, 9, 10].map((row) => `${row} measurement`),
    '11 subtotal',
  ]);
});

test('an item whose figures are repeated under its measurements counts once', () => {
  const preview = sheet(`1.1|m3|Excavación|||14|12.50|175
    ||Zapatas|7|2|14
    |m3|Total|||14|12.50|175
    1.2|m3|Relleno|||1|20|20`);
  expect(preview).toMatchObject({ items: ITEMS, total: 19_500 });
});

test('items with no codes are the text above their measurements', () => {
  const preview = read(
    pasted(`Description|Nos|Length|Qty|Unit|Rate|Amount
    Excavación
    Footings|7|2|14
    Total|||14|m3|12.50|175
    Relleno
    Trench|1|1|1
    Say|||1|m3|20|20`),
  );
  expect(preview).toMatchObject({ items: ITEMS, total: 19_500 });
});

test("a chapter's sum is not taken for the price of an unquoted item", () => {
  const preview = sheet(`1.1|m3|Excavación|||14|12.50|175
    1.2|m3|Relleno
    ||Total 1|||1|175|175`);
  expect(preview.total).toBe(17_500);
  expect(leftOut(preview)).toEqual(['3 no_price', '4 subtotal']);
});
