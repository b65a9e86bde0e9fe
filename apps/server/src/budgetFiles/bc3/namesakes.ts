import { groupBy } from '../../projects/ordering';
import { unreadable } from '../files/refusals';
import type { Concept, Part } from './concepts';

interface Declarations {
  titles: Pick<Concept, 'summary' | 'price'>[];
  contents: Part[][];
}

/**
 * The format has one concept for each code, but some programs give two chapters the same one.
 * Read as one, and listed twice, their items would count twice.
 */
export class Namesakes {
  private readonly declared = new Map<Concept, Declarations>();

  noteTitle(chapter: Concept): void {
    const { summary, price } = chapter;
    const { titles } = this.declarationsOf(chapter);
    if (summary && titles.at(-1)?.summary !== summary) titles.push({ summary, price });
  }

  noteParts(parent: Concept, parts: Part[], { appends }: { appends: boolean }): void {
    if (parent.marks === 0) return;
    const { titles, contents } = this.declarationsOf(parent);
    const last = contents.at(-1);
    if (last && appends && contents.length >= titles.length) for (const part of parts) last.push(part);
    else contents.push([...parts]);
  }

  /** Gives each mention of such a code a chapter of its own, in the file's order. */
  separate(concepts: Map<string, Concept>): void {
    const shared = [...this.declared].filter(([, all]) => all.titles.length > 1 && all.contents.length > 1);
    if (shared.length === 0) return;
    const parts = new Set([
      ...[...concepts.values()].flatMap((concept) => concept.parts),
      ...shared.flatMap(([, { contents }]) => contents.flat()),
    ]);
    const mentionsByCode = groupBy(
      [...parts].sort((a, b) => a.line - b.line),
      (part) => part.code,
    );
    for (const [chapter, { titles, contents }] of shared) {
      const mentions = mentionsByCode.get(chapter.code) ?? [];
      // Listed once, it is one chapter that later records have updated.
      if (mentions.length < 2) continue;
      if (mentions.length !== titles.length || mentions.length !== contents.length)
        throw unreadable('bc3_shared_code', chapter.code);
      mentions.forEach((mention, at) => {
        mention.code = `${chapter.code}|${at}`;
        concepts.set(mention.code, { ...chapter, ...titles[at], parts: contents[at] ?? [] });
      });
    }
  }

  private declarationsOf(chapter: Concept): Declarations {
    const declarations = this.declared.get(chapter) ?? { titles: [], contents: [] };
    this.declared.set(chapter, declarations);
    return declarations;
  }
}
