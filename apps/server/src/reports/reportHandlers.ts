import type { Database } from '../database/tables';
import type { Call, Handlers, ProjectScope } from '../http/handler';
import { readProject } from '../projects/openProject';
import { offerWorkbook } from './download';
import { executedDays } from './executedDays';
import { ledgerPage } from './ledgerPage';
import { periodOf } from './period';
import type { Selection } from './selection';
import { timelinePage } from './timeline';
import { WORDING } from './wording';
import { makeReport, makeTrail } from './workload';

async function select(
  db: Database,
  { projectId, access }: ProjectScope,
  query: Call<'listTimeline'>['query'],
) {
  const project = await readProject(db, projectId);
  const { propertyId, userId } = query;
  const selection: Selection = {
    projectId,
    access,
    period: periodOf(query, project.timeZone),
    propertyId,
    userId,
  };
  return { project, selection };
}

export const reportHandlers = {
  listLedger: async ({ scope, user, query }, { db }) =>
    ledgerPage(db, (await select(db, scope, query)).selection, user.id, query),

  listExecutedDays: ({ scope, query }, { db }) => executedDays(db, scope, query),

  listTimeline: async ({ scope, query }, { db }) =>
    timelinePage(db, (await select(db, scope, query)).selection, query.cursor),

  getReport: async ({ scope, query, reply }, services) => {
    const request = { ...query, ...(await select(services.db, scope, query)) };
    const file = await makeReport(services, request);
    if (query.format === 'json') reply.type('application/json');
    else offerWorkbook(reply, [WORDING[query.language].report, request.project.name, query.from, query.to]);
    return file;
  },

  exportTrail: async ({ scope, query, reply }, services) => {
    const request = { ...query, ...(await select(services.db, scope, query)) };
    const file = await makeTrail(services, request);
    offerWorkbook(reply, [WORDING[query.language].trail, request.project.name, query.from, query.to]);
    return file;
  },
} satisfies Partial<Handlers>;
