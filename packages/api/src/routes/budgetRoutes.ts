import { z } from 'zod';
import * as schema from '../schemas/budgets';
import { id, pageOf } from '../schemas/common';
import { defineRoutes, MEGABYTE } from './routeSpec';

const see = { project: 'seeApproved' } as const;
const manage = { project: 'manage' } as const;
const bodyLimit = 48 * MEGABYTE;

export const budgetRoutes = defineRoutes({
  listItems: {
    method: 'GET',
    path: '/projects/:projectId/items',
    summary: 'Budget items with their progress',
    access: see,
    query: schema.itemQuery,
    reply: pageOf(schema.budgetItem),
  },
  addItems: {
    method: 'POST',
    path: '/projects/:projectId/items',
    summary: 'Add budget items',
    access: manage,
    body: schema.newItems,
    bodyLimit,
    reply: z.array(schema.budgetItem),
  },
  getItem: {
    method: 'GET',
    path: '/projects/:projectId/items/:itemId',
    summary: 'One budget item',
    access: see,
    reply: schema.budgetItem,
  },
  changeItem: {
    method: 'PATCH',
    path: '/projects/:projectId/items/:itemId',
    summary: 'Edit an item',
    access: manage,
    body: schema.itemChange,
    reply: schema.budgetItem,
  },
  removeItem: {
    method: 'DELETE',
    path: '/projects/:projectId/items/:itemId',
    summary: 'Remove an item that has no approved progress',
    access: manage,
    reply: 'empty',
  },
  previewLineChange: {
    method: 'POST',
    path: '/projects/:projectId/lines/:lineId/effect',
    summary: 'What an edit would do to the money; stores nothing',
    access: manage,
    body: schema.itemChange,
    reply: schema.editEffect,
  },
  changeModes: {
    method: 'POST',
    path: '/projects/:projectId/line-modes',
    summary: 'Change the mode of many lines',
    access: manage,
    body: schema.modeChange,
    bodyLimit: 4 * MEGABYTE,
    reply: 'empty',
  },
  listChapters: {
    method: 'GET',
    path: '/projects/:projectId/chapters',
    summary: 'Totals by chapter, in budget order',
    access: see,
    query: z.object({ propertyId: id.optional() }),
    reply: z.array(schema.chapterTotal),
  },
  listModels: {
    method: 'GET',
    path: '/projects/:projectId/models',
    summary: 'House models',
    access: manage,
    reply: z.array(schema.houseModel),
  },
  addModel: {
    method: 'POST',
    path: '/projects/:projectId/models',
    summary: 'Add a house model',
    access: manage,
    body: schema.modelName,
    reply: schema.houseModel,
  },
  renameModel: {
    method: 'PATCH',
    path: '/projects/:projectId/models/:modelId',
    summary: 'Rename a house model',
    access: manage,
    body: schema.modelName,
    reply: schema.houseModel,
  },
  removeModel: {
    method: 'DELETE',
    path: '/projects/:projectId/models/:modelId',
    summary: 'Remove a house model that no lot uses',
    access: manage,
    reply: 'empty',
  },
  assignModel: {
    method: 'POST',
    path: '/projects/:projectId/model-assignments',
    summary: 'Apply a house model to lots',
    access: manage,
    body: schema.modelAssignment,
    reply: 'empty',
  },
  listModelLines: {
    method: 'GET',
    path: '/projects/:projectId/models/:modelId/lines',
    summary: "A house model's budget",
    access: manage,
    reply: z.array(schema.budgetLine),
  },
  addModelLines: {
    method: 'POST',
    path: '/projects/:projectId/models/:modelId/lines',
    summary: 'Add lines to a house model and its lots',
    access: manage,
    body: schema.newLines,
    bodyLimit,
    reply: z.array(schema.budgetLine),
  },
  changeModelLine: {
    method: 'PATCH',
    path: '/projects/:projectId/models/:modelId/lines/:lineId',
    summary: 'Edit a line on every lot of its model',
    access: manage,
    body: schema.lineChange,
    reply: schema.budgetLine,
  },
  removeModelLine: {
    method: 'DELETE',
    path: '/projects/:projectId/models/:modelId/lines/:lineId',
    summary: 'Remove a line from every lot of its model',
    access: manage,
    reply: 'empty',
  },
});
