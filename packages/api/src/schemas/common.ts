import { hasAllowedDecimals, isCurrency, LIMITS } from '@progress/domain';
import { z } from 'zod';

/** Ids can name no path, since photos are filed under them. */
export const id = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const uuid = z.guid().toLowerCase();

// PostgreSQL cannot store NUL, and half a surrogate pair is not text.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'Has a character that is not text');
export const shortText = text(LIMITS.shortText);
export const longText = text(LIMITS.longText);

export const instant = z.iso.datetime({ offset: true });
export const calendarDate = z.iso.date();
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const currency = z.string().trim().toUpperCase().refine(isCurrency, 'Not an ISO 4217 code');

export const exactDecimal = (max: number) =>
  z.number().min(-max).max(max).refine(hasAllowedDecimals, `At most ${LIMITS.decimalPlaces} decimals`);

export const pageQuery = {
  cursor: z
    .string()
    .regex(/^[\w.-]{1,200}$/)
    .optional(),
};
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const language = z.enum(['en', 'es']);
export const flagParam = z.enum(['true', 'false']).transform((value) => value === 'true');
