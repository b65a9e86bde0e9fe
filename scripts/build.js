// Usage: node scripts/build.js [server] [web] [phone]. With no part named it builds all, into DIST_DIR.
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { npm, ROOT, unlessFresh } from './workspace.js';

const DIST = resolve(ROOT, process.env.DIST_DIR ?? 'dist');
const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/build.js', 'packages/'];
// Loading their hundreds of files one by one would delay every job's start.
const BUNDLED = ['hucre', 'kysely', 'zod'];

async function buildServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  for (const file of readdirSync(DIST)) if (file.endsWith('.js')) rmSync(join(DIST, file));
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'apps/server/src/cli.ts', jobProcess: 'apps/server/src/jobs/jobProcess.ts' },
    outdir: DIST,
    bundle: true,
    // Keeps what is imported on demand out of the server's memory until then.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
    // Bundled CommonJS libraries require Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
    logLevel: 'warning',
  });
  // A build outside the checkout still needs the installed libraries.
  const libraries = join(DIST, 'node_modules');
  if (!DIST.startsWith(ROOT) && !existsSync(libraries))
    symlinkSync(join(ROOT, 'node_modules'), libraries, 'junction');
}

async function buildWeb() {
  const { build } = await import('vite');
  await build({
    root: join(ROOT, 'apps/web'),
    logLevel: 'warn',
    build: { outDir: join(DIST, 'web'), emptyOutDir: true },
  });
  // The server sends these copies as they are, and so compresses nothing for each visitor.
  const assets = join(DIST, 'web/assets');
  for (const file of readdirSync(assets).map((name) => join(assets, name))) {
    const bytes = readFileSync(file);
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    );
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

function buildPhone() {
  npm(['run', 'export:web', '-w', 'apps/mobile', '--', join(DIST, 'phone')]);
}

const PARTS = {
  server: { source: 'apps/server/', build: buildServer },
  web: { source: 'apps/web/', build: buildWeb },
  phone: { source: 'apps/mobile/', build: buildPhone },
};

const named = process.argv.slice(2);
mkdirSync(DIST, { recursive: true });
for (const name of named.length > 0 ? named : Object.keys(PARTS)) {
  if (!Object.hasOwn(PARTS, name)) throw new Error(`The parts are ${Object.keys(PARTS).join(', ')}`);
  const { source, build } = PARTS[name];
  await unlessFresh({ stamp: join(DIST, `.${name}-stamp`), inputs: [...SHARED_INPUTS, source] }, () => {
    console.log(`Building the ${name} part…`);
    return build();
  });
}
