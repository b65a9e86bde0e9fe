import { afterAll, expect, test } from 'vitest';
import { createApp } from '../../src/app';
import { clientFor, startServer } from '../support/testServer';
import { newAccount, secretOf } from './people';

const server = await startServer({ trustProxy: ['loopback'] });
const stranger = clientFor(server.baseUrl);
afterAll(() => server.close());

const attempt = async (credentials, address) =>
  (await stranger.http.post('/auth/sign-in', credentials, { headers: { 'X-Forwarded-For': address } }))
    .status;
const guesses = (count, email, address) =>
  Promise.all(Array.from({ length: count }, () => attempt({ email, password: 'a wrong guess' }, address)));

test('ten wrong passwords stop that e-mail at that address for a while, and no one else', async () => {
  const [ana, colleague] = [await newAccount(server), await newAccount(server)];
  const statuses = await guesses(25, ana.email, '192.0.2.1');
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(15).fill(429)]);

  expect(await attempt(ana.credentials, '192.0.2.1')).toBe(429);
  expect(await attempt(colleague.credentials, '192.0.2.1')).toBe(200);
  expect(await attempt(ana.credentials, '192.0.2.2')).toBe(200);
  server.setClock(server.now() + 16 * 60_000);
  expect(await attempt(ana.credentials, '192.0.2.1')).toBe(200);
});

test('an unknown e-mail is limited like a real one', async () => {
  expect((await guesses(11, 'nobody@example.test', '192.0.2.3')).sort()).toEqual([
    ...Array(10).fill(401),
    429,
  ]);
});

test('guesses from many addresses stop at a hundred, and a reset link lets the owner back in', async () => {
  const ana = await newAccount(server);
  for (let host = 10; host < 20; host += 1) await guesses(10, ana.email, `192.0.2.${host}`);
  expect(await attempt(ana.credentials, '192.0.2.20')).toBe(429);

  const token = secretOf(await server.admin.call('createLink', { params: { userId: ana.id } }));
  await stranger.call('redeemLink', { body: { token, password: ana.credentials.password } });
  expect(await attempt(ana.credentials, '192.0.2.20')).toBe(200);
});

test('a second server on the database shares the count, and ignores a forwarded address that it was not told to trust', async () => {
  const ana = await newAccount(server);
  await guesses(10, ana.email, '127.0.0.1');
  const second = await createApp(server);
  const headers = { 'X-Forwarded-For': '192.0.2.30' };
  const reply = await second.inject({
    method: 'POST',
    url: '/api/auth/sign-in',
    body: ana.credentials,
    headers,
  });
  expect(reply.json().code).toBe('too_many_requests');
});

test('a whole office can sign in at once from one address', async () => {
  const { credentials } = await newAccount(server);
  const statuses = await Promise.all(Array.from({ length: 40 }, () => attempt(credentials, '192.0.2.40')));
  expect(statuses).toEqual(Array(40).fill(200));
});
