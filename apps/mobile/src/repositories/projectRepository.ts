import type { Bundle } from '@progress/api';
import { naturalSortKey } from '@progress/domain';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '@/db/database';
import { approvedPhotos, projects, serverCopies, sessions, type LocalProject } from '@/db/schema';
import { clearBudget } from './bundleRepository';
import { deleteSessions, isStored } from './storedSessionRepository';

/** Every project but a removed one that no longer names any unsent work. */
export function listLocalProjects(db: Reader): Promise<LocalProject[]> {
  const hasSessions = sql`exists (select 1 from sessions where project_id = projects.id)`;
  return db
    .select()
    .from(projects)
    .where(or(ne(projects.availability, 'removed'), hasSessions))
    .orderBy(projects.archived, projects.sortKey);
}

export async function storeProject(tx: Transaction, bundle: Bundle, etag: string | null, at: string) {
  const fields = {
    ...bundle.project,
    sortKey: naturalSortKey(bundle.project.name),
    availability: 'downloaded' as const,
    cursor: bundle.cursor,
    etag,
    refreshedAt: at,
    ...(bundle.full && { downloadedAt: at }),
  };
  await tx
    .insert(projects)
    .values({ downloadedAt: at, ...fields })
    .onConflictDoUpdate({ target: projects.id, set: fields });
}

export async function noteRefreshed(tx: Transaction, projectId: string, at: string): Promise<void> {
  await tx.update(projects).set({ refreshedAt: at }).where(eq(projects.id, projectId));
}

/** Deletes all that came from the server and none of the unsent work. Gives the files that may now be unused. */
export async function clearDownload(
  tx: Transaction,
  projectId: string,
  availability: Exclude<LocalProject['availability'], 'downloaded'>,
): Promise<(string | null)[]> {
  await clearBudget(tx, projectId);
  await tx.delete(serverCopies).where(eq(serverCopies.projectId, projectId));
  const own = await deleteSessions(tx, and(eq(sessions.projectId, projectId), isStored));
  const previews = await tx
    .delete(approvedPhotos)
    .where(eq(approvedPhotos.projectId, projectId))
    .returning({ localPath: approvedPhotos.localPath });
  await tx.update(projects).set({ availability, cursor: null, etag: null }).where(eq(projects.id, projectId));
  return [...own, ...previews].map((file) => file.localPath);
}
