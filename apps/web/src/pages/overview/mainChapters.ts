import type { ChapterTotal } from '@progress/api';
import { CHAPTER_SEPARATOR, chapterPath } from '@progress/domain';

function rolledUp(chapters: readonly ChapterTotal[], depth: number): ChapterTotal[] {
  const totals = new Map<string, ChapterTotal>();
  for (const row of chapters) {
    const chapter = chapterPath(row.chapter).slice(0, depth).join(CHAPTER_SEPARATOR);
    const total = totals.get(chapter) ?? { chapter, itemCount: 0, totalBudget: 0, executedAmount: 0 };
    total.itemCount += row.itemCount;
    total.totalBudget += row.totalBudget;
    total.executedAmount += row.executedAmount;
    totals.set(chapter, total);
  }
  return [...totals.values()];
}

/** Totals at the outermost level that divides the budget, since many hang from one root chapter. */
export function mainChapters(chapters: readonly ChapterTotal[], depth = 1): ChapterTotal[] {
  const totals = rolledUp(chapters, depth);
  const deeper = chapters.some(({ chapter }) => chapterPath(chapter).length > depth);
  return totals.length === 1 && deeper ? mainChapters(chapters, depth + 1) : totals;
}
