import { createHttpClient, type User } from '@progress/api';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openDatabase } from '@/db/database';
import { connectToSqlite } from '@/db/expoConnection';
import { isOffline } from '@/services/network';
import { openPhotoFiles } from '@/services/photoFiles';
import { tokenKeeperFor } from '@/services/tokenKeeper';
import { recoverOnLaunch } from '@/sync/recoverOnLaunch';
import type { SyncTools } from '@/sync/syncTools';

/** One user on one server, with a database and a photo folder of their own. */
export interface Account extends SyncTools {
  key: string;
  server: string;
  user: User;
}

export const apiAddress = (server: string): string => `${server}/api`;

export async function accountKeyOf(server: string, user: User): Promise<string> {
  return (await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${server} ${user.id}`)).slice(0, 32);
}

export async function openAccount(server: string, user: User, onSignInNeeded: () => void): Promise<Account> {
  const key = await accountKeyOf(server, user);
  const db = await openDatabase(await connectToSqlite(key));
  const files = openPhotoFiles(key);
  const client = createHttpClient({
    baseUrl: apiAddress(server),
    tokens: tokenKeeperFor(key),
    uploadFile: files.upload,
    onSignInNeeded,
  });
  // A full disk must not keep the user from the screens where they can free it.
  await recoverOnLaunch({ db, files }).catch(() => undefined);
  return { key, server, user, db, files, client, isOffline, now: () => new Date(), newId: randomUUID };
}
