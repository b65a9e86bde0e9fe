import { LIMITS, PROGRESS_MODES } from '@progress/domain';
import { z } from 'zod';
import { exactDecimal, id, longText, pageQuery, shortText, text } from './common';

export const mode = z.enum(PROGRESS_MODES);

// A negative number passes here, so that the server can refuse its line by name.
const lineFields = z.object({
  code: shortText,
  chapter: text(LIMITS.chapterText),
  description: longText.min(1),
  mode,
  unit: shortText.nullable(),
  quantity: exactDecimal(LIMITS.quantity),
  unitPrice: exactDecimal(LIMITS.amount),
});
const field = lineFields.shape;

export const newLine = lineFields.extend({
  code: field.code.default(''),
  chapter: field.chapter.default(''),
  unit: field.unit.default(null),
  quantity: field.quantity.default(1),
});
export type NewLine = z.infer<typeof newLine>;
export const newLines = z.array(newLine).max(LIMITS.itemsPerRequest);
export const newItems = z
  .array(newLine.extend({ propertyId: id.nullable().default(null) }))
  .max(LIMITS.itemsPerRequest);
export const lineChange = lineFields.partial();
export const itemChange = lineChange.extend({ propertyId: id.nullable().optional() });

/** A line of the project, of one property or of a house model. */
export const budgetLine = lineFields.extend({
  id,
  modelId: id.nullable(),
  propertyId: id.nullable(),
  position: z.number(),
  amount: z.number(),
});
export type BudgetLine = z.infer<typeof budgetLine>;

export const budgetItem = budgetLine.extend({
  projectId: id,
  lineId: id,
  propertyCode: z.string().nullable(),
  approvedValue: z.number(),
  approvedProgress: z.number(),
  executedAmount: z.number(),
});
export type BudgetItem = z.infer<typeof budgetItem>;

/** `propertyId=general` selects the items with no property. */
export const GENERAL_WORKS = 'general';
export const itemQuery = z.object({
  ...pageQuery,
  propertyId: id.optional(),
  /** The chapter and those under it. */
  chapter: field.chapter.optional(),
  search: shortText.optional(),
  limit: z.coerce.number().int().min(1).max(1_000).default(500),
});

export const chapterTotal = z.object({
  chapter: z.string(),
  itemCount: z.number(),
  totalBudget: z.number(),
  executedAmount: z.number(),
});
export type ChapterTotal = z.infer<typeof chapterTotal>;

/** What saving a change would do, over every item of the line. */
export const editEffect = z.object({
  items: z.number(),
  budgetChange: z.number(),
  executedChange: z.number(),
});
export type EditEffect = z.infer<typeof editEffect>;

export const modeChange = z.object({ lineIds: z.array(id).min(1).max(LIMITS.itemsPerRequest), mode });

export const modelName = z.object({ name: shortText.min(1) });
export const houseModel = z.object({
  id,
  name: z.string(),
  lineCount: z.number(),
  /** For one lot. */
  amount: z.number(),
  lotCount: z.number(),
});
export type HouseModel = z.infer<typeof houseModel>;

/** A null model takes the lots off theirs. */
export const modelAssignment = z.object({
  modelId: id.nullable(),
  propertyIds: z.array(id).min(1).max(LIMITS.propertiesPerRequest),
});
