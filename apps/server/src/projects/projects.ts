import { ApiError, type Project, type User } from '@progress/api';
import { naturalSortKey, type SiteShape } from '@progress/domain';
import { inChunks } from '../database/bulk';
import type { Database, ProjectRow } from '../database/tables';
import type { Call } from '../http/handler';
import type { Services } from '../services';
import { newId } from './ids';
import { sortedBy } from './ordering';
import type { ProjectWrite } from './projectLock';
import { scopesOf } from './projectScope';
import { toProject } from './projectView';

const FENCE_COLUMNS = ['siteLat', 'siteLng', 'geofenceRadiusM', 'siteShape'] as const;
const storedShape = (shape: SiteShape | null): string | null => shape && JSON.stringify(shape);

export async function listProjects(db: Database, user: User): Promise<Project[]> {
  const scopes = new Map((await scopesOf(db, user)).map((scope) => [scope.projectId, scope]));
  const rows = await inChunks([...scopes.keys()], (ids) =>
    db.selectFrom('project').selectAll().where('id', 'in', ids).execute(),
  );
  const projects: Project[] = [];
  for (const row of sortedBy(rows, ({ name }) => naturalSortKey(name))) {
    const scope = scopes.get(row.id);
    if (scope) projects.push(await toProject(db, row, scope));
  }
  return projects;
}

export async function createProject(
  { db, now }: Pick<Services, 'db' | 'now'>,
  fields: Call<'createProject'>['body'],
): Promise<ProjectRow> {
  const at = now();
  const row: ProjectRow = {
    ...fields,
    id: newId(),
    epoch: newId(),
    version: 1,
    siteShape: storedShape(fields.siteShape),
    allowSelfReview: Number(fields.allowSelfReview),
    archived: 0,
    totalBudget: 0,
    executedAmount: 0,
    itemCount: 0,
    propertyCount: 0,
    approvedPhotoCount: 0,
    lastProgressAt: null,
    createdAt: at,
    updatedAt: at,
  };
  await db.insertInto('project').values(row).execute();
  return row;
}

/** A new currency would rename stored amounts, and a new time zone would move figures between periods. */
async function protectHistory({ trx, project }: ProjectWrite, next: ProjectRow): Promise<void> {
  const posted = await trx
    .selectFrom('ledger')
    .select('id')
    .where('projectId', '=', project.id)
    .limit(1)
    .executeTakeFirst();
  if (next.timeZone !== project.timeZone && posted) throw new ApiError('time_zone_fixed');
  if (next.currency === project.currency) return;
  const line = await trx
    .selectFrom('line')
    .select('id')
    .where('projectId', '=', project.id)
    .where('removed', '=', 0)
    .limit(1)
    .executeTakeFirst();
  if (posted ?? line) throw new ApiError('currency_fixed');
}

export async function changeProject(
  write: ProjectWrite,
  change: Call<'changeProject'>['body'],
): Promise<void> {
  const { trx, project } = write;
  const { archived, ...settings } = change;
  if (project.archived === 1 && archived !== false && Object.keys(settings).length > 0) {
    throw new ApiError('project_archived');
  }
  const changed = {
    ...settings,
    siteShape: change.siteShape === undefined ? project.siteShape : storedShape(change.siteShape),
    allowSelfReview: Number(change.allowSelfReview ?? project.allowSelfReview),
    archived: Number(archived ?? project.archived),
  };
  const next = { ...project, ...changed };
  await protectHistory(write, next);

  // A phone that is offline still goes by the fence that it downloaded.
  if (FENCE_COLUMNS.some((column) => next[column] !== project[column])) {
    const { id: projectId, version, siteLat, siteLng, geofenceRadiusM, siteShape } = project;
    await trx
      .insertInto('earlierFence')
      .values({ projectId, version, siteLat, siteLng, geofenceRadiusM, siteShape })
      .execute();
  }
  await trx.updateTable('project').set(changed).where('id', '=', project.id).execute();
}
