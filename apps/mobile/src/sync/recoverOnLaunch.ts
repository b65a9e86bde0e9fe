import { eq } from 'drizzle-orm';
import { sessions } from '@/db/schema';
import { releasePhotoFiles } from '@/repositories/photoFileRepository';
import type { SyncTools } from './syncTools';

/** Run before any capture or send: whatever was being sent is Ready again, and files with no row go. */
export async function recoverOnLaunch({ db, files }: Pick<SyncTools, 'db' | 'files'>): Promise<void> {
  await db.write(['sessions'], (tx) =>
    tx
      .update(sessions)
      .set({ status: 'ready', problem: { code: 'interrupted' } })
      .where(eq(sessions.status, 'sending')),
  );
  await releasePhotoFiles(db, files, await files.list());
}
