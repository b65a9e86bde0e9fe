import { CHAPTER_SEPARATOR, chapterTree, type ChapterBranch, type ChapterFigures } from '@progress/domain';
import { eq, min, sql } from 'drizzle-orm';
import type { Reader } from '@/db/database';
import { chapterTotals } from '@/db/schema';

/**
 * The whole project's chapters. A long budget has thousands, of which a few are ever opened, so what is
 * inside each outermost one travels as one text and is unpacked at its first use.
 */
export async function readProjectChapters(db: Reader, projectId: string): Promise<ChapterBranch[]> {
  const { chapter, totalBudget, executedAmount, position } = chapterTotals;
  const outermost = await db
    .select({
      name: sql<string>`substr(${chapter}, 1, instr(${chapter} || ${CHAPTER_SEPARATOR}, ${CHAPTER_SEPARATOR}) - 1)`.as(
        'name',
      ),
      totalBudget: sql<number>`sum(${totalBudget})`,
      executedAmount: sql<number>`sum(${executedAmount})`,
      packed: sql<string>`json_group_array(json_object(
        'chapter', ${chapter}, 'totalBudget', ${totalBudget}, 'executedAmount', ${executedAmount}
      ) order by ${position})`,
    })
    .from(chapterTotals)
    .where(eq(chapterTotals.projectId, projectId))
    .groupBy(({ name }) => name)
    .orderBy(min(position));

  return outermost.map(({ packed, ...figures }) => {
    let children: ChapterBranch[] | undefined;
    return {
      ...figures,
      chapter: figures.name,
      get children() {
        return (children ??= chapterTree(JSON.parse(packed) as ChapterFigures[])[0]?.children ?? []);
      },
    };
  });
}
