import { CHAPTER_SEPARATOR, chapterPath } from './budgetLines';

export interface ChapterFigures {
  /** The whole path; empty for items with no chapter. */
  chapter: string;
  totalBudget: number;
  executedAmount: number;
}

export interface ChapterBranch extends ChapterFigures {
  name: string;
  children: ChapterBranch[];
}

/** Nests chapters in the order given. A chapter's figures include those of the chapters inside it. */
export function chapterTree(rows: readonly ChapterFigures[]): ChapterBranch[] {
  const roots: ChapterBranch[] = [];
  const branches = new Map<string, ChapterBranch>();
  for (const row of rows) {
    const names = row.chapter === '' ? [''] : chapterPath(row.chapter);
    let siblings = roots;
    for (const [depth, name] of names.entries()) {
      const chapter = names.slice(0, depth + 1).join(CHAPTER_SEPARATOR);
      let branch = branches.get(chapter);
      if (!branch) {
        branch = { chapter, name, totalBudget: 0, executedAmount: 0, children: [] };
        branches.set(chapter, branch);
        siblings.push(branch);
      }
      branch.totalBudget += row.totalBudget;
      branch.executedAmount += row.executedAmount;
      siblings = branch.children;
    }
  }
  return roots;
}
