import { LIMITS } from '@progress/domain';

export type CodeRange = { codes: string[] } | { problem: 'unlike' | 'backwards' | 'tooMany' };

/** Every code from "A-001" to "A-120". The two must differ in one number, which keeps its leading zeros. */
export function expandCodeRange(first: string, last: string): CodeRange {
  const [from, to] = [first.trim().split(/(\d+)/), last.trim().split(/(\d+)/)];
  const differing = from.flatMap((part, index) => (part === to[index] ? [] : [index]));
  if (from.length !== to.length || differing.length > 1) return { problem: 'unlike' };
  const [at] = differing;
  if (at === undefined) return { codes: [first.trim()] };

  const [start = '', end = ''] = [from[at], to[at]];
  const numbered = (number: number) => String(number).padStart(start.length, '0');
  // Splitting puts the numbers at the odd places.
  if (at % 2 === 0) return { problem: 'unlike' };
  const count = Number(end) - Number(start) + 1;
  if (count < 1) return { problem: 'backwards' };
  if (count > LIMITS.propertiesPerRequest) return { problem: 'tooMany' };
  if (numbered(Number(start)) !== start || numbered(Number(end)) !== end) return { problem: 'unlike' };
  return {
    codes: Array.from({ length: count }, (_, step) => from.with(at, numbered(Number(start) + step)).join('')),
  };
}

/** A code on each line. Cells pasted beside it become its description. */
export function readCodeList(text: string): { code: string; description: string }[] {
  return text.split(/\r\n|\r|\n/).flatMap((line) => {
    const [code, ...rest] = line
      .split('\t')
      .map((cell) => cell.trim())
      .filter(Boolean);
    return code ? [{ code, description: rest.join(' · ') }] : [];
  });
}
