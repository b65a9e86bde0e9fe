import type { Property } from '@progress/api';
import type { PropertyRow } from '../database/tables';
import { toIsoOrNull } from '../database/values';

export const toProperty = (row: PropertyRow): Property => ({
  id: row.id,
  projectId: row.projectId,
  modelId: row.modelId,
  code: row.code,
  block: row.block,
  description: row.description,
  totalBudget: row.totalBudget,
  executedAmount: row.executedAmount,
  lastProgressAt: toIsoOrNull(row.lastProgressAt),
});
