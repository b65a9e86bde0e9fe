import type { Project } from '@progress/api';
import { budgetProgress, type Fence, type SiteShape } from '@progress/domain';
import { sql } from 'kysely';
import type { Database, EarlierFenceRow, ProjectRow } from '../database/tables';
import { toIso, toIsoOrNull } from '../database/values';
import type { ProjectScope } from '../http/handler';
import { readProject } from './openProject';
import { withinReach } from './propertyReach';

/** Compressed sizes of typical rows, and the photos that a phone keeps for its timeline. */
const DOWNLOAD = { baseBytes: 2_000, itemBytes: 12, propertyBytes: 20, photoBytes: 100_000, photos: 1_000 };
const ZERO = sql.lit(0);

export function fenceOf(row: Omit<EarlierFenceRow, 'projectId' | 'version'>): Fence {
  const { siteLat, siteLng, geofenceRadiusM } = row;
  const siteShape = row.siteShape === null ? null : (JSON.parse(row.siteShape) as SiteShape);
  return { siteLat, siteLng, geofenceRadiusM, siteShape };
}

/** The project as if the caller's properties were all that it had. */
async function narrowed(db: Database, row: ProjectRow, { access }: ProjectScope): Promise<ProjectRow> {
  const own = await db
    .selectFrom('property')
    .select(({ fn }) => [
      fn.coalesce(fn.sum<number>('totalBudget'), ZERO).as('totalBudget'),
      fn.coalesce(fn.sum<number>('executedAmount'), ZERO).as('executedAmount'),
      fn.coalesce(fn.sum<number>('itemCount'), ZERO).as('itemCount'),
      fn.countAll<number>().as('propertyCount'),
      fn.max('lastProgressAt').as('lastProgressAt'),
    ])
    .where('projectId', '=', row.id)
    .where('removed', '=', 0)
    .where(withinReach('property.id', access))
    .executeTakeFirstOrThrow();
  const photos = await db
    .selectFrom('session')
    .select(({ fn }) => fn.coalesce(fn.sum<number>('photoCount'), ZERO).as('approvedPhotoCount'))
    .where('projectId', '=', row.id)
    .where('status', '=', 'approved')
    .where(withinReach('session.propertyId', access))
    .executeTakeFirstOrThrow();
  return { ...row, ...own, ...photos, updatedAt: own.lastProgressAt ?? row.createdAt };
}

const downloadBytes = (row: ProjectRow): number =>
  DOWNLOAD.baseBytes +
  row.itemCount * DOWNLOAD.itemBytes +
  row.propertyCount * DOWNLOAD.propertyBytes +
  Math.min(row.approvedPhotoCount, DOWNLOAD.photos) * DOWNLOAD.photoBytes;

export async function toProject(db: Database, whole: ProjectRow, scope: ProjectScope): Promise<Project> {
  const { propertyIds, ...standing } = scope.access;
  const row = propertyIds === null ? whole : await narrowed(db, whole, scope);
  return {
    id: row.id,
    name: row.name,
    type: row.type,
    address: row.address,
    currency: row.currency,
    timeZone: row.timeZone,
    ...fenceOf(row),
    allowSelfReview: row.allowSelfReview === 1,
    archived: row.archived === 1,
    ...standing,
    propertyIds: propertyIds && [...propertyIds],
    totalBudget: row.totalBudget,
    executedAmount: row.executedAmount,
    progress: budgetProgress(row.executedAmount, row.totalBudget),
    itemCount: row.itemCount,
    propertyCount: row.propertyCount,
    downloadBytes: downloadBytes(row),
    lastProgressAt: toIsoOrNull(row.lastProgressAt),
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
  };
}

export async function describeProject(db: Database, scope: ProjectScope): Promise<Project> {
  return toProject(db, await readProject(db, scope.projectId), scope);
}
