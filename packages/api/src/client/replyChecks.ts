import { z } from 'zod';
import { NetworkError } from '../routeCaller';
import { bundle, lineColumns, type Bundle } from '../schemas/bundle';

/** Anything that stands between the phone and the server may answer 200 with content of its own. */
export function checked<Schema extends z.ZodType>(schema: Schema, reply: unknown): z.output<Schema> {
  const result = schema.safeParse(reply);
  if (!result.success) throw new NetworkError('unexpected_reply');
  return result.data;
}

const list = z.custom<unknown[]>(Array.isArray);
const bundleOutline = bundle.extend({
  properties: list,
  progress: list,
  pending: list,
  lines: z
    .record(lineColumns.keyof(), list)
    .refine((columns) => Object.values(columns).every((column) => column.length === columns.id.length)),
});

/** Checks the outline and not each of a large budget's cells; the phone's database refuses a missing one. */
export function checkedBundle(reply: Bundle): Bundle {
  checked(bundleOutline, reply);
  return reply;
}

export function checkedJpeg(reply: ArrayBuffer): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(reply);
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new NetworkError('unexpected_reply');
  return bytes;
}
