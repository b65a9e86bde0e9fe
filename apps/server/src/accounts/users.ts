import { ApiError, type Account, type User } from '@progress/api';
import { randomUUID } from 'node:crypto';
import type { Database, UserRow } from '../database/tables';

export const toUser = ({ id, email, displayName, isAdmin }: UserRow): User => ({
  id,
  email,
  displayName,
  isAdmin: isAdmin === 1,
});

export const toAccount = (row: UserRow): Account => ({
  ...toUser(row),
  active: row.active === 1,
  hasPassword: row.passwordHash !== null,
});

export async function userById(db: Database, userId: string): Promise<UserRow> {
  const user = await db.selectFrom('user').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) throw new ApiError('not_found');
  return user;
}

export async function hasUsers(db: Database): Promise<boolean> {
  return Boolean(await db.selectFrom('user').select('id').limit(1).executeTakeFirst());
}

export async function insertUser(db: Database, fields: Omit<UserRow, 'id' | 'active'>): Promise<UserRow> {
  const user = await db
    .insertInto('user')
    .values({ ...fields, id: randomUUID(), active: 1 })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new ApiError('email_taken');
  return user;
}
