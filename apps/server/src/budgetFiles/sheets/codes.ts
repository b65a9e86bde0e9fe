/** "02.10.00" is [2, 10]: a chapter's trailing zeros say nothing. */
function segments(code: string): string[] {
  const parts = code.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
  const plain = parts.map((part) => part.replace(/^0+(?=\d)/, ''));
  return plain.slice(0, Math.max(1, plain.findLastIndex((part) => part !== '0') + 1));
}

/** 2.1 is under 2, and A-01 under A. */
export function isUnder(code: string, parent: string): boolean {
  if (!code || !parent) return false;
  const [own, above] = [segments(code), segments(parent)];
  return above.length > 0 && own.length > above.length && above.every((part, at) => part === own[at]);
}

/** 2.4 follows 2.3. */
export function follows(code: string, previous: string): boolean {
  const [own, before] = [segments(code), segments(previous)];
  return (
    own.slice(0, -1).join() === before.slice(0, -1).join() && Number(own.at(-1)) === Number(before.at(-1)) + 1
  );
}

/** Codes of one level look alike: 2.1 and 3.4, or A and B. Empty for no code. */
export const codeShape = (code: string): string =>
  segments(code)
    .map((part) => (/\d/.test(part) ? '9' : 'a'))
    .join('.');
