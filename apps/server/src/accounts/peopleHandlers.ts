import { ApiError } from '@progress/api';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/tables';
import type { Handlers } from '../http/handler';
import { byDisplayName } from '../projects/ordering';
import type { Services } from '../services';
import { writeAccounts } from './accountsLock';
import { issueLink } from './links';
import { hashPassword } from './passwords';
import { revokeAccess } from './tokens';
import { insertUser, toAccount, userById } from './users';

const originOf = (request: FastifyRequest, { publicUrl }: Services) =>
  publicUrl ?? `${request.protocol}://${request.host}`;

/** An admin who was invited and has no password yet cannot sign in, so does not count. */
async function hasOtherAdmin(db: Database, userId: string): Promise<boolean> {
  const other = await db
    .selectFrom('user')
    .select('id')
    .where((eb) => eb.and({ isAdmin: 1, active: 1 }))
    .where('passwordHash', 'is not', null)
    .where('id', '!=', userId)
    .executeTakeFirst();
  return Boolean(other);
}

export const peopleHandlers = {
  listAccounts: async (_call, { db }) => {
    const users = await db.selectFrom('user').selectAll().orderBy('email').execute();
    return byDisplayName(users).map(toAccount);
  },

  createAccount: async ({ body: { password, isAdmin, ...names }, request }, services) => {
    const passwordHash = password ? await hashPassword(password) : null;
    const createdAt = services.now();
    return writeAccounts(services.db, async (trx) => {
      const user = await insertUser(trx, { ...names, passwordHash, isAdmin: Number(isAdmin), createdAt });
      const invitation = !password && (await issueLink(trx, user, originOf(request, services), createdAt));
      return { ...toAccount(user), ...invitation };
    });
  },

  changeAccount: ({ params: { userId }, body }, { db }) =>
    writeAccounts(db, async (trx) => {
      const before = await userById(trx, userId);
      const change = {
        displayName: body.displayName ?? before.displayName,
        isAdmin: Number(body.isAdmin ?? before.isAdmin),
        active: Number(body.active ?? before.active),
      };
      const endsAnAdmin = before.isAdmin && before.active && !(change.isAdmin && change.active);
      if (endsAnAdmin && !(await hasOtherAdmin(trx, userId))) throw new ApiError('last_admin');
      await trx.updateTable('user').set(change).where('id', '=', userId).execute();
      if (!change.active) await revokeAccess(trx, userId);
      return toAccount({ ...before, ...change });
    }),

  createLink: ({ params, request }, services) =>
    writeAccounts(services.db, async (trx) =>
      issueLink(trx, await userById(trx, params.userId), originOf(request, services), services.now()),
    ),
} satisfies Partial<Handlers>;
