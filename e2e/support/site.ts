import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { seedProject } from '../../apps/server/test/support/scenario';
import { clientFor } from '../../apps/server/test/support/testServer';

export const DIST_DIR = resolve(process.env.DIST_DIR ?? join(import.meta.dirname, '../../dist'));
export const PASSWORD = 'a long test password';
const ADMIN_EMAIL = 'admin@example.test';

/** Runs the built command until it prints a line that matches. */
export async function runCommand(args, env, readyWhen) {
  const child = spawn(process.execPath, [join(DIST_DIR, 'cli.js'), ...args], {
    env: { ...process.env, DATABASE_URL: undefined, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  let output = '';
  await new Promise((ready, fail) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on(
        'data',
        (chunk) => readyWhen.test((output = (output + chunk).slice(-20_000))) && ready(undefined),
      );
    }
    child.once('exit', () => fail(new Error(`The command stopped:\n${output}`)));
  });
  return {
    output,
    url: /http:\/\/127\.0\.0\.1:\d+/.exec(output)[0],
    async stop() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
  };
}

/** The built `serve` on an empty folder. With `firstRun` it has no admin, and `setupLink` is what it printed. */
export async function startSite({ firstRun = false } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'progress-e2e-'));
  const env = { DATA_DIR: dataDir, ...(!firstRun && { ADMIN_EMAIL, ADMIN_PASSWORD: PASSWORD }) };
  const server = await runCommand(
    ['serve'],
    env,
    firstRun ? /\/welcome#\S+\s/ : /http:\/\/127\.0\.0\.1:\d+\D/,
  );
  const apiUrl = `${server.url}/api`;

  /** An API client for someone, with what they type to sign in. */
  async function signIn(email, password = PASSWORD) {
    const { token, user } = await clientFor(apiUrl).call('signIn', { body: { email, password } });
    return { ...user, password, ...clientFor(apiUrl, token) };
  }
  const admin = firstRun ? undefined : await signIn(ADMIN_EMAIL);

  return {
    url: server.url,
    dataDir,
    setupLink: /http\S+\/welcome#[\w-]+/.exec(server.output)?.[0],
    admin,
    signIn,
    seedProject: (options?) => seedProject(admin, options),
    async newUser(displayName) {
      const email = `${displayName.toLowerCase().replace(/[^a-z0-9]+/g, '.')}@example.test`;
      await admin.call('createAccount', { body: { email, displayName, password: PASSWORD } });
      return signIn(email);
    },
    async close() {
      await server.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
