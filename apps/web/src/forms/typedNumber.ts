import { z } from 'zod';

/** 1.234 is over a thousand in Santiago and little over one in Chicago, and a browser's region is often neither. */
const AMBIGUOUS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED =
  /^(?<whole>-?[1-9]\d{0,2}(?<mark>[.,\s'’])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<decimals>\d*))?$/;

export type TypedNumber = { value: number } | { problem: 'required' | 'notANumber' | 'ambiguous' };

/** Reads 1,5 and 1.234,56 and 1,234.56 alike. It never guesses. */
export function readTypedNumber(text: string): TypedNumber {
  const typed = text.trim();
  if (!typed) return { problem: 'required' };
  if (AMBIGUOUS.test(typed)) return { problem: 'ambiguous' };
  if (UNGROUPED.test(typed)) return { value: Number(typed.replace(',', '.')) };
  const { whole, decimals = '' } = GROUPED.exec(typed)?.groups ?? {};
  return whole ? { value: Number(`${whole.replace(/[^\d-]/g, '')}.${decimals}`) } : { problem: 'notANumber' };
}

/** A number for a field to start with, written so that it reads back as itself. */
export function editableNumber(value: number, region = navigator.language): string {
  const text = value.toLocaleString(region, {
    useGrouping: false,
    maximumFractionDigits: 20,
    numberingSystem: 'latn',
  });
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}

/** A text field that holds a number. Pipe it into the contract's own schema for that number. */
export const typedNumber = z.string().transform((text, context) => {
  const read = readTypedNumber(text);
  if ('value' in read) return read.value;
  context.addIssue({ code: 'custom', input: text, params: { problem: read.problem } });
  return z.NEVER;
});
