// Installs the libraries on a fresh clone, and again whenever the lockfile changes.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT, unlessFresh } from './workspace.js';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This needs Node 20.19 or later, and found ${process.versions.node}.`);
  process.exit(1);
}

const libraries = join(ROOT, 'node_modules');
await unlessFresh({ stamp: join(libraries, '.install-stamp'), inputs: ['package-lock.json'] }, () => {
  console.log('Installing libraries. The first time takes a few minutes…');
  const command = existsSync(libraries) ? ['install', '--no-save'] : ['ci'];
  npm([...command, '--include=dev', '--no-audit', '--no-fund'], {
    env: { ...process.env, INSTALL_ONLY: '1' },
  });
});
