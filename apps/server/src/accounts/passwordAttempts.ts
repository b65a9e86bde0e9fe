import { ApiError } from '@progress/api';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import pLimit from 'p-limit';
import type { Database, UserRow } from '../database/tables';
import type { Services } from '../services';
import { passwordMatches } from './passwords';
import { hashSecret } from './secrets';

/** Wrong passwords allowed in the window. One person's mistakes stop that person, not their office. */
const FAILURE_LIMITS = { emailAtAddress: 10, email: 100, address: 1_000, windowMinutes: 15 };

// Each guess is counted before the next is tried, and a hash's 19 MiB are held only once.
const oneAtATime = pLimit(1);

interface Attempt {
  email: string;
  password: string;
  address: string;
}

async function refuseAfterTooMany({ db, now }: Services, emailHash: string, address: string): Promise<void> {
  const failures = await db
    .selectFrom('signInFailure')
    .select(['emailHash', 'address'])
    .where((eb) => eb.or({ emailHash, address }))
    .where('expiresAt', '>', now())
    .execute();
  const ofEmail = failures.filter((failure) => failure.emailHash === emailHash);
  const fromHere = (list: typeof failures) => list.filter((failure) => failure.address === address).length;
  if (
    fromHere(ofEmail) >= FAILURE_LIMITS.emailAtAddress ||
    ofEmail.length >= FAILURE_LIMITS.email ||
    fromHere(failures) >= FAILURE_LIMITS.address
  ) {
    throw new ApiError('too_many_requests');
  }
}

/** The active user with this e-mail and password, if there is one. */
export function tryPassword(services: Services, attempt: Attempt): Promise<UserRow | undefined> {
  const { db, now } = services;
  const { email, password, address } = attempt;
  const emailHash = hashSecret(email);
  return oneAtATime(async () => {
    await refuseAfterTooMany(services, emailHash, address);
    const user = await db
      .selectFrom('user')
      .selectAll()
      .where((eb) => eb.and({ email, active: 1 }))
      .executeTakeFirst();
    if (await passwordMatches(user?.passwordHash, password)) return user;
    const expiresAt = now() + minutesToMilliseconds(FAILURE_LIMITS.windowMinutes);
    await db.insertInto('signInFailure').values({ emailHash, address, expiresAt }).execute();
    return undefined;
  });
}

export async function forgetFailures(db: Database, email: string): Promise<void> {
  await db.deleteFrom('signInFailure').where('emailHash', '=', hashSecret(email)).execute();
}
