import { ApiError, type NewLine } from '@progress/api';
import { foldText, priceLine } from '@progress/domain';
import type { Database, LineRow } from '../database/tables';
import { idSeries } from '../projects/ids';
import { NAMED_IN_ERROR } from '../projects/uniqueNames';
import { lastPosition, requireLines } from './lineRows';

interface Placement {
  propertyId: string | null;
  /** Orders the lines of the whole project. A new line with none goes last. */
  position: number;
}
export type AddedLine = NewLine & Partial<Placement> & { modelId?: string | null };
export type ChangedLine = Partial<NewLine & Placement> & { lineId: string };

export interface LineEdits {
  add?: readonly AddedLine[];
  change?: readonly ChangedLine[];
  remove?: readonly string[];
  /** Exactly the changed and removed lines, where the caller has read them in this same transaction. */
  stored?: readonly LineRow[];
}

/** A line as it is stored, or null for a new one, and as it would be. */
export interface Revision {
  before: LineRow | null;
  after: LineRow;
}

const EDITABLE_COLUMNS = [
  'propertyId',
  'position',
  'code',
  'chapter',
  'description',
  'searchText',
  'mode',
  'unit',
  'quantity',
  'peakQuantity',
  'unitPrice',
  'amount',
  'removed',
] as const;

/** The columns in which any stored line changes. */
export const editedColumns = (revisions: Revision[]): (keyof LineRow)[] =>
  EDITABLE_COLUMNS.filter((column) =>
    revisions.some(({ before, after }) => before && before[column] !== after[column]),
  );

/** Fills in what follows from a line's own fields. */
function completed(line: Omit<LineRow, 'amount' | 'searchText'>): LineRow {
  const { mode, unit, quantity, unitPrice, amount } = priceLine(line);
  return {
    id: line.id,
    projectId: line.projectId,
    modelId: line.modelId,
    propertyId: line.propertyId,
    position: line.position,
    code: line.code,
    chapter: line.chapter,
    description: line.description,
    searchText: foldText(`${line.code} ${line.chapter} ${line.description}`),
    mode,
    unit,
    quantity,
    peakQuantity: Math.max(line.peakQuantity, quantity),
    unitPrice,
    amount,
    removed: line.removed,
    version: line.version,
  };
}

async function draftAdded(db: Database, projectId: string, added: readonly AddedLine[]) {
  const last = await lastPosition(db, projectId);
  const nextId = idSeries();
  return added.map((line, index) => ({
    id: nextId(),
    projectId,
    modelId: line.modelId ?? null,
    propertyId: line.propertyId ?? null,
    position: line.position ?? last + index + 1,
    code: line.code,
    chapter: line.chapter,
    description: line.description,
    mode: line.mode,
    unit: line.unit,
    quantity: line.quantity,
    peakQuantity: 0,
    unitPrice: line.unitPrice,
    removed: 0,
    version: 0,
  }));
}

/** Turns edits into rows, new lines first and in order. A line that would stay as it is is left out. */
export async function reviseLines(
  db: Database,
  projectId: string,
  { add = [], change = [], remove = [], stored }: LineEdits,
): Promise<Revision[]> {
  const changes = new Map<string, Partial<LineRow>>(change.map((fields) => [fields.lineId, fields]));
  for (const lineId of remove) changes.set(lineId, { removed: 1 });
  const edited = stored ?? (await requireLines(db, projectId, changes.keys()));
  const drafts = [
    ...(await draftAdded(db, projectId, add)).map((draft) => ({ before: null, draft })),
    ...edited.map((before) => ({ before, draft: Object.assign({}, before, changes.get(before.id)) })),
  ];

  // Before pricing, which would turn two negative numbers into a positive amount.
  const negative = drafts.filter(({ draft }) => draft.quantity < 0 || draft.unitPrice < 0);
  if (negative.length > 0) {
    const items = negative.slice(0, NAMED_IN_ERROR).map(({ draft }) => ({ description: draft.description }));
    throw new ApiError('negative_line', { items });
  }
  if (drafts.some(({ draft }) => draft.modelId !== null && draft.propertyId !== null)) {
    throw new ApiError('item_from_model');
  }
  return drafts
    .map(({ before, draft }): Revision => ({ before, after: completed(draft) }))
    .filter(
      ({ before, after }) => !before || EDITABLE_COLUMNS.some((column) => before[column] !== after[column]),
    );
}
