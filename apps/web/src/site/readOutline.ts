import { siteShape } from '@progress/api';
import { LIMITS, shapePoints, type Path, type SimpleShape, type SiteShape } from '@progress/domain';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { z } from 'zod';
import { readPosition } from './readPosition';

export type OutlineProblem =
  'unreadable' | 'noShape' | 'notDegrees' | 'tooFewPoints' | 'tooManyPoints' | 'badPoint';
export type Outline = { shape: SiteShape } | { problem: OutlineProblem; line?: number };

const path = z.array(z.array(z.number()));
const simpleShape = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: path }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(path) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(path.transform(closeRing)) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(path.transform(closeRing))) }),
]);
const geoJsonNode = z.looseObject({
  type: z.string(),
  features: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  geometry: z.unknown().optional(),
});

function closeRing(ring: Path): Path {
  const [start] = ring;
  return !start || String(start.slice(0, 2)) === String(ring.at(-1)?.slice(0, 2)) ? ring : [...ring, start];
}

/** The lines and polygons of any GeoJSON object. Pins bound nothing, so they are passed over. */
function shapesIn(geoJson: unknown): SimpleShape[] {
  if (geoJson === null) return [];
  const node = geoJsonNode.parse(geoJson);
  if (node.type === 'Feature') return shapesIn(node.geometry ?? null);
  if (node.type === 'Point' || node.type === 'MultiPoint') return [];
  return (node.features ?? node.geometries)?.flatMap(shapesIn) ?? [simpleShape.parse(node)];
}

function outlineOf(geometries: SimpleShape[]): Outline {
  const [only] = geometries;
  if (!only) return { problem: 'noShape' };
  const shape: SiteShape = geometries.length === 1 ? only : { type: 'GeometryCollection', geometries };
  if (shapePoints(shape).length > LIMITS.shapePoints) return { problem: 'tooManyPoints' };
  const checked = siteShape.safeParse(shape);
  if (checked.success) return { shape: checked.data };
  return { problem: checked.error.issues[0]?.code === 'custom' ? 'notDegrees' : 'tooFewPoints' };
}

const kmlToGeoJson = (text: string) => {
  const document = new DOMParser().parseFromString(text, 'text/xml');
  // The converter would turn an image laid over the map into a polygon.
  return kml(document).features.filter(
    (feature) => feature.properties?.['@geometry-type'] !== 'groundoverlay',
  );
};

/** The text of a GeoJSON or KML file. */
export function readOutlineFile(content: string): Outline {
  const text = content.trim();
  try {
    return outlineOf(
      text.startsWith('<') ? kmlToGeoJson(text).flatMap(shapesIn) : shapesIn(JSON.parse(text)),
    );
  } catch {
    return { problem: 'unreadable' };
  }
}

/** One position on each line, as the axis of a road or the corners of a plot. */
export function readTypedOutline(text: string, form: 'line' | 'area'): Outline {
  const points: Path = [];
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    if (!line.trim()) continue;
    const position = readPosition(line);
    if (!position) return { problem: 'badPoint', line: index + 1 };
    points.push([position.lng, position.lat]);
  }
  return outlineOf([
    form === 'line'
      ? { type: 'LineString', coordinates: points }
      : { type: 'Polygon', coordinates: [closeRing(points)] },
  ]);
}
