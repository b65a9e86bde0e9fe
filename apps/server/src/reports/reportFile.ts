import { REPORT_LIMITS, type PeriodReport } from '@progress/api';
import { itemsOf } from '../budgets/itemSource';
import type { Database } from '../database/tables';
import { readSnapshot } from '../projects/projectLock';
import { headingOf, type FileRequest } from './heading';
import { requireWithin } from './limits';
import { reportFigures } from './periodReport';
import { reportTable } from './reportTable';
import { countUpTo } from './selection';
import { toWorkbook } from './sheet';
import { WORDING } from './wording';

export interface ReportRequest extends FileRequest {
  format: 'json' | 'xlsx';
  movedOnly: boolean;
}

export async function reportFile(db: Database, request: ReportRequest): Promise<Buffer> {
  const { project, selection, from = null, to = null } = request;
  // The kept count spares most projects the counting, and a huge one is refused before it is read.
  if (!request.movedOnly && project.itemCount > REPORT_LIMITS.lines) {
    const items = itemsOf(db, selection, selection.propertyId);
    requireWithin('lines', await countUpTo(db, items, REPORT_LIMITS.lines + 1));
  }
  const figures = await readSnapshot(db, (trx) => reportFigures(trx, selection, request.movedOnly));
  requireWithin('lines', figures.lines.length);
  const report: PeriodReport = {
    from,
    to,
    currency: project.currency,
    timeZone: project.timeZone,
    ...figures,
  };
  if (request.format === 'json') return Buffer.from(JSON.stringify(report));

  const heading = await headingOf(db, request, WORDING[request.language].report);
  return toWorkbook([{ ...reportTable(report, request), heading }]);
}
