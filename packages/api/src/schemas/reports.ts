import { z } from 'zod';
import { mode } from './budgets';
import { calendarDate, flagParam, id, instant, language, pageQuery, uuid } from './common';

/** The most that one report, exported budget or trail lists. */
export const REPORT_LIMITS = { lines: 250_000, trailRows: 100_000 } as const;

/**
 * `reallocation`: a reversal changed what another approved entry contributes.
 * `adjustment`: a budget edit changed what an approved entry is worth.
 */
const LEDGER_KINDS = ['approval', 'reversal', 'reallocation', 'adjustment'] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

/** Dates are inclusive, in the project's time zone. `userId` is the capturer. */
const selection = {
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  propertyId: id.optional(),
  userId: id.optional(),
};
export const ledgerQuery = z.object({ ...selection, ...pageQuery, itemId: id.optional() });
export const executedQuery = z.object({ propertyId: selection.propertyId, userId: selection.userId });
export const trailQuery = z.object({ ...selection, language: language.default('en') });
export const reportQuery = trailQuery.extend({
  format: z.enum(['json', 'xlsx']).default('json'),
  /** Leaves out lines with nothing in the period. The totals still cover every line. */
  movedOnly: flagParam.default(false),
});
export const timelineQuery = z.object({ ...selection, ...pageQuery });

const itemNames = {
  itemId: id,
  propertyCode: z.string().nullable(),
  code: z.string(),
  chapter: z.string(),
  description: z.string(),
  mode,
  unit: z.string().nullable(),
};

export const ledgerRow = z.object({
  id: z.number(),
  at: instant,
  kind: z.enum(LEDGER_KINDS),
  ...itemNames,
  /** Null where the caller may not open the session. */
  sessionId: uuid.nullable(),
  capturerName: z.string(),
  actorName: z.string(),
  /** Null for a caller who may not see review notes. */
  note: z.string().nullable(),
  value: z.number(),
  amount: z.number(),
});
export type LedgerRow = z.infer<typeof ledgerRow>;

export const executedDay = z.object({ date: calendarDate, amount: z.number(), toDate: z.number() });
export type ExecutedDay = z.infer<typeof executedDay>;

const figures = z.object({
  contract: z.number(),
  previous: z.number(),
  period: z.number(),
  toDate: z.number(),
  balance: z.number(),
});
export type ReportFigures = z.infer<typeof figures>;

/** The figures are money. `quantities` has the same five in the item's own terms. */
const reportLine = figures.extend({ ...itemNames, unitPrice: z.number(), quantities: figures });
export type ReportLine = z.infer<typeof reportLine>;

export const periodReport = z.object({
  from: calendarDate.nullable(),
  to: calendarDate.nullable(),
  currency: z.string(),
  timeZone: z.string(),
  lines: z.array(reportLine),
  chapters: z.array(figures.extend({ chapter: z.string() })),
  totals: figures,
});
export type PeriodReport = z.infer<typeof periodReport>;
