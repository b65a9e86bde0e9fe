import type { PeriodReport } from '@progress/api';
import type { Database } from '../database/tables';
import { readSnapshot } from '../projects/projectLock';
import { headingOf, type FileRequest } from './heading';
import { reportFigures } from './periodReport';
import { reportTable } from './reportTable';
import { toWorkbook } from './sheet';
import { WORDING } from './wording';

export interface ReportRequest extends FileRequest {
  format: 'json' | 'xlsx';
  movedOnly: boolean;
}

export async function reportFile(db: Database, request: ReportRequest): Promise<Buffer> {
  const { project, selection, from = null, to = null } = request;
  const figures = await readSnapshot(db, (trx) => reportFigures(trx, selection, request.movedOnly));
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
