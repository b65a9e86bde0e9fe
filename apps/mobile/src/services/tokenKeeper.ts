import type { TokenKeeper, TokenPair } from '@progress/api';
import { readSecret, writeSecret } from './secrets';

export const saveTokens = (accountKey: string, { token, refreshToken }: TokenPair): Promise<void> =>
  writeSecret(JSON.stringify({ accountKey, token, refreshToken }));

/** A request still in flight when the user changes must neither use nor replace the next user's tokens. */
export function tokenKeeperFor(accountKey: string): TokenKeeper {
  async function read() {
    // Android's key store can fail for good. Asking for the password mends that and keeps the work.
    const secret = await readSecret().catch(() => null);
    const kept = JSON.parse(secret ?? 'null') as (TokenPair & { accountKey: string }) | null;
    return kept?.accountKey === accountKey ? kept : null;
  }
  return {
    read,
    async write(tokens) {
      if (await read()) await saveTokens(accountKey, tokens);
    },
  };
}
