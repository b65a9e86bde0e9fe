import { ApiError, type StoredEntry, type StoredSession } from '@progress/api';
import { isStruckOut, mayReviewSession, sessionSight } from '@progress/domain';
import type { Database } from '../database/tables';
import type { ProjectScope } from '../http/handler';
import { sumOf } from '../ledger/ledger';
import { entriesOf, raisedFlags } from './entryViews';
import { selectSessions, toSummary, type NamedSession } from './summaries';

/** Who is looking: a user, with their standing in the projects concerned. */
export interface Onlooker {
  userId: string;
  scopes: ProjectScope[];
}

const NO_POSITION = { lat: null, lng: null, accuracyM: null, flags: [] };

function approvedPart(session: StoredSession): StoredSession {
  const entries = session.entries
    .filter((entry) => !isStruckOut(entry))
    .map((entry) => ({
      ...entry,
      ...NO_POSITION,
      value: entry.approvedValue ?? 0,
      photos: entry.photos.map((photo) => ({ ...photo, ...NO_POSITION })),
    }));
  return {
    ...session,
    ...{ startLat: null, startLng: null, startAccuracyM: null, distanceM: null, flags: [] },
    ...{ reviewNote: null, duplicatedFrom: null, lowered: false, sentAmount: session.executedAmount },
    entryCount: entries.length,
    photoCount: sumOf(entries, (entry) => entry.photos.length),
    entries,
  };
}

function flagsOf(row: NamedSession, entries: StoredEntry[]) {
  const found = entries.flatMap((entry) => [...entry.flags, ...entry.photos.flatMap((photo) => photo.flags)]);
  return raisedFlags({
    ...Object.fromEntries(found.map((flag) => [flag, true])),
    wrong_clock: row.wrongClock,
    earlier_fence: row.earlierFence,
    no_photos: row.photoCount === 0,
  });
}

/** Sessions as one person may see them. Those that they may not see are left out. */
export async function viewSessions(
  db: Database,
  { userId, scopes }: Onlooker,
  rows: NamedSession[],
  onlyItemId?: string,
): Promise<StoredSession[]> {
  const entriesBySession = await entriesOf(db, rows, onlyItemId);
  return rows.flatMap((row) => {
    const scope = scopes.find(({ projectId }) => projectId === row.projectId);
    const sight = scope && sessionSight(scope.access, userId, row);
    if (!scope || sight === 'none') return [];
    const entries = entriesBySession.get(row.id) ?? [];
    const { startLat, startLng, startAccuracyM, distanceM } = row;
    const session = {
      ...toSummary(row),
      ...{ startLat, startLng, startAccuracyM, distanceM, flags: flagsOf(row, entries), entries },
      duplicatedFrom: row.duplicatedFrom,
      mayReview: mayReviewSession(scope.access, userId, row, scope),
    };
    return [sight === 'full' ? session : approvedPart(session)];
  });
}

export async function viewSession(
  db: Database,
  onlooker: Onlooker,
  sessionId: string,
): Promise<StoredSession> {
  const rows = await selectSessions(db).where('session.id', '=', sessionId).execute();
  const [session] = await viewSessions(db, onlooker, rows);
  if (!session) throw new ApiError('not_found');
  return session;
}
