import { randomUUID } from 'node:crypto';
import { clientFor } from '../support/testServer';

export const PASSWORD = 'contraseña de obra';

/** An account made through the API, with its credentials and ways to sign in. */
export async function newAccount(server, fields = {}) {
  const body = { email: `${randomUUID()}@example.test`, displayName: 'Ana', password: PASSWORD, ...fields };
  const account = await server.admin.call('createAccount', { body });
  const credentials = { email: account.email, password: body.password };
  const stranger = clientFor(server.baseUrl);
  return {
    ...account,
    credentials,
    async signIn(password = body.password) {
      const tokens = await stranger.call('signIn', { body: { ...credentials, password } });
      return { ...tokens, ...clientFor(server.baseUrl, tokens.token) };
    },
  };
}

export const secretOf = ({ link }) => new URL(link).hash.slice(1);
export const refusal = (code) => ({ code });
export const inDays = (days) => Date.now() + days * 86_400_000;
