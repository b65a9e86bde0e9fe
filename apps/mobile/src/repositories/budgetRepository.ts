import { combinePending, itemIdFor, lineIdOf, may, type ProgressMode } from '@progress/domain';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { builtOnce } from '@/db/builtOnce';
import { isAmong } from '@/db/bulk';
import type { Reader } from '@/db/database';
import {
  approvedValues,
  budgetLines,
  chapterTotals,
  projects,
  properties,
  type LocalProject,
  type LocalProperty,
} from '@/db/schema';
import { acrossOwners, approvedOfLine, ownLines } from './lineRepository';
import { readPendingValues, valuesThatFit } from './pendingRepository';

export interface LocalItem {
  id: string;
  lineId: string;
  propertyId: string | null;
  code: string;
  chapter: string;
  description: string;
  mode: ProgressMode;
  unit: string | null;
  quantity: number;
  unitPrice: number;
  amount: number;
  /** Code, description and chapter, folded for `searchMatcher`. */
  searchText: string;
  approvedValue: number;
  executedAmount: number;
  /** What awaits review or sending, as one value in the item's terms; 0 for none. */
  pendingValue: number;
}

const projectQuery = builtOnce((db) =>
  db
    .select()
    .from(projects)
    .where(eq(projects.id, sql.placeholder('projectId')))
    .prepare(),
);

export async function readProject(db: Reader, projectId: string): Promise<LocalProject | null> {
  return (await projectQuery(db).get({ projectId })) ?? null;
}

/** Whether Start progress is offered. */
export const acceptsCapture = (project: LocalProject): boolean =>
  project.availability === 'downloaded' && !project.archived && may(project, 'capture');

export function listProperties(db: Reader, projectId: string): Promise<LocalProperty[]> {
  return db.select().from(properties).where(eq(properties.projectId, projectId)).orderBy(properties.sortKey);
}

const propertyQuery = builtOnce((db) =>
  db
    .select()
    .from(properties)
    .where(
      and(eq(properties.projectId, sql.placeholder('projectId')), eq(properties.id, sql.placeholder('id'))),
    )
    .prepare(),
);

export async function readProperty(db: Reader, projectId: string, id: string): Promise<LocalProperty | null> {
  return (await propertyQuery(db).get({ projectId, id })) ?? null;
}

/** The whole project's totals for each full chapter path, in budget order. */
export function listChapterTotals(db: Reader, projectId: string) {
  return db
    .select()
    .from(chapterTotals)
    .where(eq(chapterTotals.projectId, projectId))
    .orderBy(chapterTotals.position);
}

export async function hasGeneralWorks(db: Reader, projectId: string): Promise<boolean> {
  const found = db.select({ id: budgetLines.id }).from(budgetLines);
  return (await found.where(ownLines(projectId, null)).limit(1)).length > 0;
}

interface ItemChoice {
  /** The session being edited, whose own values are not pending beside it. */
  exceptSessionId?: string;
  /** Only these items. */
  itemIds?: readonly string[];
}

/** One property's items in budget order: its model's, then its own. Null is General works. */
export async function listItems(
  db: Reader,
  projectId: string,
  propertyId: string | null,
  { exceptSessionId, itemIds }: ItemChoice = {},
): Promise<LocalItem[]> {
  const {
    projectId: _project,
    propertyId: _property,
    position,
    ...lineFields
  } = getTableColumns(budgetLines);
  const readLines = (owner: SQL | undefined) =>
    db
      .select({ ...lineFields, approvedValue: approvedValues.value, executed: approvedValues.executedAmount })
      .from(budgetLines)
      .leftJoin(approvedValues, approvedOfLine(projectId, propertyId))
      .where(and(owner, itemIds && isAmong(budgetLines.id, itemIds.map(lineIdOf))))
      .orderBy(position);
  const [lines, pending] = await Promise.all([
    acrossOwners(db, projectId, propertyId, readLines),
    readPendingValues(db, projectId, propertyId, exceptSessionId),
  ]);

  return lines.map((line) => {
    const id = itemIdFor(line, propertyId);
    return {
      id,
      lineId: line.id,
      propertyId,
      code: line.code,
      chapter: line.chapter,
      description: line.description,
      mode: line.mode,
      unit: line.unit,
      quantity: line.quantity,
      unitPrice: line.unitPrice,
      amount: line.amount,
      searchText: line.searchText,
      approvedValue: line.approvedValue ?? 0,
      executedAmount: line.executed ?? 0,
      pendingValue: combinePending(line.mode, valuesThatFit(line, pending.get(id))),
    };
  });
}

export async function readItem(db: Reader, projectId: string, itemId: string): Promise<LocalItem | null> {
  const lineId = lineIdOf(itemId);
  const line = await db
    .select({ modelId: budgetLines.modelId, propertyId: budgetLines.propertyId })
    .from(budgetLines)
    .where(and(eq(budgetLines.projectId, projectId), eq(budgetLines.id, lineId)))
    .get();
  if (!line) return null;
  const propertyId = line.modelId === null ? line.propertyId : itemId.slice(lineId.length + 1);
  return (await listItems(db, projectId, propertyId, { itemIds: [itemId] }))[0] ?? null;
}
