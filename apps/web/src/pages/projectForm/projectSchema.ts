import { newProject, siteShape, type Project } from '@progress/api';
import {
  DEFAULT_FENCE_RADIUS_M,
  LIMITS,
  shapePoints,
  type Fence,
  type LatLng,
  type SiteShape,
} from '@progress/domain';
import { z } from 'zod';
import { complain } from '../../forms/describeIssue';
import { editableNumber, typedNumber } from '../../forms/typedNumber';
import { pointOnShape } from '../../site/measureShape';
import { readTypedOutline } from '../../site/readOutline';
import { readPosition, writePosition } from '../../site/readPosition';

const radius = typedNumber.pipe(newProject.shape.geofenceRadiusM.unwrap());
const position = z
  .string()
  .transform((text, context) => readPosition(text) ?? complain(context, { text: 'site.badPosition' }));
const typedShape = (form: 'line' | 'area') =>
  z.string().transform((text, context) => {
    const outline = readTypedOutline(text, form);
    if ('shape' in outline) return outline.shape;
    const values = { line: outline.line ?? 0, limit: LIMITS.shapePoints };
    return complain(context, { text: `site.problem.${outline.problem}`, values });
  });

export const siteSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('circle'), radius, position }),
    z.object({ kind: z.literal('line'), radius, points: typedShape('line') }),
    z.object({ kind: z.literal('area'), radius, points: typedShape('area') }),
    z.object({ kind: z.literal('file'), radius, shape: siteShape }),
  ])
  .transform((site): Fence => {
    const around = ({ lat, lng }: LatLng) => ({ siteLat: lat, siteLng: lng, geofenceRadiusM: site.radius });
    if (site.kind === 'circle') return { ...around(site.position), siteShape: null };
    const shape = site.kind === 'file' ? site.shape : site.points;
    return { ...around(pointOnShape(shape)), siteShape: shape };
  });

export const projectSchema = newProject
  .omit({ siteLat: true, siteLng: true, geofenceRadiusM: true, siteShape: true })
  .extend({ fence: siteSchema })
  .transform(({ fence, ...fields }) => ({ ...fields, ...fence }));
export type ProjectInput = z.output<typeof projectSchema>;

export const FENCE_KINDS = ['circle', 'line', 'area', 'file'] as const;
const MOST_POINTS_AS_TEXT = 50;

/** A short line or a plain polygon comes back as points that can be edited; anything else as if from its file. */
function fenceKindOf(shape: SiteShape | null): (typeof FENCE_KINDS)[number] {
  if (!shape) return 'circle';
  if (shapePoints(shape).length > MOST_POINTS_AS_TEXT) return 'file';
  if (shape.type === 'LineString') return 'line';
  return shape.type === 'Polygon' && shape.coordinates.length === 1 ? 'area' : 'file';
}

/** The form's starting values, for a new project or a stored one. */
export function projectValues(project?: Project) {
  const shape = project?.siteShape ?? null;
  const kind = fenceKindOf(shape);
  const points = shape && kind !== 'file' ? shapePoints(shape) : [];
  return {
    name: project?.name ?? '',
    type: project?.type ?? 'housing',
    address: project?.address ?? '',
    currency: project?.currency ?? null,
    timeZone: project?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    allowSelfReview: project?.allowSelfReview ?? false,
    fence: {
      kind,
      position: project ? writePosition({ lat: project.siteLat, lng: project.siteLng }) : '',
      radius: editableNumber(project?.geofenceRadiusM ?? DEFAULT_FENCE_RADIUS_M),
      points: points.map(([lng = 0, lat = 0]) => writePosition({ lat, lng })).join('\n'),
      shape,
    },
  };
}
export type ProjectValues = ReturnType<typeof projectValues>;
