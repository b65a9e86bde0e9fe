import type { BudgetFileQuery, BudgetPreview } from '@progress/api';
import { readBc3 } from './bc3/readBc3';
import { openSheets } from './files/openSheets';
import { readWorkbook } from './sheets/readWorkbook';

const BC3_START = /^[^|]{0,8}~[VKCD]\|/;

export function readBudgetFile({ bytes, query }: { bytes: Buffer; query: BudgetFileQuery }): BudgetPreview {
  const isBc3 = /\.bc3$/i.test(query.name) || BC3_START.test(bytes.toString('latin1', 0, 16));
  return isBc3 && bytes.length > 0 ? readBc3(bytes, query.currency) : readWorkbook(openSheets(bytes), query);
}
