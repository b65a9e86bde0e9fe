import { buffer } from 'node:stream/consumers';
import type { Handlers } from '../http/handler';
import { runJob } from '../jobs/runJob';
import { readProject, writeOpenProject } from '../projects/openProject';
import { offerWorkbook } from '../reports/download';
import { Owners } from './revision/owners';

export const importHandlers = {
  async previewBudgetFile({ body, query, reply }) {
    const preview = await runJob('previewBudgetFile', { bytes: await buffer(body), query });
    reply.type('application/json');
    return preview;
  },

  async previewLotFile({ body, query, reply }) {
    const preview = await runJob('previewLotFile', { bytes: await buffer(body), query });
    reply.type('application/json');
    return preview;
  },

  compareBudget: async ({ body, scope: { projectId } }, { storage }) =>
    runJob('compareBudget', { storage, request: { projectId, json: await buffer(body) } }),

  importBudget: async ({ body, user, scope: { projectId } }, { storage, now }) =>
    runJob('importBudget', {
      storage,
      request: { projectId, json: await buffer(body), actorId: user.id, at: now() },
    }),

  importLots: ({ body: { lots }, scope: { projectId } }, services) =>
    writeOpenProject(services, projectId, async (write) => {
      const owners = await Owners.of(write.trx, projectId);
      for (const lot of lots) owners.lot(lot);
      await owners.storeNew(write);
      return { added: owners.newLots.size, existing: lots.length - owners.newLots.size };
    }),

  async exportBudget({ query: { language }, scope: { projectId }, reply }, { db, storage }) {
    const { name } = await readProject(db, projectId);
    const workbook = await runJob(
      'exportBudget',
      { storage, request: { projectId, language } },
      'report_too_large',
    );
    offerWorkbook(reply, [name]);
    return workbook;
  },
} satisfies Partial<Handlers>;
