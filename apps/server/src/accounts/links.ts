import { ApiError, type linkRedemption } from '@progress/api';
import { milliseconds } from 'date-fns/milliseconds';
import type { z } from 'zod';
import type { Database, LinkRow, UserRow } from '../database/tables';
import { toIso } from '../database/values';
import type { Services } from '../services';
import { writeAccounts } from './accountsLock';
import { forgetFailures } from './passwordAttempts';
import { hashPassword } from './passwords';
import { hashSecret, newSecret } from './secrets';
import { revokeAccess } from './tokens';
import { hasUsers, insertUser, userById } from './users';

const LINK_LIFETIME_MS: Record<LinkRow['purpose'], number> = {
  setup: milliseconds({ days: 1 }),
  invite: milliseconds({ days: 7 }),
  reset: milliseconds({ days: 1 }),
};

/** A link for a user, which replaces their earlier one; with no user, the link that makes the first admin. */
export async function issueLink(trx: Database, user: UserRow | null, origin: string, at: number) {
  const purpose = user ? (user.passwordHash ? 'reset' : 'invite') : 'setup';
  const secret = newSecret();
  const expiresAt = at + LINK_LIFETIME_MS[purpose];
  if (user) await trx.deleteFrom('link').where('userId', '=', user.id).execute();
  await trx
    .insertInto('link')
    .values({ hash: hashSecret(secret), purpose, userId: user?.id ?? null, expiresAt })
    .execute();
  return { link: `${origin}/welcome#${secret}`, linkExpiresAt: toIso(expiresAt) };
}

export async function findLink(db: Database, secret: string, at: number) {
  const link = await db
    .selectFrom('link')
    .selectAll()
    .where('hash', '=', hashSecret(secret))
    .where('expiresAt', '>', at)
    .executeTakeFirst();
  const user = link?.userId ? await userById(db, link.userId) : null;
  if (!link || (user ? !user.active : await hasUsers(db))) throw new ApiError('link_invalid');
  return { purpose: link.purpose, user };
}

export async function redeemLink(
  { db, now }: Services,
  { token, password, email, displayName }: z.output<typeof linkRedemption>,
): Promise<UserRow> {
  // Checked first so that only the holder of a link can make the server hash.
  await findLink(db, token, now());
  const passwordHash = await hashPassword(password);
  return writeAccounts(db, async (trx) => {
    const { user } = await findLink(trx, token, now());
    if (user) {
      await trx.updateTable('user').set({ passwordHash }).where('id', '=', user.id).execute();
      await revokeAccess(trx, user.id);
      await forgetFailures(trx, user.email);
      return user;
    }
    if (!email) throw new ApiError('invalid_request', { fields: [{ path: 'email', message: 'Required' }] });
    const admin = { email, displayName: displayName ?? email, passwordHash, isAdmin: 1, createdAt: now() };
    return insertUser(trx, admin);
  });
}
