import { IMPORT_LIMITS, newItems } from '@progress/api';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { amounts, leftOut, pasted, read, refusalOf, workbook } from './sampleFiles';

const ROWS = [
  ['Código', 'Descripción', 'Unidad', 'Cantidad', 'Precio unitario', 'Importe'],
  ['1', 'CIMENTACIÓN'],
  ['1.1', 'Excavación; a mano', 'm³', 12.5, 1250.4, 15630],
  ['1.2', 'Hormigón, tubo de 2"', 'm³', 1200, 98.755, 118506],
  ['2', 'ALBAÑILERÍA'],
  ['2.1', 'Limpieza de baños', 'PA', 1, 4500, 4500],
  ['', 'Total', '', '', '', 138636],
];
const ITEMS = [
  {
    code: '1.1',
    chapter: '1 CIMENTACIÓN',
    description: 'Excavación; a mano',
    mode: 'units',
    unit: 'm³',
    quantity: 12.5,
    unitPrice: 125_040,
  },
  {
    code: '1.2',
    chapter: '1 CIMENTACIÓN',
    description: 'Hormigón, tubo de 2"',
    quantity: 1200,
    unitPrice: 9875.5,
  },
  {
    code: '2.1',
    chapter: '2 ALBAÑILERÍA',
    description: 'Limpieza de baños',
    mode: 'percent',
    amount: 450_000,
  },
];
const BUDGET = { items: ITEMS, total: 13_863_600, statedTotal: 13_863_600, questions: [], notices: [] };

describe('the same budget', () => {
  test.each(['xlsx', 'xls', 'ods'])('reads alike as %s', (type) => {
    expect(read(workbook({ Obra: ROWS }, type))).toMatchObject(BUDGET);
  });

  test('reads alike with any separator, number format, encoding, case, title and empty rows', () => {
    const style = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
      useGrouping: fc.boolean(),
      symbol: fc.constantFrom('', '$ ', 'USD '),
      encoding: fc.constantFrom('utf8', 'cp1252', 'utf16le', 'utf16be'),
      recase: fc.constantFrom('toUpperCase', 'toLowerCase'),
      title: fc.constantFrom([], [['Presupuesto de obra, fase 2'], [], ['Fecha:', '01/02/2027']]),
      spaced: fc.boolean(),
    });
    fc.assert(
      fc.property(
        style,
        ({ delimiter, newline, locale, useGrouping, symbol, encoding, recase, title, spaced }) => {
          const written = (cell, column) =>
            typeof cell === 'number'
              ? (column > 3 ? symbol : '') +
                cell.toLocaleString(locale, { useGrouping }).replace(/\s/g, '\u00a0')
              : cell;
          const body = ROWS.slice(1).flatMap((row) => (spaced ? [[], row.map(written)] : [row.map(written)]));
          const text = Papa.unparse([...title, ROWS[0].map((heading) => heading[recase]()), ...body], {
            delimiter,
            newline,
          });
          const bytes = iconv.encode(text, encoding, { addBOM: encoding.startsWith('utf16') || spaced });
          expect(read(bytes)).toMatchObject(BUDGET);
        },
      ),
      { seed: 5, numRuns: 150 },
    );
  });

  test('gives items that a project accepts', () => {
    expect(newItems.parse(read(workbook({ Obra: ROWS })).items)).toHaveLength(3);
  });
});

describe('numbers', () => {
  const AMBIGUOUS = pasted(`
    Description|Qty|Unit price
    Doors|2|1.500
    Locks|4|80`);

  test('one that could be either is asked about, and left out until it is answered', () => {
    const preview = read(AMBIGUOUS);
    expect(preview.questions).toEqual([
      { about: 'decimalMark', row: 2, text: '1.500', point: 1.5, comma: 1500 },
    ]);
    expect(leftOut(preview)).toEqual(['2 ambiguous_number']);
    expect(read(AMBIGUOUS, { decimalMark: 'comma' }).total).toBe(332_000);
    expect(read(AMBIGUOUS, { decimalMark: 'point' }).total).toBe(32_300);
  });

  test("the file's other numbers, its arithmetic or a currency with no cents settle it", () => {
    expect(read(`${AMBIGUOUS}\nTrim\t2,5\t10`).total).toBe(334_500);
    expect(read(pasted('Description|Qty|Price|Amount\nBricks|1.500|2|3000')).total).toBe(300_000);
    expect(read(AMBIGUOUS, { currency: 'CLP' }).total).toBe(3_320);
  });

  test('a file that mixes both marks is asked about', () => {
    expect(read(`${AMBIGUOUS}\nTrim\t2,5\t10.25`).questions).toHaveLength(1);
  });

  test('each line is rounded half up, with no floating-point error', () => {
    const rows = [
      ['Item', 'Qty', 'Rate'],
      ['Bolts', 1, 1.005],
      ['Wire', 3, 0.1 + 0.2],
    ];
    expect(amounts(read(workbook({ Bill: rows })))).toEqual([
      ['Bolts', 101],
      ['Wire', 90],
    ]);
  });

  test('a code keeps the digits that its cell shows', () => {
    const rows = [
      ROWS[0],
      [{ t: 'n', v: 1.1, z: '0.00' }, 'Muro', 'm2', 2, 3],
      [{ t: 'n', v: 7, z: '000' }, 'Piso', 'm2', 2, 3],
    ];
    expect(read(workbook({ Obra: rows })).items.map(({ code }) => code)).toEqual(['1.10', '007']);
  });

  test('a number split by an unquoted comma is left out, not misread', () => {
    expect(leftOut(read('Description,Qty,Price\nWall,2,5,10\nFloor,1,3'))).toEqual(['2 extra_cells']);
  });
});

describe('a file that cannot be read says why', () => {
  const tooManyRows = `Item;Qty;Price\n${'Wall;1;2\n'.repeat(IMPORT_LIMITS.rows)}`;
  function inflatedWorkbook() {
    const bytes = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(10) }, { level: 0 }));
    bytes.writeUInt32LE(IMPORT_LIMITS.unpackedBytes + 1, bytes.indexOf('PK\x01\x02') + 24);
    return bytes;
  }

  test.each([
    ['file_unreadable empty', ''],
    ['file_unreadable empty', ' \n;;\n'],
    ['file_unreadable not_a_table', '%PDF-1.7 budget'],
    ['file_unreadable damaged', workbook({ Obra: ROWS }).subarray(0, 900)],
    ['file_unreadable open_quote', 'Item,Qty,Price\n"Wall,1,2\nFloor,1,2'],
    ['file_too_complex rows', tooManyRows],
    [
      'file_too_complex rows',
      zipSync({ 'sheet1.xml': Buffer.from('<row><c><v>1</v></c></row>'.repeat(IMPORT_LIMITS.rows + 1)) }),
    ],
    ['file_too_complex unpacked_bytes', inflatedWorkbook()],
  ])('%s', (refusal, content) => {
    expect(refusalOf(() => read(content))).toBe(refusal);
  });
});
