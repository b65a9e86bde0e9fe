import { codeShape, follows, isUnder } from './codes';
import { labelsOf } from './rowFacts';
import type { RoledRow } from './rowRoles';

interface OpenChapter {
  row: RoledRow;
  code: string;
  title: string;
  /** A later row closes it by its code, so nothing else does. */
  awaitsClosing: boolean;
}

const DEEPEST = 12;
const LEADING_CODE =
  /^(?:(?:cap[ií]tulo|chapter|division|section)\s+)?(\d[\d.]*|[A-Z]\.|[IVX]+\.)(?=[\s:-])/i;

const closedCode = (row: RoledRow) => row.description.replace(/^total\s+/i, '');

function titleOf(row: RoledRow): { code: string; title: string } {
  const name = row.description || labelsOf(row).join(' ');
  const hasOwnCode = /[\p{L}\d]/u.test(row.code) && !name.startsWith(row.code);
  const title = (hasOwnCode ? `${row.code} ${name}` : name).replace(/\s+/g, ' ');
  return { code: hasOwnCode ? row.code : (LEADING_CODE.exec(title)?.[1] ?? ''), title };
}

/** Follows a sheet's headings down the page, and knows which chapters each row is in. */
export class Outline {
  private open: OpenChapter[] = [];
  private lastCode = '';
  private readonly lastClosing = new Map<string, number>();
  private readonly used = new Set<RoledRow>();

  constructor(private readonly rows: RoledRow[]) {
    for (const row of rows) if (row.role === 'subtotal') this.lastClosing.set(closedCode(row), row.row);
  }

  enter(row: RoledRow, at: number): void {
    const { code, title } = titleOf(row);
    const pinned = this.open.findLastIndex((chapter) => chapter.awaitsClosing) + 1;
    this.open.length = Math.min(Math.max(pinned, this.depthFor(code, at)), DEEPEST);
    const awaitsClosing = code !== '' && (this.lastClosing.get(code) ?? 0) > row.row;
    this.open.push({ row, code, title, awaitsClosing });
  }

  close(row: RoledRow): void {
    const depth = this.open.findLastIndex(({ code }) => code !== '' && code === closedCode(row));
    if (depth >= 0) this.open.length = depth;
  }

  /** Where an item stands. A chapter's own quantity, as "4 identical floors", multiplies what is in it. */
  place({ code }: RoledRow): { titles: string[]; times: number[] } {
    // Item 2, after 1.1 and 1.2, stands beside chapter 1 and not in it.
    const beside = this.open.findIndex(
      (chapter) =>
        !chapter.awaitsClosing &&
        code.length < this.lastCode.length &&
        isUnder(this.lastCode, chapter.code) &&
        follows(code, chapter.code),
    );
    if (beside >= 0) this.open.length = beside;
    this.lastCode = code;
    for (const chapter of this.open) {
      this.used.add(chapter.row);
    }
    return {
      titles: this.open.map(({ title }) => title),
      times: this.open.map(({ row }) => (row.unitPrice ? (row.quantity ?? 1) : 1)),
    };
  }

  holdsItems(row: RoledRow): boolean {
    return this.used.has(row);
  }

  /** How many of the open chapters stay open above a new one. */
  private depthFor(code: string, at: number): number {
    const parent = this.open.findLastIndex((chapter) => isUnder(code, chapter.code));
    if (parent >= 0) return parent + 1;
    const sibling = code
      ? this.open.findLastIndex((chapter) => codeShape(chapter.code) === codeShape(code))
      : -1;
    if (sibling >= 0) return sibling;
    if (this.rows[at - 1]?.role === 'chapter') return this.open.length;
    // With no codes to go by, two headings in a row replace the last two.
    let run = 1;
    while (run < DEEPEST && this.rows[at + run]?.role === 'chapter') run++;
    return Math.max(0, this.open.length - run);
  }
}
