import { AUDIENCES, DEFAULT_FENCE_RADIUS_M, LIMITS, MEMBER_ROLES, PROJECT_TYPES } from '@progress/domain';
import { z } from 'zod';
import { currency, id, instant, latitude, longitude, longText, shortText } from './common';
import { siteShape } from './siteShape';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const projectFields = z.object({
  name: shortText.min(1),
  type: z.enum(PROJECT_TYPES),
  address: longText,
  currency,
  siteLat: latitude,
  siteLng: longitude,
  geofenceRadiusM: z.number().positive().max(LIMITS.fenceRadiusM),
  siteShape: siteShape.nullable(),
  timeZone: shortText.refine(isTimeZone, 'Not an IANA time zone'),
  allowSelfReview: z.boolean(),
});
const field = projectFields.shape;

export const newProject = projectFields.extend({
  address: field.address.default(''),
  geofenceRadiusM: field.geofenceRadiusM.default(DEFAULT_FENCE_RADIUS_M),
  siteShape: field.siteShape.default(null),
  timeZone: field.timeZone.default('UTC'),
  allowSelfReview: field.allowSelfReview.default(false),
});
export const projectChange = projectFields.extend({ archived: z.boolean() }).partial();

const membershipFields = z.object({
  role: z.enum(MEMBER_ROLES),
  canReview: z.boolean(),
  audience: z.enum(AUDIENCES),
  propertyIds: z.array(id).max(LIMITS.propertiesPerRequest).nullable(),
});
/** With no audience, a capturer stands for the contractor, a reviewer for the developer and a viewer for the client. */
export const membershipChange = membershipFields.partial({
  canReview: true,
  audience: true,
  propertyIds: true,
});
export const membership = membershipFields.extend({
  projectId: id,
  userId: id,
  email: z.string(),
  displayName: z.string(),
});
export type Membership = z.infer<typeof membership>;

/** A project as one caller sees it: with their access, and totals over the properties they reach. */
export const project = projectFields.extend(membershipFields.shape).extend({
  id,
  // A phone knows fewer time zones than the server, and must not refuse a project for that.
  timeZone: z.string(),
  archived: z.boolean(),
  isAdmin: z.boolean(),
  totalBudget: z.number(),
  executedAmount: z.number(),
  progress: z.number(),
  itemCount: z.number(),
  propertyCount: z.number(),
  /** Roughly what a download takes, the latest approved photos included. */
  downloadBytes: z.number(),
  lastProgressAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type Project = z.infer<typeof project>;

const propertyFields = z.object({
  code: shortText.min(1),
  description: longText,
  /** Taken from the code when left out. */
  block: shortText,
  modelId: id.nullable(),
});
export const newProperties = z
  .array(propertyFields.partial({ description: true, block: true, modelId: true }))
  .max(LIMITS.propertiesPerRequest);
export const propertyChange = propertyFields.omit({ modelId: true }).partial();
export const property = propertyFields.extend({
  id,
  projectId: id,
  totalBudget: z.number(),
  executedAmount: z.number(),
  lastProgressAt: instant.nullable(),
});
export type Property = z.infer<typeof property>;

export const person = z.object({ id, displayName: z.string() });
