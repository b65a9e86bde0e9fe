import { REPORT_LIMITS } from '@progress/api';
import { toMajorUnits } from '@progress/domain';
import { liveLines } from '../budgets/lineRows';
import { listModels } from '../budgets/models';
import type { Database } from '../database/tables';
import { withOwnConnection } from '../jobs/ownConnection';
import { sumOf } from '../ledger/ledger';
import { readProject } from '../projects/openProject';
import { sortedBy } from '../projects/ordering';
import { readSnapshot } from '../projects/projectLock';
import { liveProperties } from '../projects/propertyRows';
import { requireWithin } from '../reports/limits';
import { countUpTo } from '../reports/selection';
import { moneyCells, toWorkbook, type Column } from '../reports/sheet';
import { MODE_NAMES } from './modes';
import { TERMS } from './revision/plan';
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

interface ExportRequest {
  projectId: string;
  language: keyof typeof WORDS;
}

async function readBudget(db: Database, projectId: string) {
  requireWithin('lines', await countUpTo(db, liveLines(db, projectId), REPORT_LIMITS.lines + 1));
  return {
    project: await readProject(db, projectId),
    lines: await liveLines(db, projectId)
      .select([...TERMS, 'amount', 'propertyId', 'modelId'])
      .orderBy('position')
      .execute(),
    lots: await liveProperties(db, projectId).selectAll().execute(),
    models: await listModels(db, projectId),
  };
}

const LINE_WIDTHS = [12, 18, 32, 12, 60, 16, 8, 12, 16, 16];
const LOT_WIDTHS = [14, 12, 40, 20];

const columnsOf = (titles: string[], widths: number[], formats: Record<number, string> = {}): Column[] =>
  titles.map((title, at) => ({ title, width: widths[at], numFmt: formats[at] }));

async function budgetWorkbook(db: Database, { projectId, language }: ExportRequest): Promise<Buffer> {
  const { project, lines, lots, models } = await readSnapshot(db, (trx) => readBudget(trx, projectId));
  const words = WORDS[language];
  const { priceFormat, amountFormat } = moneyCells(project.currency);
  const money = (minor: number) => toMajorUnits(minor, project.currency);
  const names = new Map<string | null, string>([
    ...lots.map(({ id, code }) => [id, code] as const),
    ...models.map(({ id, name }) => [id, name] as const),
  ]);
  const nameOf = (id: string | null) => names.get(id) ?? null;

  const rows = lines.map((line) => [
    nameOf(line.propertyId),
    nameOf(line.modelId),
    line.chapter,
    line.code,
    line.description,
    MODE_NAMES[language][line.mode],
    line.unit,
    line.quantity,
    money(line.unitPrice),
    money(line.amount),
  ]);
  const total = money(sumOf(lines, (line) => line.amount));
  const budget = {
    name: words.budget,
    heading: [project.name],
    columns: columnsOf(words.lines, LINE_WIDTHS, { 8: priceFormat, 9: amountFormat }),
    rows: [...rows, [null, null, null, null, 'Total', null, null, null, null, total]],
    boldRows: [rows.length],
  };
  const properties = {
    name: LOT_SHEET_NAMES[language],
    heading: [project.name],
    columns: columnsOf(words.lots, LOT_WIDTHS),
    rows: sortedBy(lots, (lot) => lot.sortKey).map((lot) => [
      lot.code,
      lot.block,
      lot.description,
      nameOf(lot.modelId),
    ]),
  };
  return toWorkbook(lots.length > 0 ? [budget, properties] : [budget]);
}

export const exportBudget = withOwnConnection(budgetWorkbook);
