import type { Handlers } from '../http/handler';
import { writeOpenProject } from '../projects/openProject';
import { applyLineEdits } from './lineEdits';
import { liveLines, requireModelLine, toLine } from './lineRows';
import { assignModel } from './modelAssignment';
import { addModel, listModels, removeModel, renameModel, requireModel } from './models';

export const modelHandlers = {
  listModels: ({ scope }, { db }) => listModels(db, scope.projectId),

  addModel: ({ scope, body }, services) =>
    writeOpenProject(services, scope.projectId, (write) => addModel(write, body.name)),

  renameModel: ({ scope, params, body }, services) =>
    writeOpenProject(services, scope.projectId, (write) => renameModel(write, params.modelId, body.name)),

  removeModel: ({ scope, params }, services) =>
    writeOpenProject(services, scope.projectId, (write) => removeModel(write, params.modelId)),

  assignModel: ({ scope, body }, services) =>
    writeOpenProject(services, scope.projectId, async (write) => {
      await assignModel(write, body.modelId, body.propertyIds);
    }),

  listModelLines: async ({ scope, params: { modelId } }, { db }) => {
    await requireModel(db, scope.projectId, modelId);
    const lines = await liveLines(db, scope.projectId)
      .selectAll()
      .where('modelId', '=', modelId)
      .orderBy('position')
      .execute();
    return lines.map(toLine);
  },

  addModelLines: ({ scope, user, params: { modelId }, body }, services) =>
    writeOpenProject(services, scope.projectId, async (write) => {
      await requireModel(write.trx, scope.projectId, modelId);
      const added = await applyLineEdits(write, user.id, { add: body.map((line) => ({ ...line, modelId })) });
      return added.map(toLine);
    }),

  changeModelLine: ({ scope, user, params, body }, services) =>
    writeOpenProject(services, scope.projectId, async (write) => {
      await requireModelLine(write.trx, params);
      await applyLineEdits(write, user.id, { change: [{ ...body, lineId: params.lineId }] });
      return toLine(await requireModelLine(write.trx, params));
    }),

  removeModelLine: ({ scope, user, params }, services) =>
    writeOpenProject(services, scope.projectId, async (write) => {
      await requireModelLine(write.trx, params);
      await applyLineEdits(write, user.id, { remove: [params.lineId] });
    }),
} satisfies Partial<Handlers>;
