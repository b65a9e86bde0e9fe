import { afterAll, expect, test } from 'vitest';
import { clientFor, startServer } from '../support/testServer';
import { newAccount, PASSWORD } from './people';

const server = await startServer({ trustProxy: ['loopback'] });
const { http } = clientFor(server.baseUrl);
afterAll(() => server.close());

const cookieOf = (response) => response.headers['set-cookie'][0].split(';')[0];
const fromOurPage = (cookie) => ({ headers: { cookie, 'X-Requested-With': 'fetch' } });
const statusOf = async (cookie) => (await http.get('/auth/me', { headers: { cookie } })).status;
const signIn = async (headers = {}) =>
  http.post('/auth/browser-sign-in', (await newAccount(server)).credentials, { headers });

test('the token goes only in a cookie that scripts and other sites cannot use', async () => {
  const response = await signIn();
  expect(Object.keys(response.data)).toEqual(['id', 'email', 'displayName', 'isAdmin']);
  expect(response.headers['set-cookie'][0]).toMatch(/; HttpOnly; SameSite=Strict$/);
  expect(await statusOf(cookieOf(response))).toBe(200);
});

test('behind an HTTPS proxy the cookie is Secure', async () => {
  expect((await signIn({ 'X-Forwarded-Proto': 'https' })).headers['set-cookie'][0]).toContain('; Secure');
});

test('a write that carries the cookie but not our header is refused', async () => {
  const cookie = cookieOf(await signIn());
  const forged = await http.post('/auth/sign-out', {}, { headers: { cookie } });
  expect([forged.status, forged.data.code]).toEqual([403, 'cross_site_request']);
  expect(await statusOf(cookie)).toBe(200);

  const signedOut = await http.post('/auth/sign-out', undefined, fromOurPage(cookie));
  expect(signedOut.headers['set-cookie'][0]).toContain('Max-Age=0');
  expect(await statusOf(cookie)).toBe(401);
});

test("another site's form cannot sign a browser in, and its scripts get no consent", async () => {
  const body = JSON.stringify((await newAccount(server)).credentials);
  const posted = await http.post('/auth/browser-sign-in', body, {
    headers: { 'Content-Type': 'text/plain' },
  });
  expect(posted.status).toBe(415);
  const preflight = await http.options('/users', { headers: { Origin: 'https://other.example' } });
  expect(preflight.headers['access-control-allow-origin']).toBeUndefined();
});

test('a bad bearer token does not fall back on the cookie', async () => {
  const headers = { cookie: cookieOf(await signIn()), Authorization: 'Bearer expired' };
  expect((await http.get('/auth/me', { headers })).status).toBe(401);
});

test('the browser that changes a password stays signed in, on a new cookie', async () => {
  const cookie = cookieOf(await signIn());
  const body = { currentPassword: PASSWORD, newPassword: 'something better' };
  const changed = await http.post('/auth/password', body, fromOurPage(cookie));
  expect([await statusOf(cookie), await statusOf(cookieOf(changed))]).toEqual([401, 200]);
});
