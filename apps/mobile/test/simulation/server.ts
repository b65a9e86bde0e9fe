import { createRouteCaller } from '@progress/api';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { issueTokenPair } from '../../../server/src/accounts/tokens';
import { createApp } from '../../../server/src/app';
import { connect } from '../../../server/src/database/connect';
import { migrate } from '../../../server/src/database/migrate';
import { sweep } from '../../../server/src/sweep';
import { emptyStorage } from '../../../server/test/support/testServer';

const overHttp = axios.getAdapter('http');

/** The real server on loopback, which many histories share. Its clock ticks only when it is read. */
export async function startSimulatedServer() {
  const { storage, discard } = await emptyStorage();
  let clock = Date.now();
  let [queriesToFailure, failedQueries] = [0, 0];
  let services, app, origin;

  const failOnCue = {
    transformQuery({ node }) {
      if (--queriesToFailure !== 0) return node;
      failedQueries++;
      throw new Error('The database went away');
    },
    transformResult: async ({ result }) => result,
  };

  async function start() {
    services = { db: (await connect(storage)).withPlugin(failOnCue), storage, now: () => ++clock };
    await migrate(services.db);
    app = await createApp(services, { logLevel: 'silent' });
    origin = await app.listen({ host: '127.0.0.1', port: 0 });
  }

  async function stop() {
    app.server.closeAllConnections();
    await app.close();
    await services.db.destroy();
  }

  const deliver = (request) => {
    request.headers.set('Accept-Encoding', 'identity');
    return overHttp({ ...request, baseURL: `${origin}/api`, proxy: false });
  };
  const signIn = (user) => issueTokenPair(services.db, { user, signInId: randomUUID(), at: clock });

  /** Written straight to the database, since hashing a password takes longer than a whole history. */
  async function newUser(isAdmin = 0) {
    const id = randomUUID();
    const user = { id, email: `${id}@example.test`, displayName: 'Someone', isAdmin, active: 1 };
    await services.db
      .insertInto('user')
      .values({ ...user, createdAt: clock })
      .execute();
    return user;
  }

  /** Someone at the office, whose link never fails and whose token never expires. */
  async function newOfficeUser(isAdmin = 0) {
    const user = await newUser(isAdmin);
    const headers = { Authorization: `Bearer ${(await signIn(user)).token}` };
    await services.db.updateTable('token').set({ expiresAt: 8e15 }).where('userId', '=', user.id).execute();
    return { ...user, call: createRouteCaller(axios.create({ headers, adapter: deliver })) };
  }

  await start();
  return {
    ...{ deliver, signIn, newUser, newOfficeUser },
    origin: () => origin,
    now: () => new Date(clock),
    passHours: (hours) => void (clock += hours * 3_600_000),
    sweep: () => sweep(services),
    /** Fails the query that is this far ahead. 0 calls it off. */
    failQuery: (count) => void (queriesToFailure = count),
    failedQueries: () => failedQueries,
    restart: () => stop().then(start),
    close: () => stop().then(discard),
  };
}
