// Run from apps/mobile after a change to the schema: node scripts/generateMigration.mjs NAME
// The migrations are also packed as JSON, which Metro, Jest and Node all import with no plug-in.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'src/db/migrations';
execFileSync('npx', ['drizzle-kit', 'generate', '--name', process.argv[2] ?? 'change'], { stdio: 'inherit' });
const steps = readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql.join(''));
writeFileSync(`${migrationsFolder}/steps.json`, `${JSON.stringify(steps, null, 2)}\n`);
