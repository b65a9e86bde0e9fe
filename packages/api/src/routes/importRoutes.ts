import * as schema from '../schemas/imports';
import { defineRoutes, MEGABYTE } from './routeSpec';

const manage = { project: 'manage' } as const;
const { fileBytes, requestBytes } = schema.IMPORT_LIMITS;

export const importRoutes = defineRoutes({
  previewBudgetFile: {
    method: 'POST',
    path: '/budget-files',
    summary: 'Read a budget from .xlsx, .xls, .csv, pasted cells or BC3; stores nothing',
    access: 'admin',
    query: schema.budgetFileQuery,
    body: 'file',
    bodyLimit: fileBytes,
    reply: schema.budgetPreview,
  },
  previewLotFile: {
    method: 'POST',
    path: '/lot-files',
    summary: 'Read a list of lots from a spreadsheet or pasted cells; stores nothing',
    access: 'admin',
    query: schema.lotFileQuery,
    body: 'file',
    bodyLimit: fileBytes,
    reply: schema.lotPreview,
  },
  // These two take `budgetImport` as a JSON file, so that the server's own thread never parses it.
  compareBudget: {
    method: 'POST',
    path: '/projects/:projectId/budget-comparisons',
    summary: 'What importing a JSON file of lines would add, change and remove; stores nothing',
    access: manage,
    body: 'file',
    bodyLimit: requestBytes,
    reply: schema.budgetComparison,
  },
  importBudget: {
    method: 'POST',
    path: '/projects/:projectId/budget-imports',
    summary: 'Import a JSON file of lines, all or nothing',
    access: manage,
    body: 'file',
    bodyLimit: requestBytes,
    reply: schema.budgetComparison,
  },
  importLots: {
    method: 'POST',
    path: '/projects/:projectId/lot-imports',
    summary: 'Add the lots that the project lacks, with their house models',
    access: manage,
    body: schema.lotImport,
    bodyLimit: 8 * MEGABYTE,
    reply: schema.lotImportResult,
  },
  exportBudget: {
    method: 'GET',
    path: '/projects/:projectId/budget-file',
    summary: 'The budget with its properties and house models, as .xlsx that imports back unchanged',
    access: manage,
    query: schema.exportQuery,
    reply: 'file',
  },
});
