import type { ApprovedPhoto, Bundle, SessionSummary } from '@progress/api';
import { LIMITS, outdatedReason } from '@progress/domain';
import type { Database } from '../database/tables';
import { toIso } from '../database/values';
import { selectSessions, toSummary } from '../sessions/summaries';
import type { Span } from './bundleBudget';

function changedSessions(db: Database, { projectId, propertyIds, since }: Span) {
  let query = db.selectFrom('session').where('session.projectId', '=', projectId);
  if (since > 0) query = query.where('session.version', '>', since);
  return propertyIds ? query.where('session.propertyId', 'in', propertyIds) : query;
}

export async function ownSessions(db: Database, span: Span, userId: string): Promise<SessionSummary[]> {
  const own = changedSessions(db, span).select('session.id').where('session.userId', '=', userId);
  const rows = await selectSessions(db).where('session.id', 'in', own).orderBy('session.sentAt').execute();
  return rows.map(toSummary);
}

/** A budget edit can outdate a waiting value, so after one every waiting session is listed again. */
export async function pendingValues(
  db: Database,
  span: Span,
  budgetChanged: boolean,
): Promise<Bundle['pending']> {
  const waiting = changedSessions(db, budgetChanged ? { ...span, since: 0 } : span).where(
    'session.status',
    '=',
    'sent',
  );
  const entries = await waiting
    .innerJoin('entry', 'entry.sessionId', 'session.id')
    .innerJoin('item', 'item.id', 'entry.itemId')
    .innerJoin('line', 'line.id', 'item.lineId')
    .select([
      'entry.sessionId',
      'session.propertyId',
      'entry.itemId',
      'entry.value',
      'entry.mode',
      'entry.unit',
    ])
    .select([
      'item.removed',
      'item.propertyId as propertyNow',
      'line.mode as modeNow',
      'line.unit as unitNow',
    ])
    .select('line.quantity')
    .execute();
  const changed =
    span.since > 0 ? await changedSessions(db, span).select(['id as sessionId', 'propertyId']).execute() : [];

  const bySession = new Map<string, Bundle['pending'][number]>();
  for (const { sessionId, propertyId } of [...changed, ...entries]) {
    if (!bySession.has(sessionId))
      bySession.set(sessionId, { sessionId, propertyId, itemIds: [], values: [] });
  }
  for (const entry of entries) {
    const item = {
      propertyId: entry.propertyNow,
      mode: entry.modeNow,
      unit: entry.unitNow,
      quantity: entry.quantity,
    };
    if (outdatedReason(entry, entry.removed ? null : item)) continue;
    bySession.get(entry.sessionId)?.itemIds.push(entry.itemId);
    bySession.get(entry.sessionId)?.values.push(entry.value);
  }
  return [...bySession.values()];
}

export async function reversedSessionIds(db: Database, span: Span): Promise<string[]> {
  if (span.since === 0) return [];
  const rows = await changedSessions(db, span).select('id').where('reversed', '=', 1).execute();
  return rows.map((row) => row.id);
}

export async function latestPhotos(
  db: Database,
  { projectId, propertyIds, since }: Span,
): Promise<ApprovedPhoto[]> {
  const rows = await db
    .selectFrom('photo')
    .innerJoin('entry', 'entry.id', 'photo.entryId')
    .innerJoin('session', 'session.id', 'photo.sessionId')
    .select(['photo.id', 'photo.sessionId', 'entry.itemId', 'session.propertyId', 'photo.takenAt'])
    .select(['session.reviewedAt', 'entry.progressAfter', 'entry.note'])
    .where('photo.projectId', '=', projectId)
    .where('photo.approvedVersion', '>', since)
    .$if(propertyIds !== null, (query) => query.where('session.propertyId', 'in', propertyIds ?? []))
    .orderBy('photo.approvedVersion', 'desc')
    .orderBy('photo.id', 'desc')
    .limit(LIMITS.bundlePhotos)
    .execute();
  return rows.map(({ takenAt, reviewedAt, ...photo }) => ({
    ...photo,
    takenAt: toIso(takenAt ?? 0),
    approvedAt: toIso(reviewedAt ?? 0),
  }));
}
