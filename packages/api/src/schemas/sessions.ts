import { LIMITS, OUTDATED_REASONS, PHOTO_SOURCES, REVIEW_FLAGS, STORED_STATUSES } from '@progress/domain';
import { z } from 'zod';
import { mode } from './budgets';
import {
  exactDecimal,
  id,
  instant,
  latitude,
  longitude,
  longText,
  pageQuery,
  shortText,
  uuid,
} from './common';

const accuracyM = z.number().nullable();
const fix = { lat: latitude, lng: longitude, accuracyM, mocked: z.boolean().optional() };
const value = exactDecimal(LIMITS.quantity).min(0);
const status = z.enum(STORED_STATUSES);
const source = z.enum(PHOTO_SOURCES);

const sentPhoto = z.object({ id: uuid, takenAt: instant, source: source.default('camera'), ...fix });
const sentEntry = z.object({
  id: uuid,
  budgetItemId: id,
  mode,
  unit: shortText.nullable().default(null),
  value,
  note: longText.default(''),
  recordedAt: instant.optional(),
  ...fix,
  photos: z.array(sentPhoto).max(LIMITS.photosPerEntry).default([]),
});

const allDifferent = (ids: string[]) => new Set(ids).size === ids.length;

export const sessionRecord = z.object({
  projectId: id,
  propertyId: id.nullable().default(null),
  startedAt: instant,
  finishedAt: instant,
  startLat: latitude,
  startLng: longitude,
  startAccuracyM: accuracyM,
  startMocked: z.boolean().optional(),
  /** The phone's clock at sending. It is evidence, and no part of the content. */
  deviceNow: instant.optional(),
  /** Rises with each send of this session, so that one delayed on its way cannot undo a later edit. */
  attempt: z.number().int().min(1).max(1_000_000_000).optional(),
  /** The rejected session that this one corrects. */
  duplicatedFrom: uuid.optional(),
  entries: z
    .array(sentEntry)
    .min(1)
    .max(LIMITS.entriesPerSession)
    .refine((entries) => allDifferent(entries.map((entry) => entry.id)), 'An entry id is repeated')
    .refine((entries) => allDifferent(entries.map((entry) => entry.budgetItemId)), 'An item is repeated')
    .refine(
      (entries) => allDifferent(entries.flatMap((entry) => entry.photos.map((photo) => photo.id))),
      'A photo id is repeated',
    ),
});
export type SessionRecord = z.infer<typeof sessionRecord>;

export const sendReceipt = z.object({ status, revision: z.number() });
export type SendReceipt = z.infer<typeof sendReceipt>;
export const photoReceipt = z.object({ remotePath: z.string(), sha256: z.string() });
export type PhotoReceipt = z.infer<typeof photoReceipt>;

/** 1024 and 320 px on the long edge. Both are re-encoded, so they carry no metadata. */
export const photoQuery = z.object({ size: z.enum(['original', 'preview', 'thumb']).default('original') });
export type PhotoSize = z.infer<typeof photoQuery>['size'];

export const sessionSummary = z.object({
  id: uuid,
  projectId: id,
  projectName: z.string(),
  currency: z.string(),
  propertyId: id.nullable(),
  propertyCode: z.string().nullable(),
  userId: id,
  userName: z.string(),
  status,
  revision: z.number(),
  startedAt: instant,
  finishedAt: instant,
  sentAt: instant,
  reviewedAt: instant.nullable(),
  reviewerName: z.string().nullable(),
  reviewNote: z.string().nullable(),
  /** Rejected after having been approved. */
  reversed: z.boolean(),
  /** Approved with some value lower than the one sent. */
  lowered: z.boolean(),
  entryCount: z.number(),
  photoCount: z.number(),
  /** The estimate when it was sent. */
  sentAmount: z.number(),
  /** What it executed: 0 unless approved. */
  executedAmount: z.number(),
});
export type SessionSummary = z.infer<typeof sessionSummary>;

/** Null for a caller who may not see positions. */
const shownFix = { lat: z.number().nullable(), lng: z.number().nullable(), accuracyM };
const flags = z.array(z.enum(REVIEW_FLAGS));

const storedPhoto = photoReceipt.extend({ id: uuid, takenAt: instant, source, ...shownFix, flags });
export type StoredPhoto = z.infer<typeof storedPhoto>;

const storedEntry = z.object({
  id: uuid,
  budgetItemId: id,
  code: z.string(),
  chapter: z.string(),
  description: z.string(),
  mode,
  unit: z.string().nullable(),
  quantity: z.number(),
  amount: z.number(),
  value: z.number(),
  /** What the reviewer approved of `value`; null unless approved. */
  approvedValue: z.number().nullable(),
  /** The item's approved value before this entry: as it stands now while the session waits. */
  valueBefore: z.number(),
  progressAfter: z.number(),
  /** What it would execute now while the session waits, what it executed once approved, 0 once rejected. */
  executedAmount: z.number(),
  superseded: z.boolean(),
  exceedsQuantity: z.boolean(),
  outdated: z.enum(OUTDATED_REASONS).nullable(),
  note: z.string(),
  recordedAt: instant.nullable(),
  ...shownFix,
  flags,
  photos: z.array(storedPhoto),
});
export type StoredEntry = z.infer<typeof storedEntry>;

/** `mayReview` says whether the caller may decide on it. */
export const listedSession = sessionSummary.extend({ flags, mayReview: z.boolean() });
export type ListedSession = z.infer<typeof listedSession>;

export const storedSession = listedSession.extend({
  startLat: shownFix.lat,
  startLng: shownFix.lng,
  startAccuracyM: accuracyM,
  distanceM: z.number().nullable(),
  duplicatedFrom: uuid.nullable(),
  entries: z.array(storedEntry),
});
export type StoredSession = z.infer<typeof storedSession>;

export const sessionQuery = z.object({
  ...pageQuery,
  projectId: id.optional(),
  propertyId: id.optional(),
  userId: id.optional(),
  status: status.optional(),
  order: z.enum(['oldest', 'newest']).default('oldest'),
});

export const sessionIdsQuery = z.object({
  ids: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(uuid).max(LIMITS.sessionsPerRequest)),
});

const revision = z.number().int().min(1).max(1_000_000_000);
export const reviewDecision = z
  .object({
    decision: z.enum(['approve', 'reject']),
    revision,
    note: longText.optional(),
    values: z.record(uuid, value).optional(),
  })
  .refine(({ decision, note }) => decision === 'approve' || Boolean(note), {
    path: ['note'],
    message: 'A rejection needs a reason',
  });
export type ReviewDecision = z.infer<typeof reviewDecision>;
export const reversal = z.object({ note: longText.min(1) });

export const bulkApproval = z.object({
  sessions: z
    .array(z.object({ id: uuid, revision }))
    .min(1)
    .max(LIMITS.sessionsPerRequest),
});
export const bulkOutcome = z.object({
  approved: z.array(uuid),
  refused: z.array(z.object({ id: uuid, code: z.string() })),
});

/** One step of an item's story: an entry with the session that it came in. */
export const itemEvent = z.object({ session: sessionSummary, entry: storedEntry });
export type ItemEvent = z.infer<typeof itemEvent>;

/** It says nothing of who took it or where, so every member may have it. */
export const approvedPhoto = z.object({
  id: uuid,
  sessionId: uuid,
  itemId: id,
  propertyId: id.nullable(),
  takenAt: instant,
  approvedAt: instant,
  progressAfter: z.number(),
  note: z.string(),
});
export type ApprovedPhoto = z.infer<typeof approvedPhoto>;

export const timelinePhoto = approvedPhoto.extend({
  description: z.string(),
  propertyCode: z.string().nullable(),
});
export type TimelinePhoto = z.infer<typeof timelinePhoto>;
