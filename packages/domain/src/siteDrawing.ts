import { shapeParts, shapePoints, type Fence, type LatLng, type Path } from './fence';

export const METRES_PER_DEGREE = 111_195;
const PADDING = 0.88;

export interface SiteDrawing {
  /** Where a position falls in the frame. */
  place(position: LatLng): { x: number; y: number };
  pixelsPerMetre: number;
  /** The circle's radius, or the margin around the shape. */
  radiusPx: number;
  /** SVG path data; empty where the fence has no such part. */
  linePath: string;
  polygonPath: string;
  scaleBar: { metres: number; px: number };
}

/** Fits a fence and some positions into a frame, north up, for drawing with no map tiles. */
export function drawSite(
  fence: Fence,
  frame: { width: number; height: number },
  positions: readonly LatLng[] = [],
): SiteDrawing {
  const toLatLng = ([lng = 0, lat = 0]: number[]): LatLng => ({ lat, lng });
  const outline = fence.siteShape
    ? shapePoints(fence.siteShape).map(toLatLng)
    : [{ lat: fence.siteLat, lng: fence.siteLng }];
  const origin = outline[0] ?? { lat: fence.siteLat, lng: fence.siteLng };
  const eastScale = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  const toMetres = ({ lat, lng }: LatLng) => ({
    x: (((lng - origin.lng + 540) % 360) - 180) * eastScale,
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  });

  const extent = (axis: 'x' | 'y') => {
    let [min, max] = [Infinity, -Infinity];
    const include = (position: LatLng, margin: number) => {
      const value = toMetres(position)[axis];
      [min, max] = [Math.min(min, value - margin), Math.max(max, value + margin)];
    };
    outline.forEach((point) => include(point, fence.geofenceRadiusM));
    positions.forEach((position) => include(position, 0));
    return { middle: (min + max) / 2, size: Math.max(max - min, 1) };
  };
  const [across, down] = [extent('x'), extent('y')];
  const pixelsPerMetre = PADDING * Math.min(frame.width / across.size, frame.height / down.size);

  const place = (position: LatLng) => {
    const { x, y } = toMetres(position);
    return {
      x: frame.width / 2 + (x - across.middle) * pixelsPerMetre,
      y: frame.height / 2 + (y - down.middle) * pixelsPerMetre,
    };
  };
  const trace = (path: Path) =>
    `M${path
      .map((point) => place(toLatLng(point)))
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}`;
  const { lines, polygons } = fence.siteShape ? shapeParts(fence.siteShape) : { lines: [], polygons: [] };
  const metres = roundDistance(frame.width / 4 / pixelsPerMetre);

  return {
    place,
    pixelsPerMetre,
    radiusPx: fence.geofenceRadiusM * pixelsPerMetre,
    linePath: lines.map(trace).join(''),
    polygonPath: polygons
      .flat()
      .map((ring) => `${trace(ring)}Z`)
      .join(''),
    scaleBar: { metres, px: metres * pixelsPerMetre },
  };
}

/** The largest of 1, 2, 5, 10, 20… that fits. */
function roundDistance(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return ([5, 2].find((step) => step * power <= metres) ?? 1) * power;
}
