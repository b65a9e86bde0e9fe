import { ApiError } from '@progress/api';
import type { FastifyInstance } from 'fastify';

// A body of nothing but `{},` takes twenty times its size in memory. The largest real one is well within these.
const MOST_MARKS = { '{': 250_000, '[': 250_000, ',': 3_000_000 };

function isTooDense(json: string): boolean {
  return Object.entries(MOST_MARKS).some(([mark, most]) => {
    let count = 0;
    for (let at = json.indexOf(mark); at !== -1; at = json.indexOf(mark, at + 1)) {
      if (++count > most) return true;
    }
    return false;
  });
}

export function acceptOnlyJson(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (isTooDense(json)) done(new ApiError('too_large'));
    else void parseJson(request, json, done);
  });
}
