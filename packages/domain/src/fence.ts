import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import distance from '@turf/distance';
import nearestPointOnLine from '@turf/nearest-point-on-line';

export interface LatLng {
  lat: number;
  lng: number;
}

/** GeoJSON order: longitude, then latitude. */
export type Path = number[][];
export type SimpleShape =
  | { type: 'LineString'; coordinates: Path }
  | { type: 'MultiLineString'; coordinates: Path[] }
  | { type: 'Polygon'; coordinates: Path[] }
  | { type: 'MultiPolygon'; coordinates: Path[][] };
export type SiteShape = SimpleShape | { type: 'GeometryCollection'; geometries: SimpleShape[] };

export interface Fence {
  siteLat: number;
  siteLng: number;
  geofenceRadiusM: number;
  siteShape: SiteShape | null;
}

export const DEFAULT_FENCE_RADIUS_M = 150;
const METRES = { units: 'meters' } as const;
// The edge is inside, and floating point must not push it out.
const EDGE_TOLERANCE_M = 0.001;

/** A shape as open lines and as polygons, each a list of rings. */
export function shapeParts(shape: SiteShape): { lines: Path[]; polygons: Path[][] } {
  const lines: Path[] = [];
  const polygons: Path[][] = [];
  for (const part of shape.type === 'GeometryCollection' ? shape.geometries : [shape]) {
    if (part.type === 'LineString') lines.push(part.coordinates);
    else if (part.type === 'MultiLineString') lines.push(...part.coordinates);
    else if (part.type === 'Polygon') polygons.push(part.coordinates);
    else polygons.push(...part.coordinates);
  }
  return { lines, polygons };
}

export function shapePoints(shape: SiteShape): Path {
  const { lines, polygons } = shapeParts(shape);
  return [...lines, ...polygons.flat()].flat();
}

export const haversineM = (a: LatLng, b: LatLng): number => distance([a.lng, a.lat], [b.lng, b.lat], METRES);

function nearestOnPath(coordinates: Path, { lat, lng }: LatLng) {
  return nearestPointOnLine({ type: 'LineString', coordinates }, [lng, lat], METRES).properties;
}

/** Metres to the site's point, or to its shape: 0 inside a polygon. */
export function distanceToSiteM(fence: Fence, position: LatLng): number {
  if (!fence.siteShape) return haversineM({ lat: fence.siteLat, lng: fence.siteLng }, position);
  const { lines, polygons } = shapeParts(fence.siteShape);
  const point = [position.lng, position.lat];
  if (polygons.some((coordinates) => booleanPointInPolygon(point, { type: 'Polygon', coordinates })))
    return 0;
  return Math.min(
    ...[...lines, ...polygons.flat()].map((path) => nearestOnPath(path, position).pointDistance),
  );
}

export function isWithinFence(fence: Pick<Fence, 'geofenceRadiusM'>, distanceM: number): boolean {
  return distanceM <= fence.geofenceRadiusM + EDGE_TOLERANCE_M;
}

/** Metres along the site's line, where the site is a single line. */
export function stationM(fence: Pick<Fence, 'siteShape'>, position: LatLng): number | null {
  if (!fence.siteShape) return null;
  const { lines, polygons } = shapeParts(fence.siteShape);
  const [line] = lines;
  return line && lines.length === 1 && polygons.length === 0
    ? nearestOnPath(line, position).totalDistance
    : null;
}

/** 3200 reads "km 3+200". */
export function stationLabel(metres: number): string {
  const whole = Math.round(metres);
  return `km ${Math.floor(whole / 1000)}+${String(whole % 1000).padStart(3, '0')}`;
}
