import { Command } from 'commander';
import { createFirstAdmin, setUpLink } from '../accounts/firstAdmin';
import { openServices } from '../openServices';
import { runServer, type ServerSettings } from '../runServer';
import type { StorageSettings } from '../database/connect';
import { firstAdminFrom, OPTIONS, type AdminSettings } from './settings';

type ServeSettings = ServerSettings & StorageSettings & AdminSettings & { publicUrl?: string };

async function serve(settings: ServeSettings): Promise<void> {
  const admin = firstAdminFrom(settings);
  const services = await openServices(settings);
  if (admin) await createFirstAdmin(services, admin);
  const url = await runServer(services, settings);
  const link = await setUpLink(services, settings.publicUrl ?? url);
  console.log(`Construction Progress Tracker is listening on ${url}`);
  if (link) console.log(`Create the first admin with this one-time link:\n${link}`);
}

export const serveCommand = new Command('serve')
  .description('run the API and the web platform')
  .action(serve);
for (const option of Object.values(OPTIONS)) serveCommand.addOption(option());
