import { Command } from 'commander';
import { existsSync } from 'node:fs';
import { writeAccounts } from '../accounts/accountsLock';
import { issueLink } from '../accounts/links';
import { connect, sqlitePath, type StorageSettings } from '../database/connect';
import { migrate } from '../database/migrate';
import { openServices } from '../openServices';
import { OperatorError } from '../operatorError';
import { localUrl } from '../runServer';
import type { Services } from '../services';
import { OPTIONS } from './settings';

const onStorage = (name: string) =>
  new Command(name).addOption(OPTIONS.dataDir()).addOption(OPTIONS.databaseUrl());

/** Creates nothing, so a mistyped folder is an error rather than a new, empty installation. */
async function openExisting({ dataDir, databaseUrl }: StorageSettings): Promise<Services> {
  if (!databaseUrl && !existsSync(sqlitePath(dataDir))) {
    throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR and DATABASE_URL.`);
  }
  const storage = { dataDir, databaseUrl };
  return { db: await connect(storage), storage, now: () => Date.now() };
}

export const backupCommand = onStorage('backup')
  .description('write the database and photos to one file; the server may keep running')
  .argument('<file>')
  .action(async (file: string, settings: StorageSettings) => {
    const { backUp } = await import('../backups/backUp');
    const services = await openExisting(settings);
    const { photoCount, missing } = await backUp(services, file).finally(() => services.db.destroy());
    console.log(`Wrote ${file}. Photos: ${photoCount}.`);
    if (missing.length === 0) return;
    throw new OperatorError(
      `The backup lacks photos that are not in ${settings.dataDir}: ${missing.length}, such as photos/${missing[0]}.`,
    );
  });

export const restoreCommand = onStorage('restore')
  .description('load a backup into an empty installation; stop the server first')
  .argument('<file>')
  .option('--replace', 'overwrite the data that is there')
  .action(async (file: string, settings: StorageSettings & { replace?: boolean }) => {
    const { restore } = await import('../backups/restore');
    const services = await openServices(settings);
    const { createdAt, photoCount } = await restore(services, file, settings).finally(() =>
      services.db.destroy(),
    );
    console.log(`Restored the backup of ${createdAt}. Photos: ${photoCount}.`);
  });

export const resetPasswordCommand = onStorage('reset-password')
  .description('print a one-time link with which that person sets a new password')
  .argument('<email>')
  .addOption(OPTIONS.publicUrl())
  .addOption(OPTIONS.host())
  .addOption(OPTIONS.port())
  .action(
    async (given: string, settings: StorageSettings & { publicUrl?: string; host: string; port: number }) => {
      const email = given.trim().toLowerCase();
      const { db, now } = await openExisting(settings);
      await migrate(db);
      const { link } = await writeAccounts(db, async (trx) => {
        const user = await trx.selectFrom('user').selectAll().where('email', '=', email).executeTakeFirst();
        if (!user?.active) throw new OperatorError(`No active account has the e-mail ${email}.`);
        return issueLink(trx, user, settings.publicUrl ?? localUrl(settings), now());
      }).finally(() => db.destroy());
      console.log(link);
    },
  );
