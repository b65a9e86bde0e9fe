import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from './site';

export const demoAccount = (role) => ({ email: `${role}@demo.test`, password: 'demo1234' });

/** The built `demo`, on a folder of its own. */
export async function startDemo() {
  const dataDir = await mkdtemp(join(tmpdir(), 'progress-demo-'));
  const { url, output, stop } = await runCommand(['demo'], { DATA_DIR: dataDir }, /start afresh/);
  return { url, output, close: () => stop().then(() => rm(dataDir, { recursive: true, force: true })) };
}
