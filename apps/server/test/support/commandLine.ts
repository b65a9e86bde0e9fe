import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { clientFor } from './testServer';

const CLI = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

export const FIRST_ADMIN = { email: 'owner@example.test', password: 'a long first password' };
export const WITH_FIRST_ADMIN = { ADMIN_EMAIL: FIRST_ADMIN.email, ADMIN_PASSWORD: FIRST_ADMIN.password };

function launch(args, storage, env, endWith = onTestFinished) {
  const settings = { PORT: '0', DATA_DIR: storage.dataDir, DATABASE_URL: storage.databaseUrl, ...env };
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, ...args], {
    env: { PATH: process.env.PATH, ...settings },
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (printed += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output: printed }));
  const stop = (signal) => (child.kill(signal), ended);
  endWith(async () => void (await stop('SIGKILL')));
  return { child, ended, stop, output: () => printed };
}

/** Runs a command to its end, in a process of its own. */
export const runCommand = (args, storage, env = {}) => launch(args, storage, env).ended;

/** `serve` in a process of its own, which ends with the test, or with the hook that `endWith` names. */
export async function serveCommand(storage, env = {}, { endWith }: any = {}) {
  const { child, ended, stop, output } = launch(['serve'], storage, env, endWith);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const announced = /listening on (\S+)\n/.exec(output());
      if (announced) resolve(announced[1]);
    });
    ended.then(() => reject(new Error(output())));
  });
  const baseUrl = `${url}/api`;
  async function signIn(credentials = FIRST_ADMIN) {
    const { token, user } = await clientFor(baseUrl).call('signIn', { body: credentials });
    return { ...user, ...clientFor(baseUrl, token) };
  }
  return { url, baseUrl, stop, output, signIn };
}
