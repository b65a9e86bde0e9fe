import type { SessionRow } from '../database/tables';
import type { ProjectWrite } from '../projects/projectLock';

async function count({ trx, project }: ProjectWrite, change: number): Promise<void> {
  await trx
    .updateTable('project')
    .set((eb) => ({ approvedPhotoCount: eb('approvedPhotoCount', '+', change) }))
    .where('id', '=', project.id)
    .execute();
}

/** Opens an approved session's photos to every member, except those of entries that were struck out. */
export async function showPhotos(
  write: ProjectWrite,
  session: SessionRow,
  struckOutIds: string[],
): Promise<void> {
  if (session.photoCount === 0) return;
  const { numUpdatedRows } = await write.trx
    .updateTable('photo')
    .set({ approvedVersion: write.project.version })
    .where('sessionId', '=', session.id)
    .where('entryId', 'not in', ['', ...struckOutIds])
    .executeTakeFirst();
  await count(write, Number(numUpdatedRows));
}

export async function hidePhotos(write: ProjectWrite, session: SessionRow): Promise<void> {
  const { numUpdatedRows } = await write.trx
    .updateTable('photo')
    .set({ approvedVersion: null })
    .where('sessionId', '=', session.id)
    .where('approvedVersion', 'is not', null)
    .executeTakeFirst();
  await count(write, -Number(numUpdatedRows));
}
