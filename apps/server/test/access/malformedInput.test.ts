import { isErrorBody, routes } from '@progress/api';
import { afterAll, expect, test } from 'vitest';
import { serveCommand } from '../support/commandLine';
import { storedRows } from '../support/storedData';
import { clientFor, startServer } from '../support/testServer';
import { brokenBodies, oddRequests, oversized } from './badRequests';
import { request, VALID_REQUESTS } from './requests';
import { buildWorld } from './world';

const HEAP_CAP = { NODE_OPTIONS: '--max-old-space-size=256', LOG_LEVEL: 'error' };
const CAPTURERS_ROUTES = ['getOwnSessions', 'uploadPhoto', 'sendSession'];

const server = await startServer();
const capped = await serveCommand(server.storage, HEAP_CAP, { endWith: afterAll });
afterAll(() => server.close());

test.each(Object.keys(routes))(
  '%s refuses malformed, mistyped and oversized input cleanly, and stores none of it',
  async (name) => {
    const spec = routes[name];
    const world = await buildWorld(server);
    const caller = clientFor(
      capped.baseUrl,
      world.people[CAPTURERS_ROUTES.includes(name) ? 'capturer' : 'admin'].token,
    );
    const valid = await VALID_REQUESTS[name](world);
    const alwaysBad = [...brokenBodies(spec), ...oversized(spec)];

    let before = await storedRows(server.db).then(JSON.stringify);
    for (const change of [...alwaysBad, ...oddRequests(spec, valid)]) {
      const { status, data } = await request(caller, name, { ...valid, ...change });
      const sent = JSON.stringify({
        ...change,
        body: change.body?.subarray?.(0, 60).toString() ?? change.body,
      }).slice(0, 400);
      expect(status, `${sent}\n${capped.output().slice(-1_500)}`).toBeLessThan(500);
      const isRefused = alwaysBad.includes(change) || status >= 400;
      if (isRefused) expect(isErrorBody(data), `${status} to ${sent}`).toBe(true);
      if (spec.method === 'GET') continue;
      const after = await storedRows(server.db).then(JSON.stringify);
      if (isRefused) expect(after === before, `data unchanged by ${sent}`).toBe(true);
      before = after;
    }
  },
);
