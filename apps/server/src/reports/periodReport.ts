import type { PeriodReport, ReportFigures, ReportLine } from '@progress/api';
import { fromMicros, fullValue, isCapturable, toMicros } from '@progress/domain';
import type { Database } from '../database/tables';
import { sumOf } from '../ledger/ledger';
import { compareText, groupBy } from '../projects/ordering';
import { reportRows, type ReportRow } from './reportRows';
import type { Selection } from './selection';

function figures(contract: number, previous: number, period: number): ReportFigures {
  return { contract, previous, period, toDate: previous + period, balance: contract - previous - period };
}

const totalOf = (parts: ReportFigures[]): ReportFigures =>
  figures(
    sumOf(parts, (part) => part.contract),
    sumOf(parts, (part) => part.previous),
    sumOf(parts, (part) => part.period),
  );

/** Worked out in millionths, where adding and subtracting are exact. */
function quantitiesOf({ item, posted: { previousMicros, periodMicros } }: ReportRow): ReportFigures {
  const contract = isCapturable(item) ? fullValue(item) : 0;
  const toDate = previousMicros + periodMicros;
  return {
    contract,
    previous: fromMicros(previousMicros),
    period: fromMicros(periodMicros),
    toDate: fromMicros(toDate),
    balance: toDate === 0 ? contract : fromMicros(toMicros(contract) - toDate),
  };
}

function toLine(row: ReportRow, propertyCode: string | null): ReportLine {
  const { itemId, code, chapter, description, mode, unit, unitPrice, amount } = row.item;
  return Object.assign(
    {
      itemId,
      propertyCode,
      code,
      chapter,
      description,
      mode,
      unit,
      unitPrice,
      quantities: quantitiesOf(row),
    },
    figures(amount, row.posted.previous, row.posted.period),
  );
}

/** Lines in budget order, each chapter's together. The totals cover the lines that `movedOnly` leaves out too. */
export async function reportFigures(
  db: Database,
  selection: Selection,
  movedOnly: boolean,
): Promise<Pick<PeriodReport, 'lines' | 'chapters' | 'totals'>> {
  const properties = await db
    .selectFrom('property')
    .select(['id', 'code', 'sortKey'])
    .where('projectId', '=', selection.projectId)
    .execute();
  const byId = new Map<string | null, (typeof properties)[number]>(properties.map((row) => [row.id, row]));
  const sortKeyOf = ({ item }: ReportRow) => byId.get(item.propertyId)?.sortKey ?? '';

  const lines = (await reportRows(db, selection))
    .sort((a, b) => a.item.position - b.item.position || compareText(sortKeyOf(a), sortKeyOf(b)))
    .map((row) => toLine(row, byId.get(row.item.propertyId)?.code ?? null));
  const byChapter = groupBy(lines, (line) => line.chapter);
  const chapters = [...byChapter].map(([chapter, ofChapter]) => ({ chapter, ...totalOf(ofChapter) }));
  return {
    lines: [...byChapter.values()]
      .flat()
      .filter((line) => !movedOnly || line.period !== 0 || line.quantities.period !== 0),
    chapters,
    totals: totalOf(chapters),
  };
}
