import { routes } from '@progress/api';
import { sql } from 'kysely';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { connect } from '../../src/database/connect';
import { seedProject, THREE_ITEMS } from '../support/scenario';
import { clientFor, startServer } from '../support/testServer';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
let server, stranger;
beforeEach(async () => {
  server = await startServer({ trustProxy: ['loopback'], rateLimit: 5, logLevel: 'silent' });
  stranger = clientFor(server.baseUrl);
});
afterEach(() => server.close());

test('answers carry security headers that a server on plain HTTP can live with', async () => {
  const { headers, data } = await stranger.http.get('/no-such-route');
  expect(data.code).toBe('not_found');
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

test('past the rate limit one address is told when to come back, and others go on', async () => {
  const from = (address) => stranger.http.get('/health', { headers: { 'X-Forwarded-For': address } });
  for (let count = 0; count < 5; count += 1) expect((await from('192.0.2.1')).status).toBe(200);
  const { data, headers } = await from('192.0.2.1');
  expect([data.code, Number(headers['retry-after']) > 0]).toEqual(['too_many_requests', true]);
  expect((await from('192.0.2.2')).status).toBe(200);
});

test('a long answer is compressed', async () => {
  const { id } = await seedProject(server.admin, { items: Array(50).fill(THREE_ITEMS[0]) });
  const { headers } = await server.admin.http.get(`/projects/${id}/items`, { decompress: false });
  expect(headers['content-encoding']).toBe('gzip');
});

test('a refused upload can be sent to its end, as a phone does before it reads the answer', async () => {
  const project = await seedProject(server.admin);
  await project.join(server.admin, 'capturer');
  const url = `${server.baseUrl}/sessions/${crypto.randomUUID()}/photos/${crypto.randomUUID()}?projectId=${project.id}`;
  const upload = request(url, { method: 'PUT', headers: { Authorization: `Bearer ${server.admin.token}` } });
  const [[response]] = await Promise.all([
    once(upload, 'response'),
    once(upload.end(Buffer.alloc(14_000_000)), 'finish'),
  ]);
  expect(response.resume().statusCode).toBe(422);
});

test('the OpenAPI document describes every route from its schemas', async () => {
  const { paths } = await stranger.call('describeApi', {});
  const described = Object.values(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
  const { parameters, requestBody } = paths['/sessions/{sessionId}'].put;
  expect(parameters).toMatchObject([{ name: 'sessionId', in: 'path', required: true }]);
  expect(requestBody.content['application/json'].schema.properties.entries.maxItems).toBe(5_000);
});

test("reads are answered while a write waits for another process's lock", async () => {
  const { params } = await seedProject(server.admin);
  const otherProcess = await connect(server.storage);
  onTestFinished(() => otherProcess.destroy());
  const job = await otherProcess.startTransaction().execute();
  await job.updateTable('project').set({ name: 'From the job' }).execute();

  const waiting = server.admin.call('changeProject', { params, body: { address: 'New address' } });
  for (let count = 0; count < 20; count += 1)
    expect((await server.admin.call('getProject', { params })).name).toBe('Casa Roble');
  await job.commit().execute();
  expect(await waiting).toMatchObject({ name: 'From the job', address: 'New address' });
});

test.skipIf(onPostgres)('a full disk is named, and stores nothing by halves', async () => {
  const { params } = await seedProject(server.admin);
  const allowPages = (count) =>
    server.db.transaction().execute((trx) => sql.raw(`pragma max_page_count = ${count}`).execute(trx));
  const addMany = () => server.admin.call('addItems', { params, body: Array(2_000).fill(THREE_ITEMS[0]) });
  await allowPages(1);
  await expect(addMany()).rejects.toMatchObject({ code: 'disk_full', status: 507 });
  await allowPages(100_000);
  await addMany();
  expect((await server.admin.call('getProject', { params })).itemCount).toBe(2_003);
});

test.runIf(onPostgres)('a database that goes away is named, and is used again when it is back', async () => {
  const name = new URL(server.storage.databaseUrl).pathname.slice(1);
  const outside = await connect({ ...server.storage, databaseUrl: process.env.TEST_DATABASE_URL });
  onTestFinished(() => outside.destroy());
  const allow = (allowed) =>
    sql`alter database ${sql.id(name)} allow_connections ${sql.lit(allowed)}`.execute(outside);
  await allow(false);
  await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${name}`.execute(
    outside,
  );
  await expect(stranger.call('health', {})).rejects.toMatchObject({
    code: 'database_unavailable',
    status: 503,
  });
  await allow(true);
  await expect.poll(async () => (await stranger.http.get('/health')).status, { timeout: 60_000 }).toBe(200);
});
