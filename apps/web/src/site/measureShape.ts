import {
  haversineM,
  shapeParts,
  shapePoints,
  type LatLng,
  type Path,
  type SiteShape,
} from '@progress/domain';

const toLatLng = ([lng = 0, lat = 0]: number[] = []): LatLng => ({ lat, lng });

const lengthM = (path: Path) =>
  path
    .slice(1)
    .reduce((total, point, index) => total + haversineM(toLatLng(path[index]), toLatLng(point)), 0);

/** With no map under the drawing, these figures are how someone knows that the outline is the right one. */
export function measureShape(shape: SiteShape) {
  const { lines, polygons } = shapeParts(shape);
  const total = (paths: Path[]) => paths.reduce((sum, path) => sum + lengthM(path), 0);
  return {
    lineCount: lines.length,
    lengthM: total(lines),
    areaCount: polygons.length,
    perimeterM: total(polygons.flat()),
  };
}

/** A point of the shape itself, since the centre of a winding road may lie far from it. */
export function pointOnShape(shape: SiteShape): LatLng {
  const points = shapePoints(shape);
  return toLatLng(points[Math.floor(points.length / 2)]);
}
