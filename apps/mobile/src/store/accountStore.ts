import { createHttpClient, keepTokensInMemory, type ProgressClient, type User } from '@progress/api';
import { create } from 'zustand';
import { defaultServerAddress } from '@/config/serverAddress';
import { deleteSqlite } from '@/db/expoConnection';
import { NewerDatabaseError } from '@/db/migrate';
import { readLastUser, writeLastUser } from '@/services/lastUser';
import { clearSecret } from '@/services/secrets';
import { saveTokens } from '@/services/tokenKeeper';
import { accountKeyOf, apiAddress, openAccount, type Account } from './openAccount';

/** Why the sign-in screen is showing to someone who had signed in. */
type SignInReason = 'passwordNeeded' | 'newerDatabase' | 'storageUnavailable';

interface AccountState {
  status: 'starting' | 'signedOut' | 'signedIn';
  account: Account | null;
  server: string;
  lastEmail: string;
  reason: SignInReason | null;
  restore: () => Promise<void>;
  /** Throws the client's errors. */
  signIn: (server: string, email: string, password: string) => Promise<void>;
  changePassword: (currentPassword: string, newPassword: string) => Promise<void>;
  /** Deletes this user's data from the phone, unsent work included, so ask first. */
  signOut: () => Promise<void>;
}

const SIGN_OUT_WAIT_MS = 3_000;

async function fetchAndSaveTokens(server: string, email: string, password: string): Promise<User> {
  const client = createHttpClient({
    baseUrl: apiAddress(server),
    tokens: keepTokensInMemory(),
    uploadFile: () => Promise.reject(new Error('Signing in uploads nothing')),
  });
  const tokens = await client.signIn(email, password);
  await saveTokens(await accountKeyOf(server, tokens.user), tokens);
  return tokens.user;
}

/** A poor signal must not hold up signing out. The tokens leave the phone either way. */
async function revokeTokens(client: ProgressClient): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SIGN_OUT_WAIT_MS);
  await client.signOut({ signal: controller.signal }).catch(() => undefined);
  clearTimeout(timer);
}

export const useAccountStore = create<AccountState>((set, get) => {
  /** Stays open behind the sign-in screen, so that a save or a send under way can still record its end. */
  let opened: Account | null = null;

  function askForPassword(server: string, user: User) {
    if (get().account?.user.id !== user.id) return;
    set({ status: 'signedOut', account: null, reason: 'passwordNeeded' });
    void writeLastUser({ server, user, signedIn: false });
  }

  async function enter(server: string, user: User) {
    set({ server, lastEmail: user.email });
    try {
      const previous = opened;
      opened = null;
      await previous?.db.close();
      opened = await openAccount(server, user, () => askForPassword(server, user));
      set({ status: 'signedIn', account: opened, reason: null });
    } catch (error) {
      const reason = error instanceof NewerDatabaseError ? 'newerDatabase' : 'storageUnavailable';
      set({ status: 'signedOut', reason });
    }
  }

  return {
    status: 'starting',
    account: null,
    server: '',
    lastEmail: '',
    reason: null,

    async restore() {
      const last = await readLastUser().catch(() => null);
      if (last?.user && last.signedIn) return enter(last.server, last.user);
      // The keychain outlives an uninstall on iOS.
      await clearSecret().catch(() => undefined);
      set({
        status: 'signedOut',
        server: last?.server ?? defaultServerAddress(),
        lastEmail: last?.user?.email ?? '',
        reason: last?.user ? 'passwordNeeded' : null,
      });
    },

    async signIn(server, email, password) {
      const user = await fetchAndSaveTokens(server, email, password);
      await writeLastUser({ server, user, signedIn: true });
      await enter(server, user);
    },

    async changePassword(currentPassword, newPassword) {
      const { client, server, user } = activeAccount();
      await client.changePassword(currentPassword, newPassword);
      // The password has changed either way. Without new tokens, the next request asks for it.
      await fetchAndSaveTokens(server, user.email, newPassword).catch(() => undefined);
    },

    async signOut() {
      const { key, server, client, db, files } = activeAccount();
      opened = null;
      set({ status: 'starting', account: null });
      try {
        await writeLastUser({ server, user: null, signedIn: false });
        await db.close();
        await deleteSqlite(key);
        await files.removeAll();
        await revokeTokens(client);
        await clearSecret();
      } finally {
        set({ status: 'signedOut', lastEmail: '', reason: null });
      }
    },
  };
});

function required(account: Account | null): Account {
  if (!account) throw new Error('No one is signed in');
  return account;
}

/** For stores and handlers. */
export const activeAccount = (): Account => required(useAccountStore.getState().account);

/** For the signed-in screens. */
export const useAccount = (): Account => required(useAccountStore((state) => state.account));
