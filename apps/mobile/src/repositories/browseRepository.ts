import { CHAPTER_SEPARATOR, foldText, itemIdFor, type ChapterFigures } from '@progress/domain';
import { and, eq, min, or, sql, type SQL } from 'drizzle-orm';
import type { Reader } from '@/db/database';
import { approvedValues, budgetLines } from '@/db/schema';
import { listItems, type LocalItem } from './budgetRepository';
import { acrossOwners, approvedOfLine } from './lineRepository';

export function listChaptersOf(
  db: Reader,
  projectId: string,
  propertyId: string | null,
): Promise<ChapterFigures[]> {
  return acrossOwners(db, projectId, propertyId, (owner) =>
    db
      .select({
        chapter: budgetLines.chapter,
        totalBudget: sql<number>`sum(${budgetLines.amount})`,
        executedAmount: sql<number>`coalesce(sum(${approvedValues.executedAmount}), 0)`,
      })
      .from(budgetLines)
      .leftJoin(approvedValues, approvedOfLine(projectId, propertyId))
      .where(owner)
      .groupBy(budgetLines.chapter)
      .orderBy(min(budgetLines.position)),
  );
}

interface ItemSearch {
  query: string;
  /** It takes in the chapters inside it. */
  chapter?: string;
  limit: number;
}

/** The first items that match, so that a long budget costs only what is shown. */
export async function searchItems(
  db: Reader,
  projectId: string,
  propertyId: string | null,
  { query, chapter, limit }: ItemSearch,
): Promise<LocalItem[]> {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const conditions: (SQL | undefined)[] = words.map((word) => sql`instr(${budgetLines.searchText}, ${word})`);
  if (chapter !== undefined) {
    const isInside = sql`instr(${budgetLines.chapter}, ${chapter + CHAPTER_SEPARATOR}) = 1`;
    conditions.push(or(eq(budgetLines.chapter, chapter), isInside));
  }
  const lines = await acrossOwners(db, projectId, propertyId, (owner) =>
    db
      .select({ id: budgetLines.id, modelId: budgetLines.modelId })
      .from(budgetLines)
      .where(and(owner, ...conditions))
      .orderBy(budgetLines.position)
      .limit(limit),
  );
  const itemIds = lines.slice(0, limit).map((line) => itemIdFor(line, propertyId));
  return listItems(db, projectId, propertyId, { itemIds });
}
