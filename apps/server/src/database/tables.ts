import type { LedgerKind } from '@progress/api';
import type {
  Audience,
  MemberRole,
  PhotoSource,
  ProgressMode,
  ProjectType,
  StoredStatus,
} from '@progress/domain';
import type { Generated, Kysely } from 'kysely';

// Both engines hold the same values: flags are 0 or 1, times are epoch milliseconds, JSON is text.
// Quantities and prices are doubles that round-trip exactly; SQL never does arithmetic on them.
type Flag = number;
type Millis = number;

/** The project's version when the row last changed, which is what a refresh asks by. */
interface Versioned {
  version: number;
}

interface Totals {
  totalBudget: number;
  executedAmount: number;
  itemCount: number;
  lastProgressAt: Millis | null;
}

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  passwordHash: string | null;
  isAdmin: Flag;
  active: Flag;
  createdAt: Millis;
}

export interface TokenRow {
  hash: string;
  kind: 'access' | 'refresh' | 'cookie';
  userId: string;
  /** Shared by every token that descends from one sign-in. */
  signInId: string;
  /** The refresh token that was traded for this one. */
  parentHash: string | null;
  expiresAt: Millis;
}

export interface LinkRow {
  hash: string;
  purpose: 'setup' | 'invite' | 'reset';
  userId: string | null;
  expiresAt: Millis;
}

/** A wrong password, kept for a short while so that every server process counts it. */
interface SignInFailureRow {
  emailHash: string;
  address: string;
  expiresAt: Millis;
}

export interface ProjectRow extends Versioned, Totals {
  id: string;
  /** Renewed by a restore, after which versions repeat and phones must download again. */
  epoch: string;
  name: string;
  type: ProjectType;
  address: string;
  currency: string;
  timeZone: string;
  siteLat: number;
  siteLng: number;
  geofenceRadiusM: number;
  siteShape: string | null;
  allowSelfReview: Flag;
  archived: Flag;
  propertyCount: number;
  approvedPhotoCount: number;
  createdAt: Millis;
  updatedAt: Millis;
}

/** A fence that the project had until `version`. */
export interface EarlierFenceRow
  extends Versioned, Pick<ProjectRow, 'siteLat' | 'siteLng' | 'geofenceRadiusM' | 'siteShape'> {
  projectId: string;
}

export interface MembershipRow {
  projectId: string;
  userId: string;
  role: MemberRole;
  canReview: Flag;
  audience: Audience;
  propertyIds: string | null;
}

interface ModelRow {
  id: string;
  projectId: string;
  name: string;
}

export interface PropertyRow extends Versioned, Totals {
  id: string;
  projectId: string;
  modelId: string | null;
  code: string;
  sortKey: string;
  block: string;
  description: string;
  removed: Flag;
}

/** Lines, items and properties are only ever marked removed: the ledger and old reports name them. */
export interface LineRow extends Versioned {
  id: string;
  projectId: string;
  modelId: string | null;
  propertyId: string | null;
  position: number;
  code: string;
  chapter: string;
  description: string;
  searchText: string;
  mode: ProgressMode;
  unit: string | null;
  quantity: number;
  /** The largest quantity that it ever had, which an offline phone may still go by. */
  peakQuantity: number;
  unitPrice: number;
  amount: number;
  removed: Flag;
}

/** One line on one property. Its `version` is 0 until its progress first changes. */
export interface ItemRow extends Versioned {
  id: string;
  projectId: string;
  lineId: string;
  propertyId: string | null;
  approvedValue: number;
  executedAmount: number;
  removed: Flag;
}

/** Whose a session's uuid is, from its first upload on. */
export interface SessionClaimRow {
  id: string;
  projectId: string;
  userId: string;
}

export interface SessionRow extends Versioned, SessionClaimRow {
  propertyId: string | null;
  status: StoredStatus;
  revision: number;
  contentHash: string;
  /** The sender's count at the latest send of this content, or 0 if it keeps none. */
  attempt: number;
  duplicatedFrom: string | null;
  startedAt: Millis;
  finishedAt: Millis;
  sentAt: Millis;
  startLat: number;
  startLng: number;
  startAccuracyM: number;
  distanceM: number;
  wrongClock: Flag;
  earlierFence: Flag;
  entryCount: number;
  photoCount: number;
  sentAmount: number;
  executedAmount: number;
  reviewedAt: Millis | null;
  reviewerId: string | null;
  reviewNote: string | null;
  lowered: Flag;
  reversed: Flag;
}

export interface EntryRow {
  id: string;
  sessionId: string;
  position: number;
  itemId: string;
  /** Its session's, repeated so that one index finds an item's waiting or approved entries. */
  status: StoredStatus;
  mode: ProgressMode;
  unit: string | null;
  value: number;
  note: string;
  recordedAt: Millis | null;
  lat: number;
  lng: number;
  accuracyM: number;
  earlierFence: Flag;
  approvedValue: number | null;
  /** The project's version at approval, which orders an item's approvals. */
  approvedVersion: number | null;
  valueBefore: number;
  progressAfter: number;
  executedAmount: number;
}

/** The fields from `entryId` on are null until a session claims the upload. */
export interface PhotoRow {
  id: string;
  sessionId: string;
  projectId: string;
  userId: string;
  /** Relative to the photo folder. A file is never rewritten. */
  file: string;
  sha256: string;
  uploadedAt: Millis;
  entryId: string | null;
  position: number | null;
  takenAt: Millis | null;
  source: PhotoSource | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  earlierFence: Flag | null;
  /** Set while its session stands approved. */
  approvedVersion: number | null;
}

/** A replaced photo's file, kept for a while because a running backup may still list it. */
interface StrayFileRow {
  file: string;
  strayedAt: Millis;
}

export interface LedgerRow {
  id: Generated<number>;
  projectId: string;
  propertyId: string | null;
  itemId: string;
  sessionId: string;
  entryId: string;
  capturerId: string;
  actorId: string;
  kind: LedgerKind;
  note: string | null;
  at: Millis;
  /** The change in the item's own terms, in millionths. */
  valueMicros: number;
  amount: number;
}

export interface Tables {
  user: UserRow;
  token: TokenRow;
  link: LinkRow;
  signInFailure: SignInFailureRow;
  project: ProjectRow;
  earlierFence: EarlierFenceRow;
  membership: MembershipRow;
  model: ModelRow;
  property: PropertyRow;
  line: LineRow;
  item: ItemRow;
  sessionClaim: SessionClaimRow;
  session: SessionRow;
  entry: EntryRow;
  photo: PhotoRow;
  strayFile: StrayFileRow;
  ledger: LedgerRow;
}

export type Database = Kysely<Tables>;
