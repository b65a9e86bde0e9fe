import { LIMITS } from '@progress/domain';
import { z } from 'zod';
import { MEGABYTE } from '../routes/routeSpec';
import { newLine } from './budgets';
import { currency, id, language, longText, shortText } from './common';

export const IMPORT_LIMITS = {
  fileBytes: 32 * MEGABYTE,
  unpackedBytes: 256 * MEGABYTE,
  /** Rows that hold something, over all of a file's sheets. */
  rows: 250_000,
  /** Cells further right are not read. */
  columns: 200,
  requestBytes: 128 * MEGABYTE,
} as const;

/** The `details.reason` of `file_unreadable`. */
export type UnreadableReason =
  | 'empty'
  | 'not_a_table'
  | 'damaged'
  | 'password'
  | 'open_quote'
  | 'no_such_sheet'
  | 'bc3_certificate'
  | 'bc3_no_budget'
  | 'bc3_loop'
  | 'bc3_shared_code';

export const BUDGET_COLUMNS = [
  'description',
  'code',
  'unit',
  'quantity',
  'unitPrice',
  'amount',
  'chapter',
  'subchapter',
  'kind',
  'mode',
  'property',
  'model',
] as const;
export type BudgetColumn = (typeof BUDGET_COLUMNS)[number];
export const LOT_COLUMNS = ['code', 'block', 'description', 'model'] as const;
export type LotColumn = (typeof LOT_COLUMNS)[number];

/** Which column, counted from 0, plays each part. */
export type ColumnChoice<Part extends string> = Partial<Record<Part, number>>;

export const columnsParam = (columns: ColumnChoice<string>): string =>
  Object.entries(columns)
    .flatMap(([part, index]) => (index === undefined ? [] : `${part}:${index}`))
    .join(',');

const columnIndex = z.number().int().min(0).max(IMPORT_LIMITS.columns);

function tableChoice<const Part extends string>(parts: readonly [Part, ...Part[]]) {
  const pair = `(${parts.join('|')}):\\d{1,3}`;
  const toChoice = (pairs: string) =>
    Object.fromEntries(
      [...pairs.matchAll(/(\w+):(\d+)/g)].map(([, part, index]) => [part, Number(index)]),
    ) as ColumnChoice<Part>;
  return {
    name: z.string().max(500).default(''),
    sheet: z.string().max(500).optional(),
    /** Counted from 1; 0 says that the table has no headings. */
    headerRow: z.coerce.number<number>().int().min(0).max(IMPORT_LIMITS.rows).optional(),
    columns: z
      .string()
      .regex(new RegExp(`^(${pair}(,${pair})*)?$`), 'Write it as description:1,quantity:3')
      .transform(toChoice)
      .optional(),
  };
}

function tableRead<const Part extends string>(parts: readonly [Part, ...Part[]]) {
  return z.object({
    sheet: z.string(),
    sheets: z.array(z.object({ name: z.string(), count: z.number() })),
    headerRow: z.number(),
    columns: z.partialRecord(z.enum(parts), columnIndex),
    choices: z.array(z.object({ index: columnIndex, heading: z.string(), sample: z.string() })),
    /** No headings were recognised, so the columns were told apart by what they hold. */
    guessed: z.boolean(),
  });
}
export type TableRead<Part extends string> = z.infer<ReturnType<typeof tableRead<Part>>>;

const decimalMark = z.enum(['point', 'comma']);
export type DecimalMark = z.infer<typeof decimalMark>;

export const budgetFileQuery = z.object({
  ...tableChoice(BUDGET_COLUMNS),
  currency,
  decimalMark: decimalMark.optional(),
});
export type BudgetFileQuery = z.output<typeof budgetFileQuery>;
export const lotFileQuery = z.object(tableChoice(LOT_COLUMNS));
export type LotFileQuery = z.output<typeof lotFileQuery>;

const skippedRow = z.object({
  row: z.number(),
  text: z.string(),
  reason: z.enum([
    'title',
    'heading',
    'note',
    'subtotal',
    'markup',
    'breakdown',
    'measurement',
    'no_description',
    'no_quantity',
    'no_price',
    'negative',
    'too_large',
    'unreadable_number',
    'ambiguous_number',
    'extra_cells',
    'unknown_code',
    'no_code',
    'repeated_code',
  ]),
});
export type SkippedRow = z.infer<typeof skippedRow>;
export type SkipReason = SkippedRow['reason'];

/** A row that was taken, but not exactly as it stands in the file. */
const rowNotice = z.object({
  row: z.number(),
  text: z.string(),
  reason: z.enum(['amount_differs', 'lump_sum', 'price_derived', 'quantity_derived', 'text_shortened']),
  amount: z.number(),
  statedAmount: z.number().nullable(),
});
export type RowNotice = z.infer<typeof rowNotice>;

const question = z.discriminatedUnion('about', [
  z.object({ about: z.literal('columns') }),
  z.object({
    about: z.literal('decimalMark'),
    row: z.number(),
    text: z.string(),
    point: z.number(),
    comma: z.number(),
  }),
]);
export type Question = z.infer<typeof question>;

const importLine = newLine.extend({
  /** The file or the user set the mode. Otherwise a revised line keeps the mode that it has. */
  modeChosen: z.boolean().optional(),
  propertyCode: shortText.min(1).optional(),
  modelName: shortText.min(1).optional(),
});
export type ImportLine = z.infer<typeof importLine>;
const fileItem = importLine.extend({ row: z.number(), amount: z.number() });
export type FileItem = z.infer<typeof fileItem>;

const lot = z.object({
  code: shortText.min(1),
  description: longText.default(''),
  block: shortText.optional(),
  modelName: shortText.min(1).optional(),
});
export type Lot = z.infer<typeof lot>;
const lots = z.array(lot).max(LIMITS.propertiesPerRequest);

export const budgetPreview = z.object({
  items: z.array(fileItem),
  total: z.number(),
  /** What the file itself claims, before overhead, profit and tax. */
  statedTotal: z.number().nullable(),
  skipped: z.array(skippedRow),
  notices: z.array(rowNotice),
  /** Until these are answered, the rows that they concern are left out. */
  questions: z.array(question),
  /** Null for BC3, which has no columns to choose. */
  table: tableRead(BUDGET_COLUMNS).nullable(),
  /** The properties that an exported budget lists. */
  lots,
  /** The percentage of indirect cost that a BC3 file adds to each price. */
  indirectCost: z.number(),
});
export type BudgetPreview = z.infer<typeof budgetPreview>;

export const lotPreview = z.object({ lots, skipped: z.array(skippedRow), table: tableRead(LOT_COLUMNS) });
export type LotPreview = z.infer<typeof lotPreview>;
export const lotImport = z.object({ lots });
export const lotImportResult = z.object({ added: z.number(), existing: z.number() });

export const budgetImport = z.object({
  /** With neither id, each line goes where it says, or else to the project itself. */
  propertyId: id.optional(),
  modelId: id.optional(),
  /** `revise` makes the target's budget match the lines; `add` appends them to it. */
  action: z.enum(['add', 'revise']),
  lines: z.array(importLine).min(1).max(IMPORT_LIMITS.rows),
  lots: lots.default([]),
  /** Leaves as they are the lines that approved progress protects. Without it they refuse the import. */
  keepProtected: z.boolean().default(false),
  /** From the comparison that the user saw. */
  budgetStamp: z.string().max(100).optional(),
});
export type BudgetImport = z.infer<typeof budgetImport>;

const lineTerms = newLine.extend({ amount: z.number() });
const difference = z.object({
  /** The property's code or the house model's name; empty for the project itself. */
  owner: z.string(),
  before: lineTerms.nullable(),
  after: lineTerms.nullable(),
  executedChange: z.number(),
  refusal: z.enum(['item_has_progress', 'quantity_below_approved']).nullable(),
});
export type Difference = z.infer<typeof difference>;
/** `rows` holds only the first of a long list. */
const differences = z.object({ count: z.number(), rows: z.array(difference) });

export const budgetComparison = z.object({
  budgetStamp: z.string(),
  added: differences,
  changed: differences,
  removed: differences,
  protected: differences,
  unchanged: z.number(),
  newProperties: z.number(),
  newModels: z.number(),
  budgetChange: z.number(),
  executedChange: z.number(),
});
export type BudgetComparison = z.infer<typeof budgetComparison>;

export const exportQuery = z.object({ language: language.default('en') });
