import type { ColumnChoice } from '@progress/api';
import type { Sheet } from '../files/cells';
import { unreadable } from '../files/refusals';

export interface TableChoices<Part extends string> {
  headerRow?: number;
  columns?: ColumnChoice<Part>;
}

function outranks(merits: number[], others: number[]): boolean {
  const at = merits.findIndex((merit, index) => merit !== others[index]);
  return (merits[at] ?? 0) > (others[at] ?? 0);
}

/** Reads every sheet, then takes the one that the user named, or else the first with the best merits. */
export function chooseSheet<Part extends string, Reading extends { sheet: Sheet }>(
  sheets: Sheet[],
  { sheet: name, headerRow, columns }: TableChoices<Part> & { sheet?: string },
  merits: (reading: Reading) => number[],
  read: (sheet: Sheet, choices: TableChoices<Part>) => Reading,
): { chosen: Reading; readings: Reading[] } {
  const choices = { headerRow, columns };
  const readings = sheets.map((sheet) => read(sheet, !name || sheet.name === name ? choices : {}));
  const chosen = name
    ? readings.find(({ sheet }) => sheet.name === name)
    : readings.reduce((best, reading) => (outranks(merits(reading), merits(best)) ? reading : best));
  if (!chosen) throw unreadable('no_such_sheet');
  return { chosen, readings };
}
