import type { SessionSummary } from '@progress/api';
import type { Database } from '../database/tables';
import { toIso, toIsoOrNull } from '../database/values';

/** Sessions with the names that go with them. */
export function selectSessions(db: Database) {
  return db
    .selectFrom('session')
    .innerJoin('project', 'project.id', 'session.projectId')
    .innerJoin('user as capturer', 'capturer.id', 'session.userId')
    .leftJoin('user as reviewer', 'reviewer.id', 'session.reviewerId')
    .leftJoin('property', 'property.id', 'session.propertyId')
    .selectAll('session')
    .select(['project.name as projectName', 'project.currency', 'property.code as propertyCode'])
    .select(['capturer.displayName as userName', 'reviewer.displayName as reviewerName']);
}

export type NamedSession = Awaited<ReturnType<ReturnType<typeof selectSessions>['execute']>>[number];

export function toSummary(row: NamedSession): SessionSummary {
  return {
    id: row.id,
    projectId: row.projectId,
    projectName: row.projectName,
    currency: row.currency,
    propertyId: row.propertyId,
    propertyCode: row.propertyCode,
    userId: row.userId,
    userName: row.userName,
    status: row.status,
    revision: row.revision,
    startedAt: toIso(row.startedAt),
    finishedAt: toIso(row.finishedAt),
    sentAt: toIso(row.sentAt),
    reviewedAt: toIsoOrNull(row.reviewedAt),
    reviewerName: row.reviewerName,
    reviewNote: row.reviewNote,
    reversed: row.reversed === 1,
    lowered: row.lowered === 1,
    entryCount: row.entryCount,
    photoCount: row.photoCount,
    sentAmount: row.sentAmount,
    executedAmount: row.executedAmount,
  };
}
