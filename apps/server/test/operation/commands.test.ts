import { sql } from 'kysely';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { sqlitePath } from '../../src/database/connect';
import { openServices } from '../../src/openServices';
import { FIRST_ADMIN, runCommand, serveCommand, WITH_FIRST_ADMIN } from '../support/commandLine';
import { clientFor, emptyStorage } from '../support/testServer';

let storage, discard;
beforeEach(async () => ({ storage, discard } = await emptyStorage()));
afterEach(() => discard());

const secretIn = (output) => /\/welcome#(\S+)/.exec(output)[1];

test('with no admin named, serve prints a link that makes one, once', async () => {
  const server = await serveCommand(storage);
  await expect.poll(server.output, { timeout: 60_000 }).toContain(`${server.url}/welcome#`);
  const redeem = (email) =>
    clientFor(server.baseUrl).call('redeemLink', {
      body: { ...FIRST_ADMIN, email, token: secretIn(server.output()) },
    });
  await redeem(FIRST_ADMIN.email);
  expect((await server.signIn()).isAdmin).toBe(true);
  await expect(redeem('second@example.test')).rejects.toMatchObject({ code: 'link_invalid' });
});

test('the admin settings apply only to an empty database, and reset-password gets the admin back in', async () => {
  await (await serveCommand(storage, WITH_FIRST_ADMIN)).stop('SIGTERM');
  const credentials = { ...FIRST_ADMIN, password: 'another long password' };
  const server = await serveCommand(storage, { ...WITH_FIRST_ADMIN, ADMIN_PASSWORD: credentials.password });
  await expect(server.signIn(credentials)).rejects.toMatchObject({ code: 'invalid_credentials' });

  const { output } = await runCommand(['reset-password', 'Owner@Example.test'], storage, {
    PUBLIC_URL: 'https://obra.example/',
  });
  expect(output).toMatch(/^https:\/\/obra\.example\/welcome#\S+\n$/);
  await clientFor(server.baseUrl).call('redeemLink', { body: { ...credentials, token: secretIn(output) } });
  const admin = await server.signIn(credentials);

  await server.stop('SIGTERM');
  const logged = server
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'))
    .map((line) => JSON.parse(line));
  expect(logged).toContainEqual(expect.objectContaining({ path: '/api/auth/sign-in', status: 401 }));
  for (const secret of [credentials.password, admin.token, secretIn(output)])
    expect(server.output()).not.toContain(secret);
});

test('on SIGTERM a request under way is answered before the server ends', async () => {
  const server = await serveCommand(storage, WITH_FIRST_ADMIN);
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const signIn = request(`${server.baseUrl}/auth/sign-in`, { method: 'POST', headers });
  await once(signIn, 'continue');
  const ended = server.stop('SIGTERM');
  await expect.poll(server.output, { timeout: 60_000 }).toContain('Stopping');
  const [response] = await once(signIn.end(JSON.stringify(FIRST_ADMIN)), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await ended).status).toBe(0);
});

test.each([
  [{ PORT: 'eighty' }, /PORT.*must be a number/],
  [{ PUBLIC_URL: 'obra.example' }, /PUBLIC_URL.*must be an address/],
  [{ ADMIN_EMAIL: 'ana@example.test' }, /Set both ADMIN_EMAIL and ADMIN_PASSWORD/],
  [{ ADMIN_EMAIL: 'ana@example.test', ADMIN_PASSWORD: 'secret' }, /ADMIN_PASSWORD must have 8/],
  [{ DATABASE_URL: 'mysql://ana:secret@127.0.0.1/works' }, /DATABASE_URL must look like/],
])('the bad setting %o gets one clear line', async (env, message) => {
  const { status, output } = await runCommand(['serve'], storage, env);
  expect([status, output.trim().split('\n')]).toEqual([1, [expect.stringMatching(message)]]);
  expect(output).not.toContain('secret');
});

test('a port in use, a database that does not answer and a folder that cannot be used are named', async () => {
  const other = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(other, 'listening');
  const { port } = other.address();
  const file = join(storage.dataDir, 'a-file');
  await writeFile(file, '');
  const lastLine = async (env) =>
    (await runCommand(['serve'], storage, env)).output.trim().split('\n').at(-1);

  expect(await lastLine({ PORT: port })).toContain(`Port ${port} is already in use`);
  expect(await lastLine({ DATABASE_URL: `postgres://127.0.0.1:${port}/works` })).toContain(
    'The database cannot be reached',
  );
  expect(await lastLine({ DATA_DIR: file })).toContain(`Cannot use ${file}`);
  other.close();
});

test('a database from a newer release is refused and left untouched', async () => {
  const { db } = await openServices(storage);
  await sql`insert into kysely_migration values ('999-from-the-future', '2099-01-01T00:00:00Z')`.execute(db);
  await db.destroy();
  const bytes = async () => (storage.databaseUrl ? '' : readFile(sqlitePath(storage.dataDir), 'base64'));
  const before = await bytes();
  const { status, output } = await runCommand(['serve'], storage, WITH_FIRST_ADMIN);
  expect([status, output]).toEqual([1, expect.stringContaining('from a newer release')]);
  expect(await bytes()).toBe(before);
});
