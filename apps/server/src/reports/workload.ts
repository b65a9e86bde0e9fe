import { REPORT_LIMITS } from '@progress/api';
import { shapePoints } from '@progress/domain';
import { itemsOf } from '../budgets/itemSource';
import { runJob } from '../jobs/runJob';
import { fenceOf } from '../projects/projectView';
import type { Services } from '../services';
import type { FileRequest } from './heading';
import { requireWithin } from './limits';
import type { ReportRequest } from './reportFile';
import { countUpTo, selectedLedger, wholeLedger } from './selection';

/** What the server's own thread gets through in some tens of milliseconds. More goes to a job. */
const QUICK = { json: 2_000, xlsx: 400, ledgerRows: 4_000, trailRows: 200, stationSteps: 5_000 };

// The writers are loaded on demand, which keeps the spreadsheet library out of a server that needs none.
export async function makeReport({ db, storage }: Services, request: ReportRequest): Promise<Buffer> {
  const { selection, format } = request;
  const isQuick =
    (await countUpTo(db, itemsOf(db, selection, selection.propertyId), QUICK[format])) < QUICK[format] &&
    (await countUpTo(db, wholeLedger(db, selection), QUICK.ledgerRows)) < QUICK.ledgerRows;
  return isQuick
    ? (await import('./reportFile')).reportFile(db, request)
    : runJob('report', { storage, request }, 'report_too_large');
}

export async function makeTrail({ db, storage }: Services, request: FileRequest): Promise<Buffer> {
  const rows = await countUpTo(db, selectedLedger(db, request.selection), REPORT_LIMITS.trailRows + 1);
  requireWithin('trailRows', rows);
  const { siteShape } = fenceOf(request.project);
  const stationSteps = siteShape ? rows * shapePoints(siteShape).length : 0;
  const isQuick = rows < QUICK.trailRows && stationSteps < QUICK.stationSteps;
  return isQuick
    ? (await import('./trailFile')).trailFile(db, request)
    : runJob('trail', { storage, request }, 'report_too_large');
}
