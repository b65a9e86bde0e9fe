import { ApiError, budgetPreview, newItems } from '@progress/api';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { amounts, leftOut, places, read, refusalOf } from './sampleFiles';

const BUDGET = String.raw`~V|Autor|FIEBDC-3/2020|Programa||ANSI|Presupuesto|2|
~K|\2\2\3\2\2\2\2\EUR\|0|
~C|OBRA##||Plaza|377.5||0|
~D|OBRA##|01\1\1\02#\\2\|
~C|01#||Demolición|||0|
~D|01#
|EXC\\10
\SUB\1\1\|
~Y|01#|PA1\1\\|
~C|SUB||Baños|||0|
~D|SUB|EXC\2\.5\|
~M|SUB\EXC|1\|1||
~C|02#||Jardín|||0|
~D|02#|ARB\1\3\|
~C|EXC|m3|Excavación|12.5||0|
~D|EXC|PEON\1\9\|
~C|ARB|ud||0||0|
~T|ARB|Árbol de
sombra|
~D|ARB|PEON\1\1.5\%AUX\1\0.1\|
~C|PEON|h|Peón|10||1|
~C|%AUX|%|Medios auxiliares|10||0|
~C|PA1|PA|Limpieza|141||0|
~Z|un registro desconocido|`;

const bc3 = (text, encoding = 'cp1252') =>
  read(iconv.encode(text, encoding), { name: 'obra.BC3', currency: 'EUR' });

test("reads chapters, reused codes, appended lines, prices from breakdowns and a chapter's quantity", () => {
  const preview = bc3(BUDGET);
  expect(places(preview)).toEqual([
    '01 Demolición: Excavación',
    '01 Demolición › SUB Baños: Excavación',
    '01 Demolición: Limpieza',
    '02 Jardín: Árbol de sombra',
  ]);
  expect(preview.items).toMatchObject([
    { quantity: 10, unitPrice: 1_250 },
    { quantity: 1 },
    { mode: 'percent', amount: 14_100 },
    { quantity: 6, unitPrice: 1_650 },
  ]);
  expect(preview).toMatchObject({ total: 37_750, statedTotal: 37_750, skipped: [] });
});

test('adds indirect cost to each price, which is rounded before it multiplies', () => {
  const preview = bc3(BUDGET.replace('EUR\\|0|', 'EUR\\|3\\13\\6|'));
  expect(preview.items[0]).toMatchObject({ unitPrice: 1_288, amount: 12_880 });
  expect(preview.indirectCost).toBe(3);
});

test.each([
  ['code page 850, when it names none', () => bc3(BUDGET.replace('ANSI', ''), 'cp850')],
  ['UTF-8, though it says ANSI', () => bc3(BUDGET, 'utf8')],
  ['UTF-8 that was saved twice', () => bc3(Buffer.from(BUDGET).toString('latin1'), 'utf8')],
  ['a file with another name', () => read(BUDGET, { name: 'obra.txt' })],
])('keeps the accents of %s', (_, preview) => {
  expect(amounts(preview())).toEqual(amounts(bc3(BUDGET)));
});

test('lists lines that it cannot take', () => {
  const preview = bc3(`${BUDGET}\n~Y|02#|NADA\\1\\1\\EXC\\1\\-2\\EXC\\1\\dos\\|`);
  expect(leftOut(preview)).toEqual(['25 unknown_code', '25 negative', '25 unreadable_number']);
});

test('refuses a certificate, a file with no budget, a loop and an endless tree', () => {
  const levels = Array.from(
    { length: 30 },
    (_, level) => `~D|N${level}#|N${level + 1}#\\\\\\N${level + 1}#\\\\\\|`,
  );
  expect(refusalOf(() => bc3(BUDGET.replace('Presupuesto|2|', 'Enero|3|')))).toBe(
    'file_unreadable bc3_certificate',
  );
  expect(refusalOf(() => bc3('~V||FIEBDC-3/2020|'))).toBe('file_unreadable bc3_no_budget');
  expect(refusalOf(() => bc3(`${BUDGET}~Y|SUB|01\\1\\1\\|`))).toBe('file_unreadable bc3_loop');
  expect(refusalOf(() => bc3(levels.join('\n')))).toBe('file_too_complex rows');
});

test('a damaged file gives valid items or a clear refusal, never a crash', () => {
  const pieces = BUDGET.split(/(?<=[|\\~])/);
  const junk = fc.oneof(
    fc.constantFrom(
      '',
      '~',
      '|',
      '\\',
      '#',
      '##',
      '-1\\',
      '1e99|',
      '1e99\\',
      '\0',
      '%',
      'OBRA\\',
      '~D|',
      '~K|',
    ),
    fc.constantFrom(...pieces),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const damage = fc.array(fc.tuple(fc.nat(pieces.length - 1), junk), { minLength: 1, maxLength: 25 });
  fc.assert(
    fc.property(damage, (changes) => {
      const damaged = Object.assign([...pieces], Object.fromEntries(changes)).join('');
      let preview;
      try {
        preview = bc3(damaged, 'utf8');
      } catch (error) {
        expect(error).toBeInstanceOf(ApiError);
        return;
      }
      budgetPreview.parse(preview);
      newItems.parse(preview.items);
      expect(preview.total).toBe(preview.items.reduce((sum, { amount }) => sum + amount, 0));
    }),
    { seed: 3, numRuns: 2_000 },
  );
});

describe('two chapters with one code', () => {
  const start = String.raw`~C|OBRA##||Planta|130||0|~C|A|m|Asfalto|10||0|~C|T|m|Tubo|4||0|`;
  const root = (mentions) => `~D|OBRA|${'2\\1\\1\\'.repeat(mentions)}|`;
  const [roads, water] = ['~C|2#||Viales|110||0|', '~C|2#||Agua|20||0|'];
  const [asphalt, pipe] = [String.raw`|2|A\1\11\|`, String.raw`|2|T\1\5\|`];

  test.each([
    ['appended lines', `${roads}~Y${asphalt}${water}~Y${pipe}`],
    ['lists of their own', `${roads}~D${asphalt}${water}~D${pipe}`],
    ['all titles first', `${roads}${water}~D${asphalt}~D${pipe}`],
  ])('stay apart and count once each, with %s', (_, chapters) => {
    const preview = bc3(start + root(2) + chapters);
    expect(places(preview)).toEqual(['2 Viales: Asfalto', '2 Agua: Tubo']);
    expect(preview).toMatchObject({ total: 13_000, statedTotal: 13_000 });
  });

  test('are one renamed chapter when it is listed once', () => {
    const preview = bc3(`${start}${root(1)}${roads}~Y${asphalt}${water}~Y${pipe}`);
    expect(places(preview)).toEqual(['2 Agua: Asfalto', '2 Agua: Tubo']);
  });

  test('are refused when it cannot be told which is meant', () => {
    expect(refusalOf(() => bc3(`${start}${root(3)}${roads}~Y${asphalt}${water}~Y${pipe}`))).toBe(
      'file_unreadable bc3_shared_code',
    );
  });
});
