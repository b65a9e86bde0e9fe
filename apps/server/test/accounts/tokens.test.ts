import { afterAll, afterEach, expect, test } from 'vitest';
import { sweep } from '../../src/sweep';
import { storedRows } from '../support/storedData';
import { clientFor, startServer } from '../support/testServer';
import { inDays, newAccount, PASSWORD, refusal } from './people';

const server = await startServer();
const stranger = clientFor(server.baseUrl);
const refresh = ({ refreshToken }) => stranger.call('refresh', { body: { refreshToken } });
afterEach(() => server.setClock(Date.now()));
afterAll(() => server.close());

test('an e-mail signs in whatever its case and stray spaces, and a password however its accents were typed', async () => {
  const { id } = await newAccount(server, { email: ' Ana.Ruiz@Example.TEST ' });
  const body = { email: '  ANA.ruiz@example.test ', password: PASSWORD.normalize('NFD') };
  const { user } = await stranger.call('signIn', { body });
  expect(user).toEqual({ id, email: 'ana.ruiz@example.test', displayName: 'Ana', isAdmin: false });
});

test('a wrong password, an unknown e-mail and an account with no password get the same answer', async () => {
  const accounts = [await newAccount(server), await newAccount(server, { password: undefined })];
  for (const email of [...accounts.map((account) => account.email), 'nobody@example.test']) {
    const { status, data } = await stranger.http.post('/auth/sign-in', { email, password: 'a wrong guess' });
    expect([status, data]).toEqual([
      401,
      { code: 'invalid_credentials', message: 'Wrong e-mail or password.' },
    ]);
  }
});

test('no password, token or link is stored as it was given', async () => {
  const { token, refreshToken } = await (await newAccount(server)).signIn();
  const { link } = await newAccount(server, { password: undefined });
  const stored = JSON.stringify(await storedRows(server.db));
  for (const secret of [PASSWORD, token, refreshToken, link.split('#')[1]])
    expect(stored).not.toContain(secret);
  expect(stored).toContain('$argon2id$');
});

test('a token expires within a day, and its refresh token after 90 days unused', async () => {
  const account = await newAccount(server);
  const [used, unused] = [await account.signIn(), await account.signIn()];
  server.setClock(inDays(89));
  await expect(used.call('me', {})).rejects.toMatchObject(refusal('unauthenticated'));
  const renewed = await refresh(used);
  expect(await clientFor(server.baseUrl, renewed.token).call('me', {})).toEqual(renewed.user);
  server.setClock(inDays(91));
  await expect(refresh(unused)).rejects.toMatchObject(refusal('refresh_refused'));
  expect((await refresh(renewed)).user.id).toBe(account.id);
});

test('a refresh token works until its successor is used, so a lost reply signs no one out', async () => {
  const first = await (await newAccount(server)).signIn();
  const lost = await refresh(first);
  const second = await refresh(first);
  const third = await refresh(second);
  await expect(refresh(first)).rejects.toMatchObject(refusal('refresh_refused'));
  await expect(refresh(lost)).rejects.toMatchObject(refusal('refresh_refused'));
  expect((await refresh(third)).user).toEqual(first.user);
});

test('one kind of token does not stand in for another', async () => {
  const { token, refreshToken } = await (await newAccount(server)).signIn();
  await expect(refresh({ refreshToken: token })).rejects.toMatchObject(refusal('refresh_refused'));
  expect((await clientFor(server.baseUrl, refreshToken).http.get('/auth/me')).status).toBe(401);
});

test('signing out revokes every token of that phone, and none of another', async () => {
  const account = await newAccount(server);
  const [phone, otherPhone] = [await account.signIn(), await account.signIn()];
  const renewed = await refresh(phone);
  await phone.call('signOut', {});
  expect((await clientFor(server.baseUrl, renewed.token).http.get('/auth/me')).status).toBe(401);
  await expect(refresh(renewed)).rejects.toMatchObject(refusal('refresh_refused'));
  expect((await otherPhone.call('me', {})).id).toBe(account.id);
});

test('changing a password needs the current one, and revokes every token', async () => {
  const account = await newAccount(server);
  const [phone, otherPhone] = [await account.signIn(), await account.signIn()];
  const change = (currentPassword) =>
    phone.call('changePassword', { body: { currentPassword, newPassword: 'something better' } });
  await expect(change('a wrong guess')).rejects.toMatchObject(refusal('wrong_password'));
  await change(PASSWORD);
  for (const device of [phone, otherPhone]) {
    await expect(device.call('me', {})).rejects.toMatchObject(refusal('unauthenticated'));
    await expect(refresh(device)).rejects.toMatchObject(refusal('refresh_refused'));
  }
  await expect(account.signIn()).rejects.toMatchObject(refusal('invalid_credentials'));
  expect((await account.signIn('something better')).user.id).toBe(account.id);
});

test('the sweep removes what has expired and keeps the rest', async () => {
  const { id } = await newAccount(server).then(async (account) => (await account.signIn()).user);
  await newAccount(server, { password: undefined });
  server.setClock(inDays(8));
  await sweep(server);
  const { token, link } = await storedRows(server.db);
  expect(token.filter(({ userId }) => userId === id).map(({ kind }) => kind)).toEqual(['refresh']);
  expect(link).toEqual([]);
});
