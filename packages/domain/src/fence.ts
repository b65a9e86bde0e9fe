import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { metresBetween, nearestOnPaths, type Path } from './pathSearch';

export type { Path };

export interface LatLng {
  lat: number;
  lng: number;
}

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

export const haversineM = (a: LatLng, b: LatLng): number => metresBetween([a.lng, a.lat], [b.lng, b.lat]);

/** Metres to the site's point, or to its shape: 0 inside a polygon. */
export function distanceToSiteM(fence: Fence, position: LatLng): number {
  if (!fence.siteShape) return haversineM({ lat: fence.siteLat, lng: fence.siteLng }, position);
  const { lines, polygons } = shapeParts(fence.siteShape);
  const point = [position.lng, position.lat];
  if (polygons.some((coordinates) => booleanPointInPolygon(point, { type: 'Polygon', coordinates })))
    return 0;
  return nearestOnPaths([...lines, ...polygons.flat()], point).distanceM;
}

export function isWithinFence(fence: Pick<Fence, 'geofenceRadiusM'>, distanceM: number): boolean {
  return distanceM <= fence.geofenceRadiusM + EDGE_TOLERANCE_M;
}

/** Metres along the site's line, where the site is a single line. */
export function stationM(fence: Pick<Fence, 'siteShape'>, position: LatLng): number | null {
  if (!fence.siteShape) return null;
  const { lines, polygons } = shapeParts(fence.siteShape);
  if (lines.length !== 1 || polygons.length > 0) return null;
  return nearestOnPaths(lines, [position.lng, position.lat]).alongM;
}

/** 3200 reads "km 3+200". */
export function stationLabel(metres: number): string {
  const whole = Math.round(metres);
  return `km ${Math.floor(whole / 1000)}+${String(whole % 1000).padStart(3, '0')}`;
}
