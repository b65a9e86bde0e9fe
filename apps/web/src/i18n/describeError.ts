import { ApiError, NetworkError, type ErrorDetails } from '@progress/api';
import type { Translate } from './translate';

const NAMES_SHOWN = 10;

/** What the error names. The server's own sentences are English, so only the user's words and numbers are kept. */
function namesIn({ items = [], entries = [], codes = [] }: ErrorDetails, t: Translate): string[] {
  const names = [...items, ...entries].flatMap(({ description, limit }) => {
    if (!description) return [];
    return limit === undefined ? description : t('errors.namedLimit', { description, limit });
  });
  const all = [...names, ...codes];
  const hidden = all.length - NAMES_SHOWN;
  return hidden > 0 ? [...all.slice(0, NAMES_SHOWN), t('errors.andMore', { count: hidden })] : all;
}

export function describeError(error: unknown, t: Translate): { message: string; details: string[] } {
  if (error instanceof NetworkError) return { message: t(`errors.network.${error.kind}`), details: [] };
  if (!(error instanceof ApiError)) return { message: t('errors.unexpected'), details: [] };
  return { message: t(`errors.code.${error.code}`), details: namesIn(error.details ?? {}, t) };
}
