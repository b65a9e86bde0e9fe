import { chapterPath } from '@progress/domain';
import type { LocalItem } from '@/repositories/budgetRepository';

export interface ChapterHeading {
  type: 'chapter';
  key: string;
  title: string;
  depth: number;
  itemCount: number;
  folded: boolean;
}
export type ItemListRow = ChapterHeading | { type: LocalItem['mode']; key: string; item: LocalItem };

interface Chapter {
  items: LocalItem[];
  itemCount: number;
  children: Map<string, Chapter>;
}
const emptyChapter = (): Chapter => ({ items: [], itemCount: 0, children: new Map() });

/** Items under their nested chapters, each chapter once and where it first appears in the budget. */
export function toItemRows(items: readonly LocalItem[], foldedKeys: ReadonlySet<string>): ItemListRow[] {
  const root = emptyChapter();
  const byPath = new Map<string, LocalItem[]>();
  for (const item of items) {
    const siblings = byPath.get(item.chapter);
    if (siblings) siblings.push(item);
    else byPath.set(item.chapter, [item]);
  }
  for (const [path, own] of byPath) {
    let chapter = root;
    for (const title of chapterPath(path)) {
      const child = chapter.children.get(title) ?? emptyChapter();
      chapter.children.set(title, child);
      child.itemCount += own.length;
      chapter = child;
    }
    chapter.items = own;
  }

  const rows: ItemListRow[] = [];
  function list(chapter: Chapter, path: string[]) {
    for (const item of chapter.items) rows.push({ type: item.mode, key: item.id, item });
    for (const [title, child] of chapter.children) {
      const key = JSON.stringify([...path, title]);
      const folded = foldedKeys.has(key);
      rows.push({ type: 'chapter', key, title, depth: path.length, itemCount: child.itemCount, folded });
      if (!folded) list(child, [...path, title]);
    }
  }
  list(root, []);
  return rows;
}
