import type { Services } from '../services';
import { writeAccounts } from './accountsLock';
import { issueLink } from './links';
import { hashPassword } from './passwords';
import { hasUsers, insertUser } from './users';

/** Makes the first admin of an empty database, and leaves any other database as it is. */
export async function createFirstAdmin(
  { db, now }: Services,
  { email, password, displayName = 'Admin' }: { email: string; password: string; displayName?: string },
): Promise<void> {
  await writeAccounts(db, async (trx) => {
    if (await hasUsers(trx)) return;
    const passwordHash = await hashPassword(password);
    await insertUser(trx, { email, displayName, passwordHash, isAdmin: 1, createdAt: now() });
  });
}

/** The link that makes the first admin, while there is no account. */
export async function setUpLink({ db, now }: Services, origin: string): Promise<string | undefined> {
  return (await hasUsers(db)) ? undefined : (await issueLink(db, null, origin, now())).link;
}
