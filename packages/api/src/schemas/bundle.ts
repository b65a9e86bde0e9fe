import { z } from 'zod';
import { mode } from './budgets';
import { project, property } from './projects';
import { approvedPhoto, sessionSummary } from './sessions';

const texts = z.array(z.string());
const optionalTexts = z.array(z.string().nullable());
const numbers = z.array(z.number());

/** Lines by column, which compresses far better than by row. Amounts follow from quantity and price. */
export const lineColumns = z.object({
  id: texts,
  modelId: optionalTexts,
  propertyId: optionalTexts,
  /** Each position as its difference from the one before. */
  positionStep: numbers,
  code: texts,
  chapter: texts,
  description: texts,
  mode: z.array(mode),
  unit: optionalTexts,
  quantity: numbers,
  unitPrice: numbers,
});
export type LineColumns = z.infer<typeof lineColumns>;

/** Approved values of one property's items. An item that no bundle has listed is at 0. */
const propertyProgress = z.object({ propertyId: z.string().nullable(), lineIds: texts, values: numbers });

/** The values of one session that awaits review, the caller's own too. Empty lists mean that it no longer waits. */
const pendingValues = z.object({
  sessionId: z.string(),
  propertyId: z.string().nullable(),
  itemIds: texts,
  values: numbers,
});

/**
 * A project for one caller. With `full` it replaces the earlier copy; otherwise it holds what changed
 * since the cursor given, and its removals are applied before its rows.
 */
export const bundle = z.object({
  cursor: z.string(),
  full: z.boolean(),
  project,
  /** Always complete. */
  models: z.array(z.object({ id: z.string(), name: z.string() })),
  properties: z.array(property),
  lines: lineColumns,
  progress: z.array(propertyProgress),
  pending: z.array(pendingValues),
  /** The caller's own. Their entries come from the own-sessions route. */
  sessions: z.array(sessionSummary),
  /** The latest approved photos, newest first. */
  photos: z.array(approvedPhoto),
  removed: z.object({ propertyIds: texts, lineIds: texts, photosOfSessionIds: texts }),
});
export type Bundle = z.infer<typeof bundle>;

export const bundleQuery = z.object({ since: z.string().max(200).optional() });
