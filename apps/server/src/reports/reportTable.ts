import type { PeriodReport, ReportFigures, ReportLine } from '@progress/api';
import { toMajorUnits } from '@progress/domain';
import type { CellValue } from 'hucre';
import { groupBy } from '../projects/ordering';
import { propertyTitle, type FileRequest } from './heading';
import { moneyCells, WRAPPED, type Column, type Table } from './sheet';
import { unitOf, WORDING } from './wording';

const FIGURES = ['contract', 'previous', 'period', 'toDate', 'balance'] as const;

/** The table that a contractor is paid from: each chapter's lines and subtotal, then the total. */
export function reportTable(report: PeriodReport, request: FileRequest): Omit<Table, 'heading'> {
  const words = WORDING[request.language];
  const money = moneyCells(report.currency);
  const hasProperties = report.lines.some((line) => line.propertyCode !== null);
  const ifProperties = <Cell>(cell: Cell): Cell[] => (hasProperties ? [cell] : []);
  const amounts = (figures: ReportFigures) => FIGURES.map((figure) => money.amount(figures[figure]));

  const columns: Column[] = [
    { title: words.code, width: 12 },
    { title: words.description, width: 55, style: WRAPPED },
    ...ifProperties({ title: propertyTitle(request), width: 16 }),
    { title: words.unit, width: 10 },
    { title: words.unitPrice, width: 16, numFmt: money.priceFormat },
    ...FIGURES.map((figure) => ({ title: `${words.quantity}\n${words.figures[figure]}`, width: 13 })),
    ...FIGURES.map((figure) => ({
      title: `${words.amount}\n${words.figures[figure]}`,
      width: 19,
      numFmt: money.amountFormat,
    })),
  ];
  const lineRow = (line: ReportLine): CellValue[] => [
    line.code || null,
    line.description,
    ...ifProperties(line.propertyCode ?? words.generalWorks),
    unitOf(line, words),
    toMajorUnits(line.unitPrice, report.currency),
    ...FIGURES.map((figure) => line.quantities[figure]),
    ...amounts(line),
  ];
  const blanks = Array<null>(columns.length - FIGURES.length - 2).fill(null);
  const totalRow = (label: string, figures: ReportFigures) => [null, label, ...blanks, ...amounts(figures)];

  const rows: CellValue[][] = [];
  const boldRows: number[] = [];
  const addBold = (row: CellValue[]) => boldRows.push(rows.push(row) - 1);
  const linesByChapter = groupBy(report.lines, (line) => line.chapter);
  const hasChapters = report.chapters.some(({ chapter }) => chapter !== '');
  for (const totals of report.chapters) {
    const name = totals.chapter || words.noChapter;
    if (hasChapters) addBold([null, name]);
    for (const line of linesByChapter.get(totals.chapter) ?? []) rows.push(lineRow(line));
    if (hasChapters) addBold(totalRow(`${words.subtotal} ${name}`, totals));
  }
  addBold(totalRow(words.total, report.totals));
  return { name: words.report, columns, rows, boldRows };
}
