#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../../package.json';
import { explainFailure } from './commands/explainFailure';
import { serveCommand } from './commands/serve';

program.name(manifest.name).description(manifest.description).version(manifest.version);
program.addCommand(serveCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error) ?? error);
  process.exit(1);
}
