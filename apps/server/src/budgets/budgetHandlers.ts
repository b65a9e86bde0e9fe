import type { Handlers } from '../http/handler';
import { writeOpenProject } from '../projects/openProject';
import { readSnapshot } from '../projects/projectLock';
import { listChapters } from './chapters';
import { getItem, listItems, ownLineId, toNewItems } from './items';
import { applyLineEdits, previewLineEdits } from './lineEdits';

export const budgetHandlers = {
  listItems: ({ scope, query }, { db }) => listItems(db, scope, query),

  getItem: ({ scope, params }, { db }) => getItem(db, scope, params.itemId),

  listChapters: ({ scope, query }, { db }) => listChapters(db, scope, query.propertyId),

  addItems: ({ scope, user, body }, services) =>
    writeOpenProject(services, scope.projectId, async (write) =>
      toNewItems(write.trx, scope.projectId, await applyLineEdits(write, user.id, { add: body })),
    ),

  changeItem: ({ scope, user, params, body }, services) =>
    writeOpenProject(services, scope.projectId, async (write) => {
      const lineId = await ownLineId(write.trx, scope, params.itemId);
      await applyLineEdits(write, user.id, { change: [{ ...body, lineId }] });
      return getItem(write.trx, scope, params.itemId);
    }),

  removeItem: ({ scope, user, params }, services) =>
    writeOpenProject(services, scope.projectId, async (write) => {
      await applyLineEdits(write, user.id, { remove: [await ownLineId(write.trx, scope, params.itemId)] });
    }),

  previewLineChange: ({ scope, params, body }, { db }) =>
    readSnapshot(db, (trx) =>
      previewLineEdits(trx, scope.projectId, { change: [{ ...body, lineId: params.lineId }] }),
    ),

  changeModes: ({ scope, user, body }, services) =>
    writeOpenProject(services, scope.projectId, async (write) => {
      await applyLineEdits(write, user.id, {
        change: body.lineIds.map((lineId) => ({ lineId, mode: body.mode })),
      });
    }),
} satisfies Partial<Handlers>;
