/**
 * A budget is stored as lines. A line of the project or of one property is one item;
 * a line of a house model is one item on every lot of that model.
 */
export function itemIdFor(line: { id: string; modelId: string | null }, propertyId: string | null): string {
  return line.modelId === null ? line.id : `${line.id}-${propertyId}`;
}

/** Line and property ids hold only letters and digits. */
export function lineIdOf(itemId: string): string {
  return itemId.split('-', 1)[0] ?? itemId;
}

/** Nested chapters are one text, outermost first. */
export const CHAPTER_SEPARATOR = ' › ';
export const chapterPath = (chapter: string): string[] => (chapter ? chapter.split(CHAPTER_SEPARATOR) : []);
