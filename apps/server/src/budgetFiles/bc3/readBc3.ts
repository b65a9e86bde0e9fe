import { IMPORT_LIMITS, type BudgetPreview } from '@progress/api';
import { pastLimit, unreadable } from '../files/refusals';
import { ItemList } from '../itemList';
import type { Bc3File, Concept, Part } from './concepts';
import { checkNesting, createPricer, percentageMask, product } from './prices';
import { readRecords } from './records';

function findRoot({ concepts }: Bc3File): Concept {
  const parents = [...concepts.values()].filter(({ parts }) => parts.length > 0);
  const children = new Set(parents.flatMap(({ parts }) => parts.map(({ code }) => code)));
  const root =
    parents.find(({ marks }) => marks === 2) ??
    parents.find(({ code, marks, unit }) => !children.has(code) && (marks === 1 || !unit));
  if (!root) throw unreadable('bc3_no_budget');
  return root;
}

/** Older files leave sub-chapters unmarked. Unlike an item, they have no unit and are not made of resources. */
function isChapter(concept: Concept, { concepts }: Bc3File): boolean {
  if (concept.marks > 0) return true;
  if (concept.unit || concept.parts.length === 0) return false;
  const children = concept.parts.flatMap(({ code }) => concepts.get(code) ?? []);
  const isResource = (child: Concept) => child.isResource || percentageMask(child.code) !== undefined;
  return concept.measured || (!children.some(isResource) && children.some(({ parts }) => parts.length > 0));
}

const nameOf = ({ code, summary, text }: Concept) => summary || text || code;
const titleOf = ({ code, summary }: Concept) => `${code} ${summary}`.trim();

export function readBc3(bytes: Buffer, currency: string): BudgetPreview {
  const file = readRecords(bytes);
  const root = findRoot(file);
  const priceOf = createPricer(file);
  const list = new ItemList(currency);
  let visits = 0;

  function addItem(item: Concept, { line }: Part, quantity: number, above: Concept[]): void {
    const unitPrice = priceOf(item);
    if (!item.defined) return list.skip(line, item.code, 'unknown_code');
    if (item.code.startsWith('%')) return list.skip(line, titleOf(item), 'markup');
    if (Number.isNaN(quantity + unitPrice)) return list.skip(line, titleOf(item), 'unreadable_number');
    if (!nameOf(item)) return list.skip(line, '', 'no_description');
    const chapters = above.slice(1).map(titleOf).filter(Boolean);
    list.add({
      row: line,
      code: item.code,
      chapters,
      description: nameOf(item),
      unit: item.unit,
      quantity,
      unitPrice,
    });
  }

  function walk(chapter: Concept, times: number, above: Concept[]): void {
    checkNesting(chapter, above);
    const path = [...above, chapter];
    for (const part of chapter.parts) {
      // Chapters that reuse one another can multiply a small file into any number of lines.
      if (++visits > IMPORT_LIMITS.rows) throw pastLimit('rows', IMPORT_LIMITS.rows);
      const child = file.concepts.get(part.code);
      const quantity = product(times, part.factor, part.quantity);
      if (!child) continue;
      if (!isChapter(child, file)) addItem(child, part, quantity, path);
      else if (child.parts.length > 0) walk(child, quantity, path);
      else list.skip(part.line, titleOf(child), child.price ? 'subtotal' : 'note');
    }
  }

  walk(root, 1, []);
  const { items, total, skipped, notices } = list;
  const statedTotal = root.price ? list.money(root.price) : null;
  return {
    items,
    total,
    statedTotal,
    skipped,
    notices,
    questions: [],
    table: null,
    lots: [],
    indirectCost: file.indirectCost,
  };
}
