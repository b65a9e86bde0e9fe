import { ApiError, type Tokens } from '@progress/api';
import { milliseconds } from 'date-fns/milliseconds';
import type { Database, TokenRow, UserRow } from '../database/tables';
import type { Services } from '../services';
import { writeAccounts } from './accountsLock';
import { hashSecret, newSecret } from './secrets';
import { toUser } from './users';

export const TOKEN_LIFETIME_MS: Record<TokenRow['kind'], number> = {
  access: milliseconds({ hours: 12 }),
  refresh: milliseconds({ days: 90 }),
  cookie: milliseconds({ days: 14 }),
};

export interface SignIn {
  user: UserRow;
  signInId: string;
  at: number;
  parentHash?: string;
}

export async function issueToken(trx: Database, kind: TokenRow['kind'], signIn: SignIn): Promise<string> {
  const { user, signInId, at, parentHash = null } = signIn;
  const secret = newSecret();
  const expiresAt = at + TOKEN_LIFETIME_MS[kind];
  await trx
    .insertInto('token')
    .values({ hash: hashSecret(secret), kind, userId: user.id, signInId, parentHash, expiresAt })
    .execute();
  return secret;
}

export async function issueTokenPair(trx: Database, signIn: SignIn): Promise<Tokens> {
  return {
    token: await issueToken(trx, 'access', signIn),
    refreshToken: await issueToken(trx, 'refresh', signIn),
    user: toUser(signIn.user),
  };
}

/** A refresh token works until one of its successors is used, so a lost reply signs no one out. */
export function tradeRefreshToken({ db, now }: Services, refreshToken: string): Promise<Tokens> {
  const hash = hashSecret(refreshToken);
  return writeAccounts(db, async (trx) => {
    const found = await trx
      .selectFrom('token')
      .innerJoin('user', 'user.id', 'token.userId')
      .selectAll('user')
      .select('token.signInId')
      .where((eb) => eb.and({ 'token.hash': hash, 'token.kind': 'refresh', 'user.active': 1 }))
      .where('token.expiresAt', '>', now())
      .executeTakeFirst();
    if (!found) throw new ApiError('refresh_refused');
    const { signInId, ...user } = found;
    await trx
      .deleteFrom('token')
      .where((eb) => eb.and({ userId: user.id, signInId, kind: 'refresh' }))
      .where('hash', '!=', hash)
      .where((eb) => eb.or([eb('parentHash', 'is', null), eb('parentHash', '!=', hash)]))
      .execute();
    return issueTokenPair(trx, { user, signInId, at: now(), parentHash: hash });
  });
}

/** Ends every way into an account but its password: tokens, cookies and one-time links. */
export async function revokeAccess(trx: Database, userId: string): Promise<void> {
  await trx.deleteFrom('token').where('userId', '=', userId).execute();
  await trx.deleteFrom('link').where('userId', '=', userId).execute();
}
