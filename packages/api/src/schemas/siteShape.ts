import { LIMITS, shapePoints, type SiteShape } from '@progress/domain';
import { z } from 'zod';

const position = z
  .array(z.number())
  .min(2)
  .max(4)
  .refine(
    ([lng = NaN, lat = NaN]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90,
    'Not a longitude and latitude',
  )
  .overwrite((point) => point.slice(0, 2));
const listOf = <Item extends z.ZodType>(item: Item, min: number) =>
  z.array(item).min(min).max(LIMITS.shapePoints);
const line = listOf(position, 2);
const ring = listOf(position, 4).refine(
  (points) => String(points[0]) === String(points.at(-1)),
  'A ring must end where it starts',
);
const polygon = listOf(ring, 1);

const simpleShape = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: line }),
  z.object({ type: z.literal('MultiLineString'), coordinates: listOf(line, 1) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: listOf(polygon, 1) }),
]);

export const siteShape: z.ZodType<SiteShape, SiteShape> = z
  .discriminatedUnion('type', [
    simpleShape,
    z.object({ type: z.literal('GeometryCollection'), geometries: listOf(simpleShape, 1) }),
  ])
  .refine((shape) => shapePoints(shape).length <= LIMITS.shapePoints, `At most ${LIMITS.shapePoints} points`);
