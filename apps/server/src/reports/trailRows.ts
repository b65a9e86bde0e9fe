import { inChunks } from '../database/bulk';
import type { Database } from '../database/tables';
import { groupBy } from '../projects/ordering';
import { selectedLedger, withNames, type Selection } from './selection';

/** Each ledger figure, oldest first, with the capture and the approval that it goes back to. */
export async function trailRows(db: Database, selection: Selection) {
  const figures = await withNames(db, selectedLedger(db, selection))
    .innerJoin('session', 'session.id', 'ledger.sessionId')
    // The session remembers only its last decision; the ledger keeps the approval through a reversal.
    .innerJoin('ledger as approval', (join) =>
      join
        .on('approval.projectId', '=', selection.projectId)
        .onRef('approval.itemId', '=', 'ledger.itemId')
        .onRef('approval.entryId', '=', 'ledger.entryId')
        .on('approval.kind', '=', 'approval'),
    )
    .innerJoin('user as approver', 'approver.id', 'approval.actorId')
    .select(['ledger.entryId', 'entry.lat', 'entry.lng', 'entry.accuracyM', 'session.sentAt'])
    .select((eb) => eb.fn.coalesce('entry.recordedAt', 'session.finishedAt').as('capturedAt'))
    .select(['approver.displayName as approverName', 'approval.at as approvedAt'])
    .orderBy('ledger.at')
    .orderBy('ledger.id')
    .execute();
  const photos = await inChunks([...new Set(figures.map((figure) => figure.sessionId))], (sessionIds) =>
    db
      .selectFrom('photo')
      .select(['entryId', 'sha256', 'takenAt', 'source', 'lat', 'lng', 'accuracyM'])
      .where('sessionId', 'in', sessionIds)
      .orderBy('position')
      .execute(),
  );
  const photosByEntry = groupBy(photos, (photo) => photo.entryId);
  return figures.map((figure) => Object.assign(figure, { photos: photosByEntry.get(figure.entryId) ?? [] }));
}

export type TrailRow = Awaited<ReturnType<typeof trailRows>>[number];
