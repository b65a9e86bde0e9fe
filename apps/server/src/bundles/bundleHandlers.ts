import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Handlers } from '../http/handler';
import { readSnapshot } from '../projects/projectLock';
import { buildBundle } from './buildBundle';
import { isCurrent } from './cursor';

const compress = promisify(gzip);
// Half the time of the default level, for 4% more bytes.
const GZIP_LEVEL = 4;

export const bundleHandlers = {
  async getBundle({ user, scope, query, request, reply }, { db }) {
    const etag = request.headers['if-none-match'];
    // The phone keeps its own copy; a second one in an HTTP cache would only hide the 304 from it.
    void reply.header('cache-control', 'no-store');
    if (isCurrent(etag, user.id, scope)) {
      void reply.code(304).header('etag', etag);
      return Buffer.alloc(0);
    }
    const bundle = await readSnapshot(db, (trx) => buildBundle(trx, user.id, scope, query.since));
    const json = Buffer.from(JSON.stringify(bundle));
    void reply
      .type('application/json; charset=utf-8')
      .headers({ etag: `"${bundle.cursor}"`, vary: 'accept-encoding' });
    if (!request.headers['accept-encoding']?.includes('gzip')) return json;
    // Compressed whole rather than streamed, so that the phone knows the length and can show progress.
    void reply.header('content-encoding', 'gzip');
    return compress(json, { level: GZIP_LEVEL });
  },
} satisfies Partial<Handlers>;
