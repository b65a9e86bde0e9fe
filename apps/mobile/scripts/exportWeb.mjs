// Exports the browser build, to be served under /phone/, with a service worker that lets it reopen offline.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';

const appDir = fileURLToPath(new URL('..', import.meta.url));
const outDir = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? path.join(appDir, 'dist'));
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web', '--output-dir', outDir], {
  cwd: appDir,
  stdio: 'inherit',
  env: { ...process.env, WEB_BASE_PATH: '/phone', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const { count, warnings } = await generateSW({
  swDest: path.join(outDir, 'service-worker.js'),
  globDirectory: outDir,
  globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}'],
  // The default skips node_modules, which is where the icon font and SQLite are filed.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  navigateFallback: 'index.html',
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files for offline use.`);
