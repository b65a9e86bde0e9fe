import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const NOT_AN_INPUT = /^(node_modules|dist|test|android|ios|\..*|.*\.tsbuildinfo)$/;

/** Runs a command in the project's root, and ends this script if it fails. */
export function run(command, args, options = {}) {
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Under `npm run` it uses npm's own script, which on Windows spares a shell. */
export function npm(args, options) {
  const script = process.env.npm_execpath;
  // An install from git hands down the settings of the npm that started it.
  const here = ['--prefix', ROOT, '--global=false', ...args];
  if (script?.endsWith('npm-cli.js')) run(process.execPath, [script, ...here], options);
  else run('npm', here, options);
}

function addTo(hash, path) {
  const location = join(ROOT, path);
  if (!path.endsWith('/')) return void hash.update(path).update(readFileSync(location));
  for (const entry of readdirSync(location, { withFileTypes: true })) {
    if (!NOT_AN_INPUT.test(entry.name)) addTo(hash, `${path}${entry.name}${entry.isDirectory() ? '/' : ''}`);
  }
}

/** Does the work unless `stamp` shows that it was done on the same inputs. A folder's name ends in a slash. */
export async function unlessFresh({ stamp, inputs }, work) {
  const hash = createHash('sha256');
  for (const path of inputs) addTo(hash, path);
  const fingerprint = hash.digest('hex');
  if (existsSync(stamp)) {
    if (readFileSync(stamp, 'utf8') === fingerprint) return;
    writeFileSync(stamp, '');
  }
  await work();
  writeFileSync(stamp, fingerprint);
}
