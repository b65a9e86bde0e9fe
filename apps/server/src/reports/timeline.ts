import { ApiError, type Page, type TimelinePhoto } from '@progress/api';
import { sql } from 'kysely';
import { pageFrom } from '../budgets/paging';
import type { Database } from '../database/tables';
import { toIso } from '../database/values';
import { isNarrow, withinReach } from '../projects/propertyReach';
import type { Selection } from './selection';

const PAGE_PHOTOS = 60;

function approvedBefore(cursor: string) {
  const [, version, id] = /^(\d{1,15})\.([\w-]+)$/.exec(cursor) ?? [];
  if (!version) throw new ApiError('invalid_request');
  return sql<boolean>`(photo."approvedVersion", photo.id) < (${Number(version)}, ${id})`;
}

/** Dates are those of approval, so a period's photos are the ones behind its report. */
export async function timelinePage(
  db: Database,
  { projectId, access, period, propertyId, userId }: Selection,
  cursor?: string,
): Promise<Page<TimelinePhoto>> {
  // SQLite reads a cross join in the order written, and a few properties have few sessions.
  const joined = isNarrow(access, propertyId)
    ? db.selectFrom('session').crossJoin('photo').where('session.projectId', '=', projectId)
    : db.selectFrom('photo').crossJoin('session').where('photo.projectId', '=', projectId);
  let query = joined
    .innerJoin('entry', 'entry.id', 'photo.entryId')
    .innerJoin('item', 'item.id', 'entry.itemId')
    .innerJoin('line', 'line.id', 'item.lineId')
    .leftJoin('property', 'property.id', 'session.propertyId')
    .select(['photo.id', 'photo.sessionId', 'photo.takenAt', 'photo.approvedVersion', 'session.reviewedAt'])
    .select(['entry.itemId', 'entry.progressAfter', 'entry.note', 'line.description'])
    .select(['session.propertyId', 'property.code as propertyCode'])
    .whereRef('photo.sessionId', '=', 'session.id')
    .where('photo.approvedVersion', 'is not', null)
    .where('session.reviewedAt', '>=', period.start)
    .where('session.reviewedAt', '<', period.end)
    .where(withinReach('session.propertyId', access, propertyId));
  if (userId !== undefined) query = query.where('session.userId', '=', userId);
  if (cursor !== undefined) query = query.where(approvedBefore(cursor));
  const rows = await query
    .orderBy('photo.approvedVersion', 'desc')
    .orderBy('photo.id', 'desc')
    .limit(PAGE_PHOTOS + 1)
    .execute();

  return pageFrom(
    rows,
    PAGE_PHOTOS,
    (row) => `${row.approvedVersion}.${row.id}`,
    ({ approvedVersion, takenAt, reviewedAt, ...photo }) => ({
      ...photo,
      takenAt: toIso(takenAt ?? 0),
      approvedAt: toIso(reviewedAt ?? 0),
    }),
  );
}
