import { afterEach, beforeEach, expect, test } from 'vitest';
import { clientFor, startServer } from '../support/testServer';
import { inDays, newAccount, PASSWORD, refusal, secretOf } from './people';

let server, stranger;
beforeEach(async () => {
  server = await startServer();
  stranger = clientFor(server.baseUrl);
  await redeem(await newLink(server.admin));
  const { token } = await stranger.call('signIn', {
    body: { email: server.admin.email, password: PASSWORD },
  });
  Object.assign(server.admin, clientFor(server.baseUrl, token));
});
afterEach(() => server.close());

const redeem = (link, password = PASSWORD) =>
  stranger.call('redeemLink', { body: { token: secretOf(link), password } });
const change = (user, body, admin = server.admin) =>
  admin.call('changeAccount', { params: { userId: user.id }, body });
const newLink = (user) => server.admin.call('createLink', { params: { userId: user.id } });

test('an invitation sets the password once, even when it is opened twice at the same moment', async () => {
  const invited = await newAccount(server, { password: undefined });
  expect(invited.link).toMatch(new RegExp(`^${new URL(server.baseUrl).origin}/welcome#[\\w-]{43}$`));
  expect(await stranger.call('inspectLink', { body: { token: secretOf(invited) } })).toEqual({
    purpose: 'invite',
    email: invited.email,
    displayName: 'Ana',
  });
  const outcomes = await Promise.allSettled([redeem(invited), redeem(invited)]);
  expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual(['link_invalid', undefined]);
  expect((await invited.signIn(PASSWORD)).user.id).toBe(invited.id);
});

test('an invitation expires after a week', async () => {
  const invited = await newAccount(server, { password: undefined });
  server.setClock(inDays(7.1));
  await expect(redeem(invited)).rejects.toMatchObject(refusal('link_invalid'));
});

test('a reset link replaces the one before it, and signs the person out everywhere once used', async () => {
  const account = await newAccount(server);
  const phone = await account.signIn();
  const [earlier, latest] = [await newLink(account), await newLink(account)];
  await expect(redeem(earlier)).rejects.toMatchObject(refusal('link_invalid'));
  expect((await phone.call('me', {})).id).toBe(account.id);
  await redeem(latest, 'something better');
  await expect(phone.call('me', {})).rejects.toMatchObject(refusal('unauthenticated'));
  await expect(account.signIn()).rejects.toMatchObject(refusal('invalid_credentials'));
});

test('two accounts cannot share an e-mail, in any case', async () => {
  await newAccount(server, { email: 'ana@example.test' });
  await expect(newAccount(server, { email: 'ANA@example.test ' })).rejects.toMatchObject(
    refusal('email_taken'),
  );
});

test('a change of role takes effect on the next request', async () => {
  const account = await newAccount(server);
  const { http } = await account.signIn();
  await change(account, { isAdmin: true });
  expect((await http.get('/users')).data.map(({ displayName }) => displayName)).toEqual(['Admin', 'Ana']);
  await change(account, { isAdmin: false });
  expect((await http.get('/users')).status).toBe(403);
});

test('a deactivated account has no way in, and its old tokens stay dead when it comes back', async () => {
  const account = await newAccount(server);
  const phone = await account.signIn();
  await change(account, { active: false });
  await expect(account.signIn()).rejects.toMatchObject(refusal('invalid_credentials'));
  await expect(redeem(await newLink(account))).rejects.toMatchObject(refusal('link_invalid'));
  await change(account, { active: true });
  await expect(phone.call('me', {})).rejects.toMatchObject(refusal('unauthenticated'));
  expect((await account.signIn()).user.id).toBe(account.id);
});

test('the last admin who can sign in cannot be demoted or deactivated', async () => {
  await newAccount(server, { isAdmin: true, password: undefined });
  for (const body of [{ isAdmin: false }, { active: false }]) {
    await expect(change(server.admin, body)).rejects.toMatchObject(refusal('last_admin'));
  }
  await newAccount(server, { isAdmin: true });
  expect((await change(server.admin, { isAdmin: false })).isAdmin).toBe(false);
});

test('two admins who remove each other at the same moment leave one', async () => {
  const [one, other] = [
    await newAccount(server, { isAdmin: true }),
    await newAccount(server, { isAdmin: true }),
  ];
  const [asOne, asOther] = [await one.signIn(), await other.signIn()];
  await change(server.admin, { active: false });
  await Promise.allSettled([
    change(other, { active: false }, asOne),
    change(one, { active: false }, asOther),
  ]);
  expect(await server.db.selectFrom('user').select('id').where('active', '=', 1).execute()).toHaveLength(1);
});
