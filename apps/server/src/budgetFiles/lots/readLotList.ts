import type {
  ColumnChoice,
  Lot,
  LotColumn,
  LotFileQuery,
  LotPreview,
  SkippedRow,
  SkipReason,
} from '@progress/api';
import { LIMITS } from '@progress/domain';
import { cellAt, cellText, isBlank, rowText, shorten, type Row, type Sheet } from '../files/cells';
import { openSheets } from '../files/openSheets';
import { pastLimit } from '../files/refusals';
import { MODEL_HEADING } from '../sheets/vocabulary';
import { chooseSheet, type TableChoices } from '../tables/chooseSheet';
import {
  columnChoices,
  columnsNamed,
  columnsOf,
  columnTexts,
  findHeader,
  repeatsHeader,
  sampleRows,
  type Header,
  type Vocabulary,
} from '../tables/header';

type Columns = ColumnChoice<LotColumn>;

const NUMBER = '(n|no|nro|num|numero|number|#|id|code|codigo)';
const LOT = '(lotes?|lots?|solar|parcela|plot|casa|house|vivienda|tramo|section|propiedad|property)';
const LOT_HEADINGS: Vocabulary<LotColumn> = {
  code: [
    /^(codigo|code|clave|cod)$/,
    new RegExp(`^(${NUMBER} (de |del )?)?${LOT}( ${NUMBER})?$`),
    /^(id|unidad|unit|ref|referencia)$/,
    new RegExp(`^${NUMBER}$`),
  ],
  block: [/^(manzana|mza?|mzna|block|bloque|cuadra)\b/],
  description: [/^(descripcion|description)\b/, /^(nombre|name|direccion|address)$/, /^(tipo|type|uso|use)$/],
  model: [MODEL_HEADING, /^(modelo|model|house type|tipo de (vivienda|casa)|tipologia)$/],
};

function findColumns(header: Header, sample: Row[]): Columns {
  const filled = (column: number) => columnTexts(sample, column).length;
  const named = (part: LotColumn) => columnsNamed(header.headings, LOT_HEADINGS[part]);
  if (header.row === 0) {
    const [code, description] = columnsOf(sample).filter((column) => filled(column) * 2 > sample.length);
    return { code, description };
  }
  const [block, model] = [named('block')[0], named('model')[0]];
  const description = named('description').toSorted((a, b) => filled(b) - filled(a))[0];
  const others = columnsOf(sample).filter((column) => ![block, model].includes(column));
  return { code: [...named('code'), ...others].find(filled), block, description, model };
}

/** Where each block numbers its lots from 1, a lot is known by both: "A-1". */
function qualified(lots: (Lot & { row: number })[]) {
  const blockOf = new Map(lots.map(({ code, block }) => [code, block]));
  if (lots.every(({ code, block }) => blockOf.get(code) === block)) return lots;
  return lots.map((lot) =>
    lot.block ? { ...lot, code: shorten(`${lot.block}-${lot.code}`, LIMITS.shortText) } : lot,
  );
}

export function readLotSheet(sheet: Sheet, choices: TableChoices<LotColumn>) {
  const header = findHeader(sheet.rows, LOT_HEADINGS, { chosenRow: choices.headerRow, fewestParts: 1 });
  const columns = choices.columns ?? findColumns(header, sampleRows(sheet.rows, header));
  const skipped: SkippedRow[] = [];
  const skip = (row: number, reason: SkipReason) => {
    skipped.push({ row, reason, text: rowText(sheet.rows[row - 1] ?? []) });
    return [];
  };

  const found = sheet.rows.flatMap((cells, index) => {
    const row = index + 1;
    const text = (part: LotColumn, length: number = LIMITS.shortText) =>
      shorten(cellText(cellAt(cells, columns[part])), length);
    if (isBlank(cells) || row === header.row) return [];
    if (row < header.row) return skip(row, 'title');
    if (repeatsHeader(cells, header)) return skip(row, 'heading');
    if (!/[\p{L}\p{N}]/u.test(text('code'))) return skip(row, 'no_code');
    if (/^(sub ?)?total(es|s)?\b/i.test(text('code'))) return skip(row, 'subtotal');
    return {
      row,
      code: text('code'),
      description: text('description', LIMITS.longText),
      block: columns.block === undefined ? undefined : text('block'),
      modelName: text('model') || undefined,
    };
  });

  const seen = new Set<string>();
  const lots = qualified(found).flatMap(({ row, ...lot }): Lot | Lot[] => {
    if (seen.has(lot.code.toLowerCase())) return skip(row, 'repeated_code');
    seen.add(lot.code.toLowerCase());
    return lot;
  });
  return { sheet, header, columns, lots, skipped: skipped.sort((a, b) => a.row - b.row) };
}

export function readLotList({ bytes, query }: { bytes: Buffer; query: LotFileQuery }): LotPreview {
  const { chosen, readings } = chooseSheet(
    openSheets(bytes),
    query,
    ({ sheet, header, columns, lots }: ReturnType<typeof readLotSheet>) =>
      [!sheet.hidden, header.row > 0, columns.block !== undefined, lots.length].map(Number),
    readLotSheet,
  );
  const { sheet, header, columns, lots, skipped } = chosen;
  if (lots.length > LIMITS.propertiesPerRequest) throw pastLimit('lots', LIMITS.propertiesPerRequest);
  return {
    lots,
    skipped,
    table: {
      sheet: sheet.name,
      sheets: readings.map((reading) => ({ name: reading.sheet.name, count: reading.lots.length })),
      headerRow: header.row,
      columns,
      choices: columnChoices(sheet.rows, header),
      guessed: header.row === 0 && !query.columns,
    },
  };
}
