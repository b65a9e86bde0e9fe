import type { SessionRecord } from '@progress/api';
import { createHash } from 'node:crypto';

const byId = <Row extends { id: string }>(rows: Row[]) => rows.toSorted((a, b) => (a.id < b.id ? -1 : 1));

/** What makes two sends the same: not the order of their lists, how times are spelt, or the clock at sending. */
export function contentHash(record: SessionRecord): string {
  const content = [
    [record.propertyId, Date.parse(record.startedAt), Date.parse(record.finishedAt)],
    [record.startLat, record.startLng, record.startAccuracyM, Boolean(record.startMocked)],
    byId(record.entries).map((entry) => [
      [entry.id, entry.budgetItemId, entry.mode, entry.unit, entry.value, entry.note],
      [
        entry.recordedAt && Date.parse(entry.recordedAt),
        entry.lat,
        entry.lng,
        entry.accuracyM,
        Boolean(entry.mocked),
      ],
      byId(entry.photos).map((photo) => [
        [photo.id, Date.parse(photo.takenAt), photo.source],
        [photo.lat, photo.lng, photo.accuracyM, Boolean(photo.mocked)],
      ]),
    ]),
  ];
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url');
}
