import { utils, write } from '@e965/xlsx';
import { toMajorUnits } from '@progress/domain';
import { liveLines } from '../budgets/lineRows';
import { listModels } from '../budgets/models';
import { connect, type StorageSettings } from '../database/connect';
import type { Database } from '../database/tables';
import { sumOf } from '../ledger/ledger';
import { readProject } from '../projects/openProject';
import { sortedBy } from '../projects/ordering';
import { readSnapshot } from '../projects/projectLock';
import { liveProperties } from '../projects/propertyRows';
import { MODE_NAMES } from './modes';
import { LOT_SHEET_NAMES } from './sheets/readWorkbook';

/** Every heading is one that the readers know. */
const WORDS = {
  en: {
    budget: 'Budget',
    lines: [
      'Property',
      'House model',
      'Chapter',
      'Code',
      'Description',
      'Progress mode',
      'Unit',
      'Quantity',
      'Unit price',
      'Amount',
    ],
    lots: ['Code', 'Block', 'Description', 'House model'],
  },
  es: {
    budget: 'Presupuesto',
    lines: [
      'Propiedad',
      'Modelo de vivienda',
      'Capítulo',
      'Código',
      'Descripción',
      'Modo de avance',
      'Unidad',
      'Cantidad',
      'Precio unitario',
      'Importe',
    ],
    lots: ['Código', 'Manzana', 'Descripción', 'Modelo de vivienda'],
  },
};

interface ExportJob {
  storage: StorageSettings;
  projectId: string;
  language: keyof typeof WORDS;
}

async function readBudget(db: Database, projectId: string) {
  return {
    project: await readProject(db, projectId),
    lines: await liveLines(db, projectId).selectAll().orderBy('position').execute(),
    lots: await liveProperties(db, projectId).selectAll().execute(),
    models: await listModels(db, projectId),
  };
}

/** Strings become text cells, so a description such as =1+1 is never a formula. */
function sheetOf(rows: (string | number | null | undefined)[][], widths: number[]) {
  return { ...utils.aoa_to_sheet(rows, { dense: true }), '!cols': widths.map((wch) => ({ wch })) };
}

export async function exportBudget({ storage, projectId, language }: ExportJob): Promise<Buffer> {
  const db = await connect(storage);
  const { project, lines, lots, models } = await readSnapshot(db, (trx) =>
    readBudget(trx, projectId),
  ).finally(() => db.destroy());
  const words = WORDS[language];
  const money = (minor: number) => toMajorUnits(minor, project.currency);
  const nameOf = new Map<string | null, string>([
    ...lots.map(({ id, code }) => [id, code] as const),
    ...models.map(({ id, name }) => [id, name] as const),
  ]);

  const lineRows = lines.map((line) => [
    nameOf.get(line.propertyId),
    nameOf.get(line.modelId),
    line.chapter,
    line.code,
    line.description,
    MODE_NAMES[language][line.mode],
    line.unit,
    line.quantity,
    money(line.unitPrice),
    money(line.amount),
  ]);
  const total = [
    null,
    null,
    null,
    null,
    'Total',
    null,
    null,
    null,
    null,
    money(sumOf(lines, (line) => line.amount)),
  ];
  const lotRows = sortedBy(lots, (lot) => lot.sortKey).map((lot) => [
    lot.code,
    lot.block,
    lot.description,
    nameOf.get(lot.modelId),
  ]);

  const book = utils.book_new(
    sheetOf([words.lines, ...lineRows, total], [12, 18, 32, 12, 60, 16, 8, 12, 16, 16]),
    words.budget,
  );
  if (lots.length > 0) {
    utils.book_append_sheet(
      book,
      sheetOf([words.lots, ...lotRows], [14, 12, 40, 20]),
      LOT_SHEET_NAMES[language],
    );
  }
  return write(book, { type: 'buffer', bookType: 'xlsx', compression: true }) as Buffer;
}
