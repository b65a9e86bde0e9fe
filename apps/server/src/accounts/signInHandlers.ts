import { ApiError } from '@progress/api';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/tables';
import type { Call, Handlers } from '../http/handler';
import type { Services } from '../services';
import { writeAccounts } from './accountsLock';
import { findLink, redeemLink } from './links';
import { tryPassword } from './passwordAttempts';
import { hashPassword } from './passwords';
import { clearSignInCookie, presentedToken, setSignInCookie } from './presentedToken';
import { issueToken, issueTokenPair, revokeAccess, tradeRefreshToken, type SignIn } from './tokens';
import { toUser, userById } from './users';

async function signInWith<Result>(
  { body, request }: Call<'signIn'>,
  services: Services,
  issue: (trx: Database, signIn: SignIn) => Promise<Result>,
): Promise<Result> {
  const checked = await tryPassword(services, { ...body, address: request.ip });
  if (!checked) throw new ApiError('invalid_credentials');
  return writeAccounts(services.db, async (trx) => {
    // The account may have changed while its password was being checked.
    const user = await userById(trx, checked.id);
    if (!user.active || user.passwordHash !== checked.passwordHash) throw new ApiError('invalid_credentials');
    return issue(trx, { user, signInId: randomUUID(), at: services.now() });
  });
}

export const signInHandlers = {
  signIn: (call, services) => signInWith(call, services, issueTokenPair),

  browserSignIn: (call, services) =>
    signInWith(call, services, async (trx, signIn) => {
      setSignInCookie(call.reply, services, await issueToken(trx, 'cookie', signIn));
      return toUser(signIn.user);
    }),

  refresh: ({ body }, services) => tradeRefreshToken(services, body.refreshToken),

  signOut: async ({ user, signInId, request, reply }, { db }) => {
    await writeAccounts(db, (trx) =>
      trx
        .deleteFrom('token')
        .where((eb) => eb.and({ userId: user.id, signInId }))
        .execute(),
    );
    if (presentedToken(request).kind === 'cookie') clearSignInCookie(reply);
  },

  me: ({ user }) => Promise.resolve(user),

  changePassword: async ({ user: { email }, body, request, reply }, services) => {
    const user = await tryPassword(services, { email, password: body.currentPassword, address: request.ip });
    if (!user) throw new ApiError('wrong_password');
    const passwordHash = await hashPassword(body.newPassword);
    await writeAccounts(services.db, async (trx) => {
      await trx.updateTable('user').set({ passwordHash }).where('id', '=', user.id).execute();
      await revokeAccess(trx, user.id);
      // The browser that made the change stays signed in, on a new cookie.
      if (presentedToken(request).kind !== 'cookie') return;
      const signIn = { user, signInId: randomUUID(), at: services.now() };
      setSignInCookie(reply, services, await issueToken(trx, 'cookie', signIn));
    });
  },

  inspectLink: async ({ body }, { db, now }) => {
    const { purpose, user } = await findLink(db, body.token, now());
    return { purpose, email: user?.email ?? null, displayName: user?.displayName ?? null };
  },

  redeemLink: async ({ body }, services) => toUser(await redeemLink(services, body)),
} satisfies Partial<Handlers>;
