#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../../package.json';
import { demoCommand } from './commands/demo';
import { explainFailure } from './commands/explainFailure';
import { backupCommand, resetPasswordCommand, restoreCommand } from './commands/maintenance';
import { serveCommand } from './commands/serve';

program.name(manifest.name).description(manifest.description).version(manifest.version);
program.addCommand(serveCommand).addCommand(demoCommand);
program.addCommand(backupCommand).addCommand(restoreCommand).addCommand(resetPasswordCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error) ?? error);
  process.exit(1);
}
