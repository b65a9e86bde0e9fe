import distance from '@turf/distance';
import nearestPointOnLine from '@turf/nearest-point-on-line';

/** GeoJSON order: longitude, then latitude. */
export type Path = number[][];

const METRES = { units: 'meters' } as const;
const SEGMENTS_PER_STRETCH = 24;

export const metresBetween = (a: number[], b: number[]): number => distance(a, b, METRES);

/** A run of segments, no point of which is further than its length from its first. */
interface Stretch {
  coordinates: Path;
  first: number[];
  startM: number;
  lengthM: number;
}
const stretchesByPath = new WeakMap<Path, Stretch[]>();

function stretchesOf(path: Path): Stretch[] {
  const known = stretchesByPath.get(path);
  if (known) return known;
  const stretches: Stretch[] = [];
  for (let index = 0, startM = 0; index < path.length - 1; index += SEGMENTS_PER_STRETCH) {
    const coordinates = path.slice(index, index + SEGMENTS_PER_STRETCH + 1);
    const lengthM = coordinates.reduce(
      (sum, point, at) => sum + metresBetween(coordinates[at - 1] ?? point, point),
      0,
    );
    stretches.push({ coordinates, first: path[index] ?? [], startM, lengthM });
    startM += lengthM;
  }
  stretchesByPath.set(path, stretches);
  return stretches;
}

/**
 * The distance to the nearest of some paths, and how far along that path the nearest point lies.
 * Stretches that cannot be the nearest are passed over, since a road can have 10,000 points and a fix comes each second.
 */
export function nearestOnPaths(paths: Path[], point: number[]): { distanceM: number; alongM: number } {
  const candidates = paths
    .flatMap(stretchesOf)
    .map((stretch) => ({ stretch, atLeastM: metresBetween(point, stretch.first) - stretch.lengthM }))
    .sort((a, b) => a.atLeastM - b.atLeastM);
  let nearest = { distanceM: Infinity, alongM: 0 };
  for (const { stretch, atLeastM } of candidates) {
    if (atLeastM >= nearest.distanceM) break;
    const line = { type: 'LineString', coordinates: stretch.coordinates } as const;
    const { pointDistance, totalDistance } = nearestPointOnLine(line, point, METRES).properties;
    if (pointDistance < nearest.distanceM)
      nearest = { distanceM: pointDistance, alongM: stretch.startM + totalDistance };
  }
  return nearest;
}
