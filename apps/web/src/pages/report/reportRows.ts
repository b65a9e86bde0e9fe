import type { PeriodReport, ReportLine } from '@progress/api';

export const FIGURES = ['contract', 'previous', 'period', 'toDate', 'balance'] as const;

type Chapter = PeriodReport['chapters'][number];
/** A chapter's totals, which head its lines, or one of those lines. */
export interface ReportRow {
  chapter: Chapter;
  line?: ReportLine;
}

export function reportRows({ chapters, lines }: PeriodReport): ReportRow[] {
  const groups = new Map(
    chapters.map((chapter) => [chapter.chapter, { chapter, lines: [] as ReportLine[] }]),
  );
  for (const line of lines) groups.get(line.chapter)?.lines.push(line);
  return [...groups.values()].flatMap(({ chapter, lines }) => [
    { chapter },
    ...lines.map((line) => ({ chapter, line })),
  ]);
}

/** A page that starts inside a chapter repeats its heading. */
export function pageOfRows(rows: readonly ReportRow[], page: number, size: number): ReportRow[] {
  const shown = rows.slice((page - 1) * size, page * size);
  const [first] = shown;
  return first?.line ? [{ chapter: first.chapter }, ...shown] : shown;
}
