import { describe, expect, test } from 'vitest';
import { amounts, leftOut, pasted, places, read, refusalOf, workbook } from './sampleFiles';

const cells = (text, query?) => read(pasted(text), query);

describe('rows', () => {
  test('every row that is not an item or a chapter is listed with its reason', () => {
    const preview = cells(`
      Kitchen works
      No.|Description|Unit|Qty|Unit price|Amount
      1|Tiles|m2|10|20|200
      2|Skirting|m||5|
      3|Sink|ea|1||
      4|Credit for old range|ea|1|-50|-50
      5|Paint|m2|ask|4|
      ||m2|3|4|12
      No.|Description|Unit|Qty|Unit price|Amount
      6|Spare tiles|m2|0|20|0
      |Subtotal||||200
      |Overhead||10%|200|20
      |Sales tax||||17.6
      |Total||||237.6
      Prices hold for thirty days.`);
    expect(amounts(preview)).toEqual([
      ['Tiles', 20_000],
      ['Spare tiles', 0],
    ]);
    expect(preview.statedTotal).toBe(20_000);
    expect(leftOut(preview)).toEqual([
      ...['1 title', '4 no_quantity', '5 no_price', '6 negative', '7 unreadable_number', '8 no_description'],
      ...['9 heading', '11 subtotal', '12 markup', '13 markup', '14 subtotal', '15 note'],
    ]);
  });

  test('sums are found in any column or with no label, and a wrong total is reported as it stands', () => {
    const preview = cells(`
      Item|Descripción|Und|Cant.|Vr. Unit|Vr. Total
      1|CUBIERTA||||90
      1,1|Teja|m2|2|30|60
      1,2|Canal|ml|3|10|30
      |Remate sin cotizar|ml|1|-|-
      ||||SUBTOTAL CUBIERTA|90
      2|PINTURA||||999
      2,1|Muros|m2|5|4|20
      |||||20
      ||||COSTO DIRECTO|100
      |||Administración|9%|9
      ||||TOTAL|109`);
    expect(places(preview)).toEqual(['1 CUBIERTA: Teja', '1 CUBIERTA: Canal', '2 PINTURA: Muros']);
    expect(preview).toMatchObject({ total: 11_000, statedTotal: 10_000 });
  });

  test("a last chapter's subtotal is not the file's total", () => {
    const preview = cells(`
      Description|Unit|Qty|Rate|Amount
      Walls
      Block|m2|2|10|20
      Subtotal||||20
      Roof
      Sheet|m2|3|10|30
      Subtotal||||30`);
    expect(preview).toMatchObject({ total: 5_000, statedTotal: null });
  });

  test("a program's printout: closing rows, run-on descriptions, zeros beside headings and rates at the foot", () => {
    const preview = cells(`
      Clave|Concepto|Unidad|Cantidad|P.U.|Importe|Notas
      A|PRELIMINARES||0|0|0
      A.1|Trazo y nivelación|m2|10|2|20
      |INCLUYENDO ESTACAS
      A|PRELIMINARES||||20
      B|ACABADOS||1||80
      B.1|Yeso|m2|5|6|30
      B.2|Permiso||||50|Total a pagar al municipio
      B.3|Limpieza|m2|1|0|0
      |Subtotal||||100
      |Transporte|%|2|100|2`);
    expect(places(preview)).toEqual([
      'A PRELIMINARES: Trazo y nivelación',
      'B ACABADOS: Yeso',
      'B ACABADOS: Permiso',
      'B ACABADOS: Limpieza',
    ]);
    expect(preview).toMatchObject({ total: 10_000, statedTotal: 10_000 });
  });

  test('an item may be named like a sum or a surcharge', () => {
    const preview = cells(`
      Description|Unit|Qty|Rate
      Total station survey|day|2|100
      Total demolition of the shed||1|300
      Contingency|LS|1|50
      Total||||`);
    expect(preview.items).toHaveLength(3);
  });

  test('a missing price or quantity follows from the amount, and the preview says so', () => {
    const preview = cells(`
      Concepto|Unidad|Cantidad|P.U.|Importe
      Muro|m2|4||100
      Piso|m2||20|50
      Permisos||||700
      Losa|m2|2|30|90`);
    expect(preview.items).toMatchObject([
      { quantity: 4, unitPrice: 2_500 },
      { quantity: 2.5, unitPrice: 2_000 },
      { quantity: 1, unitPrice: 70_000, mode: 'percent' },
      { amount: 6_000 },
    ]);
    expect(preview.notices.map(({ reason }) => reason)).toEqual([
      'price_derived',
      'quantity_derived',
      'lump_sum',
      'amount_differs',
    ]);
  });

  test('a quote of lump sums needs no quantities', () => {
    const preview = cells(`
      Work|Cost
      KITCHEN|
      Cabinets|$4,000.00
      Counter|$1,000.00
      Sink|$1,000.00
      Kitchen total|$6,000.00
      BATH|
      Tub|$900.00
      Subtotal|$6,900.00
      Overhead and profit|$690.00
      Tax|$75.90
      Total|$7,665.90`);
    expect(places(preview)).toEqual(['KITCHEN: Cabinets', 'KITCHEN: Counter', 'KITCHEN: Sink', 'BATH: Tub']);
    expect(preview).toMatchObject({ total: 690_000, statedTotal: 690_000 });
  });

  test('a schedule of values takes its chapters from its numbering', () => {
    const preview = cells(`
      Item No.|Description of work|Scheduled value
      1|Site|300
      1.1|Clearing|100
      1.2|Grading|200
      2|Permits|50
      |Grand total|350`);
    expect(places(preview)).toEqual(['1 Site: Clearing', '1 Site: Grading', ': Permits']);
    expect(preview).toMatchObject({ total: 35_000, statedTotal: 35_000 });
  });

  test.each([
    ['PA', 1, 'percent'],
    ['L.S.', 1, 'percent'],
    ['', 1, 'percent'],
    ['gl', 18, 'units'],
    ['m2', 1, 'units'],
    ['', 6, 'units'],
  ])('"%s" × %d is captured as %s', (unit, quantity, mode) => {
    expect(cells(`Description|Unit|Qty|Price\nWork|${unit}|${quantity}|5`).items[0].mode).toBe(mode);
  });
});

describe('chapters', () => {
  test('nest by their codes', () => {
    const preview = cells(`
      Item|Descripción|Und.|Metrado|Precio S/.|Parcial S/.
      01|ESTRUCTURAS||||70
      01.01|CONCRETO||||50
      01.01.01|Zapatas|m3|5|10|50
      01.02|Acero|kg|4|5|20
      02|ACABADOS||||9
      02.01|Pintura|m2|3|3|9`);
    expect(places(preview)).toEqual([
      '01 ESTRUCTURAS › 01.01 CONCRETO: Zapatas',
      '01 ESTRUCTURAS: Acero',
      '02 ACABADOS: Pintura',
    ]);
  });

  test('nest by their order where they have no codes', () => {
    const preview = cells(`
      Description|Unit|Qty|Rate
      Ground floor
      Walls
      Block|m2|1|1
      Floors
      Tile|m2|1|1
      Upper floor
      Roof
      Sheet|m2|1|1`);
    expect(places(preview)).toEqual([
      'Ground floor › Walls: Block',
      'Ground floor › Floors: Tile',
      'Upper floor › Roof: Sheet',
    ]);
  });

  test('are told from items by a column of kinds, and closed by a row with their code', () => {
    const preview = cells(`
      Código|Nat|Ud|Resumen|CanPres|PrPres|ImpPres
      N1|Capítulo||PLANTAS TIPO|2|30|60
      X7|Capítulo||Muros|1|20|20
      P1|Partida|m2|Bloque|2|10|20
      MO|Mano de obra|h|Peón|1|4|4
      |||X7|1|20|20
      P2|Partida||Limpieza|1|10|10
      |||N1|2|30|60
      |||OBRA|1|60|60`);
    expect(places(preview)).toEqual(['N1 PLANTAS TIPO › X7 Muros: Bloque', 'N1 PLANTAS TIPO: Limpieza']);
    expect(preview).toMatchObject({ total: 6_000, statedTotal: 6_000 });
  });

  test('come from a column, written once beside their first item', () => {
    const preview = cells(`
      Partida|Clave|Concepto|Unidad|Cantidad|P.U.
      Preliminares|PRE-1|Trazo|m2|1|1
      |PRE-2|Despalme|m2|1|1
      Acabados|ACA-1|Yeso|m2|1|1
      |ACA-2|Pintura|m2|1|1`);
    expect(places(preview)).toEqual([
      'Preliminares: Trazo',
      'Preliminares: Despalme',
      'Acabados: Yeso',
      'Acabados: Pintura',
    ]);
  });

  test('an unpriced row in a numbered list does not start one', () => {
    const preview = cells(`
      N°|Partida|Unidad|Cantidad|Precio Unit.|Subtotal
      A. PISOS
      1|Baldosa|m2|1|1|1
      2|Gradas||||0
      3|Zócalo|ml|1|1|1`);
    expect(places(preview)).toEqual(['A. PISOS: Baldosa', 'A. PISOS: Zócalo']);
    expect(leftOut(preview)).toEqual(['4 no_price']);
  });
});

describe('sheets and columns', () => {
  const HEADINGS = [
    'Item No.',
    'Item Description',
    'Estimated Quantity',
    'Units',
    'Unit Price',
    'Total Price',
  ];
  const BIDS = workbook({
    List: [HEADINGS, ['01', 'Paving', 10, 'SY'], ['02', 'Signs', 2, 'Each']],
    Bids: [
      ['Airport road', null, null, null, 'First bidder', null, 'Second bidder'],
      [...HEADINGS, 'Unit Price', 'Total Price'],
      ['01', 'Paving', 10, 'SY', 5, 50, 7, 70],
      [null, 'Total Amount Bid', null, null, null, 50, null, 70],
    ],
  });

  test("the sheet with prices is read, and the first bidder's", () => {
    expect(read(BIDS)).toMatchObject({
      total: 5_000,
      statedTotal: 5_000,
      table: { sheet: 'Bids', headerRow: 2 },
    });
  });

  test('the user can choose others', () => {
    const columns = { description: 1, quantity: 2, unitPrice: 6, amount: 7 };
    expect(read(BIDS, { sheet: 'Bids', columns })).toMatchObject({ total: 7_000, statedTotal: 7_000 });
    expect(read(BIDS, { sheet: 'List' }).questions).toEqual([{ about: 'columns' }]);
    expect(refusalOf(() => read(BIDS, { sheet: 'Other' }))).toBe('file_unreadable no_such_sheet');
  });

  test('headings may span two rows, and materials alone are not the price', () => {
    const preview = cells(`
      Concepto|Cantidad|Precio|Precio|Precio|Importe
      ||material|mano de obra|unitario|
      Muro|2|3|4|7|14`);
    expect(preview).toMatchObject({ total: 1_400, table: { headerRow: 2, columns: { unitPrice: 4 } } });
  });

  test('cells with no headings are told apart by what they hold', () => {
    const preview = cells(`
      1|Trabajos previos|ud|1|500|500
      2|"Roble" macizo en puertas|m2|2,5|40|100`);
    expect(preview.table.guessed).toBe(true);
    expect(preview.items).toMatchObject([
      { code: '1', description: 'Trabajos previos', unit: 'ud', amount: 50_000 },
      { description: '"Roble" macizo en puertas', quantity: 2.5, amount: 10_000 },
    ]);
    expect(amounts(cells('Paint the hall|350\nFix the gate|120'))).toEqual([
      ['Paint the hall', 35_000],
      ['Fix the gate', 12_000],
    ]);
  });
});
