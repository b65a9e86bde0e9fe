import { ApiError, type BudgetItem, type BudgetLine, type Page } from '@progress/api';
import { CHAPTER_SEPARATOR, foldText, progressAt } from '@progress/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/tables';
import type { Call, ProjectScope } from '../http/handler';
import { withinReach } from '../projects/propertyReach';
import { requireProperties } from '../projects/propertyRows';
import { toLine } from './lineRows';
import { itemsOf } from './itemSource';
import { pageFrom } from './paging';

const ITEM_COLUMNS = [
  'item.id',
  'item.projectId',
  'item.lineId',
  'line.modelId',
  'item.propertyId',
  'property.code as propertyCode',
  'line.position',
  'line.code',
  'line.chapter',
  'line.description',
  'line.mode',
  'line.unit',
  'line.quantity',
  'line.unitPrice',
  'line.amount',
  'item.approvedValue',
  'item.executedAmount',
] as const;

/** Budget order: by line, and a house model's line lot by lot. */
const PROPERTY_ORDER = sql<string>`coalesce(property."sortKey", '')`;
const ITEM_ORDER = sql`line.position, line.id, ${PROPERTY_ORDER}, item.id`;

const withProgress = (row: Omit<BudgetItem, 'approvedProgress'>): BudgetItem =>
  Object.assign(row, { approvedProgress: progressAt(row, row.approvedValue) });

const itemById = (db: Database, { projectId, access }: ProjectScope, itemId: string) =>
  db
    .selectFrom('item')
    .innerJoin('line', 'line.id', 'item.lineId')
    .leftJoin('property', 'property.id', 'item.propertyId')
    .where('item.id', '=', itemId)
    .where('item.projectId', '=', projectId)
    .where(withinReach('item.propertyId', access));

export async function getItem(db: Database, scope: ProjectScope, itemId: string): Promise<BudgetItem> {
  const row = await itemById(db, scope, itemId)
    .select(ITEM_COLUMNS)
    .where('item.removed', '=', 0)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  return withProgress(row);
}

/** The cursor is the last item's id. Items are never deleted, so its place can always be found. */
async function afterItem(db: Database, scope: ProjectScope, itemId: string): Promise<Expression<SqlBool>> {
  const { position, id, sortKey } = await itemById(db, scope, itemId)
    .select(['line.position', 'line.id', PROPERTY_ORDER.as('sortKey')])
    .executeTakeFirstOrThrow(() => new ApiError('invalid_request'));
  return sql`line.position >= ${position} and (${ITEM_ORDER}) > (${position}, ${id}, ${sortKey}, ${itemId})`;
}

// LIKE would ignore letter case on SQLite alone.
function inChapter(chapter: string): Expression<SqlBool> {
  const prefix = chapter + CHAPTER_SEPARATOR;
  return sql`(line.chapter = ${chapter} or substr(line.chapter, 1, ${sql.lit([...prefix].length)}) = ${prefix})`;
}

const hasWord = (word: string): Expression<SqlBool> =>
  sql`line."searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

export async function listItems(
  db: Database,
  scope: ProjectScope,
  { propertyId, chapter, search = '', cursor, limit }: Call<'listItems'>['query'],
): Promise<Page<BudgetItem>> {
  const conditions = foldText(search).split(/\s+/).filter(Boolean).map(hasWord);
  if (chapter !== undefined) conditions.push(inChapter(chapter));
  if (cursor !== undefined) conditions.push(await afterItem(db, scope, cursor));
  const rows = await itemsOf(db, scope, propertyId)
    .leftJoin('property', 'property.id', 'item.propertyId')
    .select(ITEM_COLUMNS)
    .where((eb) => eb.and(conditions))
    .orderBy(ITEM_ORDER)
    .limit(limit + 1)
    .execute();
  return pageFrom(rows, limit, (row) => row.id, withProgress);
}

/** Lines that were just added to the project or its properties, as the items that they are. */
export async function toNewItems(
  db: Database,
  projectId: string,
  lines: BudgetLine[],
): Promise<BudgetItem[]> {
  const properties = await requireProperties(
    db,
    projectId,
    lines.flatMap((line) => line.propertyId ?? []),
  );
  const codes = new Map<string | null, string>(properties.map(({ id, code }) => [id, code]));
  return lines.map((line) =>
    Object.assign(toLine(line), {
      projectId,
      lineId: line.id,
      propertyCode: codes.get(line.propertyId) ?? null,
      approvedValue: 0,
      approvedProgress: 0,
      executedAmount: 0,
    }),
  );
}

/** The line of an item that can be edited by itself. */
export async function ownLineId(db: Database, scope: ProjectScope, itemId: string): Promise<string> {
  const { lineId, modelId, description } = await getItem(db, scope, itemId);
  if (modelId !== null) throw new ApiError('item_from_model', { items: [{ itemId, description }] });
  return lineId;
}
