import { createRouteCaller } from '@progress/api';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { hashSecret, newSecret } from '../../src/accounts/secrets';
import { createApp } from '../../src/app';
import { connect } from '../../src/database/connect';
import { migrate } from '../../src/database/migrate';

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, when TEST_DATABASE_URL is set, an empty PostgreSQL database. */
export async function emptyStorage({ postgres = Boolean(process.env.TEST_DATABASE_URL) } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'progress-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgres) await onPostgres(`create database ${name}`);
  return {
    storage: {
      dataDir,
      databaseUrl: postgres ? new URL(`/${name}`, process.env.TEST_DATABASE_URL).href : undefined,
    },
    async discard() {
      if (postgres) await onPostgres(`drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** `call(name, input)` is the typed client; `http` is raw and resolves on any status. */
export function clientFor(baseURL, token?) {
  const config = {
    baseURL,
    proxy: false as const,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  };
  return {
    token,
    call: createRouteCaller(axios.create(config)),
    http: axios.create({ ...config, validateStatus: () => true }),
  };
}

/** The real server on loopback, with an admin and a clock that a test can set. */
export async function startServer({ postgres, ...settings }: any = {}) {
  const { storage, discard } = await emptyStorage({ postgres });
  const db = await connect(storage);
  await migrate(db);
  let clockOffset = 0;
  const services = { db, storage, now: () => Date.now() + clockOffset };
  const app = await createApp(services, settings);
  const baseUrl = `${await app.listen({ host: '127.0.0.1', port: 0 })}/api`;

  /** A signed-in user, written straight to the database to spare each test the password hash. */
  async function newUser(displayName = 'Someone', { isAdmin = false } = {}) {
    const user = { id: randomUUID(), email: `${randomUUID()}@example.test`, displayName };
    const token = newSecret();
    const row = {
      ...user,
      passwordHash: null,
      isAdmin: Number(isAdmin),
      active: 1,
      createdAt: services.now(),
    };
    await db.insertInto('user').values(row).execute();
    await db
      .insertInto('token')
      .values({
        hash: hashSecret(token),
        kind: 'access',
        userId: user.id,
        signInId: randomUUID(),
        parentHash: null,
        expiresAt: 8e15,
      })
      .execute();
    return { ...user, ...clientFor(baseUrl, token) };
  }

  return {
    ...services,
    app,
    baseUrl,
    newUser,
    admin: await newUser('Admin', { isAdmin: true }),
    setClock(instant) {
      clockOffset = new Date(instant).getTime() - Date.now();
    },
    async close() {
      await app.close();
      await db.destroy();
      await discard();
    },
  };
}
