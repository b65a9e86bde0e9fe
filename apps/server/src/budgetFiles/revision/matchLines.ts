import type { NewLine } from '@progress/api';
import { wordsOf } from '../files/cells';
import { groupBy } from '../../projects/ordering';

export interface Owned extends NewLine {
  /** Lines match only within one property, one house model or the project itself. */
  ownerKey: string;
}

interface Likeness {
  key(line: Owned): string;
  /** Checked for pairs whose key alone proves too little. */
  confirm?(stored: Owned, incoming: Owned): boolean;
  /** Which of several would be a guess, so only a key that each side has once counts. */
  onlyOne?: boolean;
}

function sharesMostWords(stored: Owned, incoming: Owned): boolean {
  const words = ({ description }: Owned) =>
    new Set(
      wordsOf(description)
        .split(' ')
        .filter((word) => word.length > 3),
    );
  const [before, after] = [words(stored), words(incoming)];
  const shared = [...before].filter((word) => after.has(word)).length;
  return shared * 2 > Math.min(before.size, after.size);
}

const joined = (...parts: (string | number)[]) => parts.join('\0');
/** Chapters are renumbered more often than renamed. */
const chapterName = ({ chapter }: Owned) => wordsOf(chapter.replace(/(^|› )[\d.]+ /g, '$1'));

/** From surest to loosest. A code alone never matches, since many codes are only running numbers. */
const LIKENESSES: Likeness[] = [
  { key: (line) => joined(line.chapter, line.description), onlyOne: true },
  { key: (line) => joined(line.chapter, line.code, line.description, line.quantity, line.unitPrice) },
  { key: (line) => joined(chapterName(line), wordsOf(line.description), line.quantity, line.unitPrice) },
  { key: (line) => joined(line.chapter, line.code, line.description) },
  { key: (line) => joined(chapterName(line), wordsOf(line.description)) },
  { key: (line) => joined(line.code, wordsOf(line.description)), onlyOne: true },
  { key: (line) => wordsOf(line.description), onlyOne: true },
  { key: (line) => line.code && joined(line.chapter, line.code), confirm: sharesMostWords, onlyOne: true },
  { key: (line) => line.code, confirm: sharesMostWords, onlyOne: true },
];

/** For each incoming line, the stored line that it revises. Repeated lines pair up in order. */
export function matchLines<Stored extends Owned, Incoming extends Owned>(
  stored: Stored[],
  incoming: Incoming[],
): Map<Incoming, Stored> {
  const pairs = new Map<Incoming, Stored>();
  const taken = new Set<Stored>();
  for (const likeness of LIKENESSES) {
    if (pairs.size === Math.min(stored.length, incoming.length)) break;
    const keyOf = (line: Owned) => {
      const key = likeness.key(line);
      return key && joined(line.ownerKey, key);
    };
    const candidates = groupBy(
      stored.filter((line) => !taken.has(line)),
      keyOf,
    );
    for (const [key, lines] of groupBy(
      incoming.filter((line) => !pairs.has(line)),
      keyOf,
    )) {
      const alike = candidates.get(key);
      if (!key || !alike || (likeness.onlyOne && lines.length + alike.length > 2)) continue;
      lines.forEach((line, at) => {
        const match = alike[at];
        if (!match || likeness.confirm?.(match, line) === false) return;
        pairs.set(line, match);
        taken.add(match);
      });
    }
  }
  return pairs;
}
