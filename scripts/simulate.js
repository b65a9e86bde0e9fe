// Usage: node scripts/simulate.js [count] [firstSeed]. It runs from a bundle, so a long run is safe from edits.
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './workspace.js';

const outfile = join(ROOT, 'apps/mobile/.cache/simulation.mjs');
const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
await build({
  absWorkingDir: ROOT,
  entryPoints: ['apps/mobile/test/simulation/command.ts'],
  tsconfig: 'apps/mobile/tsconfig.json',
  outfile,
  bundle: true,
  format: 'esm',
  platform: 'node',
  external: Object.keys(dependencies),
  // Bundled CommonJS libraries require Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  logLevel: 'warning',
});
await import(pathToFileURL(outfile).href);
