import type { SessionRecord, StoredEntry, StoredSession } from '@progress/api';
import { subtractExact } from '@progress/domain';
import type { WholeEntry, WholeSession } from '@/repositories/sessionRepository';

export function toSessionRecord(session: WholeSession, now: Date): SessionRecord {
  const { projectId, propertyId, startedAt, startLat, startLng, startAccuracyM } = session;
  return {
    projectId,
    propertyId,
    startedAt,
    finishedAt: session.finishedAt ?? startedAt,
    startLat,
    startLng,
    startAccuracyM,
    duplicatedFrom: session.duplicatedFrom ?? undefined,
    deviceNow: now.toISOString(),
    entries: session.entries.map((entry) => {
      const { id, budgetItemId, mode, unit, value, note, lat, lng, accuracyM } = entry;
      const photos = entry.photos.map(({ id, takenAt, source, lat, lng, accuracyM }) => {
        return { id, takenAt, source, lat, lng, accuracyM };
      });
      const recordedAt = entry.recordedAt ?? undefined;
      return { id, budgetItemId, mode, unit, value, note, recordedAt, lat, lng, accuracyM, photos };
    }),
  };
}

function fingerprint({ entries }: WholeSession | StoredSession): string {
  const parts = entries.map(({ id, budgetItemId, value, note, photos }) =>
    JSON.stringify([id, budgetItemId, value, note.trim(), photos.map((photo) => photo.id).sort()]),
  );
  return parts.sort().join();
}

export const hasSameContent = (local: WholeSession, stored: StoredSession): boolean =>
  fingerprint(local) === fingerprint(stored);

/**
 * What a session holds beyond an earlier version of it that has been reviewed. Units that the reviewer
 * has already judged are taken off, so that they are not claimed twice. After a rejection it all remains,
 * unless it is just what was rejected.
 */
export function entriesBeyond(local: WholeSession, reviewed: StoredSession): WholeEntry[] {
  if (reviewed.status === 'rejected') return hasSameContent(local, reviewed) ? [] : local.entries;
  const judged = new Map(reviewed.entries.map((entry) => [entry.budgetItemId, entry]));
  return local.entries.flatMap((entry) => {
    const earlier = judged.get(entry.budgetItemId);
    return earlier ? remainderOf(entry, earlier) : [entry];
  });
}

function remainderOf(entry: WholeEntry, earlier: StoredEntry): WholeEntry[] {
  const photos = entry.photos.filter(({ id }) => !earlier.photos.some((photo) => photo.id === id));
  if (entry.value > earlier.value) {
    const value = entry.mode === 'units' ? subtractExact(entry.value, earlier.value) : entry.value;
    return [{ ...entry, value, typedText: null, photos }];
  }
  // Fewer units may be a correction or further work, so they are kept as text that claims nothing yet.
  const fewerUnits = entry.mode === 'units' && entry.value > 0 && entry.value < earlier.value;
  const hasNews = fewerUnits || photos.length > 0 || ![earlier.note, ''].includes(entry.note.trim());
  return hasNews ? [{ ...entry, value: 0, typedText: fewerUnits ? String(entry.value) : null, photos }] : [];
}
