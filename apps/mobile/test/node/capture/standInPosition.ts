import { vi } from 'vitest';
import { SiteTracker } from '@/services/position/siteTracker';

const FENCE = { siteLat: 19.4326, siteLng: -99.1332, geofenceRadiusM: 150, siteShape: null };
const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

export const northOfSite = (metres) => ({
  lat: FENCE.siteLat + metres / METRES_PER_DEGREE,
  lng: FENCE.siteLng,
});

/** A position provider that says nothing until told to, and whose one-off requests hang. */
function standInPosition() {
  const watchers = new Set<any>();
  const reading = (metres, more = {}) => ({
    ...northOfSite(metres),
    accuracyM: 10,
    timestampMs: Date.now(),
    ...more,
  });
  const source = {
    access: vi.fn(async () => 'granted'),
    readOnce: vi.fn(() => new Promise(() => {})),
    watch(onReading, onFailure) {
      const watcher = { onReading, onFailure };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
  return {
    source,
    watchers,
    reading,
    isRooted: vi.fn(async () => false),
    give: (metres, more = {}) => watchers.forEach(({ onReading }) => onReading(reading(metres, more))),
  };
}

export async function startedTracker(prepare = (_position) => {}) {
  const position = standInPosition();
  prepare(position);
  const tracker = new SiteTracker(FENCE, position);
  await tracker.restart({ mayAsk: true });
  return { ...position, tracker };
}
