import { ApiError } from '../errors';
import type { TokenKeeper, TokenPair } from './progressClient';

type AuthHeaders = Record<string, string>;

export function keepTokensInMemory(): TokenKeeper {
  let kept: TokenPair | null = null;
  return {
    read: () => Promise.resolve(kept),
    write: (tokens) => Promise.resolve(void (kept = tokens)),
  };
}

/** Makes a request with the current token, and once more with a new one if that has expired. */
export function createAuthorizer(
  keeper: TokenKeeper,
  trade: (refreshToken: string) => Promise<TokenPair>,
  onRefused: () => void = () => {},
) {
  let renewal: Promise<TokenPair> | null = null;

  async function renew(expired: TokenPair | null): Promise<TokenPair> {
    const kept = await keeper.read();
    if (!kept) throw new ApiError('refresh_refused');
    if (kept.token !== expired?.token) return kept;
    const { token, refreshToken } = await trade(kept.refreshToken);
    // Using the new pair retires the old one, so it must be stored first.
    await keeper.write({ token, refreshToken });
    return { token, refreshToken };
  }

  const bearer = ({ token }: TokenPair): AuthHeaders => ({ Authorization: `Bearer ${token}` });

  async function attempt<Result>(request: (headers: AuthHeaders) => Promise<Result>): Promise<Result> {
    const tokens = await keeper.read();
    try {
      // With no tokens it is still the server that refuses, so no one is sent to sign in while offline.
      return await request(tokens ? bearer(tokens) : {});
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unauthenticated')) throw error;
      renewal ??= renew(tokens).finally(() => (renewal = null));
      return request(bearer(await renewal));
    }
  }

  return <Result>(request: (headers: AuthHeaders) => Promise<Result>): Promise<Result> =>
    attempt(request).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === 'refresh_refused') onRefused();
      throw error;
    });
}
