import { sql, type Kysely } from 'kysely';
import { isPostgres } from '../engine';

const TOTALS = `"totalBudget" bigint not null, "executedAmount" bigint not null, "itemCount" integer not null,
  "lastProgressAt" bigint`;
const FENCE = `"siteLat" double precision not null, "siteLng" double precision not null,
  "geofenceRadiusM" double precision not null, "siteShape" text`;
const PROJECT = `"projectId" text not null references project (id)`;
const USER = `"userId" text not null references "user" (id)`;

// Bulk tables (line, item, entry, photo, ledger) declare no foreign keys: their parents are never deleted,
// and each key would cost a look-up for every row written.
const schema = (serialKey: string) => `
create table "user" (
  id text primary key, email text not null unique, "displayName" text not null, "passwordHash" text,
  "isAdmin" integer not null, active integer not null, "createdAt" bigint not null);

create table token (
  hash text primary key, kind text not null, ${USER}, "signInId" text not null, "parentHash" text,
  "expiresAt" bigint not null);
create index token_by_user on token ("userId", "signInId");

create table link (
  hash text primary key, purpose text not null, "userId" text references "user" (id), "expiresAt" bigint not null);

create table "signInFailure" ("emailHash" text not null, address text not null, "expiresAt" bigint not null);
create index failure_by_email on "signInFailure" ("emailHash");
create index failure_by_address on "signInFailure" (address);

create table project (
  id text primary key, epoch text not null, version bigint not null, name text not null, type text not null,
  address text not null, currency text not null, "timeZone" text not null, "allowSelfReview" integer not null,
  archived integer not null, ${TOTALS}, "propertyCount" integer not null, "approvedPhotoCount" integer not null,
  "createdAt" bigint not null, "updatedAt" bigint not null, ${FENCE});

create table "earlierFence" (${PROJECT}, version bigint not null, ${FENCE}, primary key ("projectId", version));

create table membership (
  ${PROJECT}, ${USER}, role text not null, "canReview" integer not null, audience text not null, "propertyIds" text,
  primary key ("userId", "projectId"));
create index membership_by_project on membership ("projectId");

create table model (id text primary key, ${PROJECT}, name text not null);
create index model_by_project on model ("projectId");

create table property (
  id text primary key, ${PROJECT}, "modelId" text, code text not null, "sortKey" text not null, block text not null,
  description text not null, ${TOTALS}, removed integer not null, version bigint not null);
create index property_by_version on property ("projectId", version);

create table line (
  id text primary key, "projectId" text not null, "modelId" text, "propertyId" text, position integer not null,
  code text not null, chapter text not null, description text not null, "searchText" text not null,
  mode text not null, unit text, quantity double precision not null, "peakQuantity" double precision not null,
  "unitPrice" double precision not null, amount bigint not null, removed integer not null, version bigint not null);
create index line_by_position on line ("projectId", position);
create index line_by_model on line ("projectId", "modelId") where "modelId" is not null;
create index line_by_version on line ("projectId", version);

create table item (
  id text primary key, "projectId" text not null, "lineId" text not null, "propertyId" text,
  "approvedValue" double precision not null, "executedAmount" bigint not null, removed integer not null,
  version bigint not null);
create index item_by_line on item ("lineId");
create index item_by_property on item ("projectId", "propertyId");
create index item_by_version on item ("projectId", version) where version > 0;

create table "sessionClaim" (id text primary key, ${PROJECT}, ${USER});

create table session (
  id text primary key, ${PROJECT}, ${USER}, "propertyId" text, status text not null, revision integer not null,
  "contentHash" text not null, "startedAt" bigint not null, "finishedAt" bigint not null, "sentAt" bigint not null,
  "startLat" double precision not null, "startLng" double precision not null,
  "startAccuracyM" double precision not null, "distanceM" double precision not null,
  "wrongClock" integer not null, "earlierFence" integer not null, "entryCount" integer not null,
  "photoCount" integer not null, "sentAmount" bigint not null, "executedAmount" bigint not null,
  "reviewedAt" bigint, "reviewerId" text, "reviewNote" text, lowered integer not null, reversed integer not null,
  version bigint not null);
create index session_by_version on session ("projectId", version);
create index session_by_user on session ("projectId", "userId", version);
create index session_by_project on session ("projectId", status, "sentAt", id);
create index session_by_property on session ("projectId", "propertyId") where "propertyId" is not null;
create index session_by_status on session (status, "sentAt", id);
create index session_by_time on session ("sentAt", id);

create table entry (
  id text primary key, "sessionId" text not null, position integer not null, "itemId" text not null,
  status text not null, mode text not null, unit text, value double precision not null, note text not null,
  "recordedAt" bigint, lat double precision not null, lng double precision not null,
  "accuracyM" double precision not null, "earlierFence" integer not null, "approvedValue" double precision,
  "approvedVersion" bigint, "valueBefore" double precision not null, "progressAfter" double precision not null,
  "executedAmount" bigint not null);
create index entry_by_session on entry ("sessionId");
create index entry_by_item on entry ("itemId", status);

create table photo (
  id text primary key, "sessionId" text not null, "projectId" text not null, "userId" text not null,
  file text not null, sha256 text not null, "uploadedAt" bigint not null, "entryId" text, position integer,
  "takenAt" bigint, source text, lat double precision, lng double precision, "accuracyM" double precision,
  "earlierFence" integer, "approvedVersion" bigint);
create index photo_by_session on photo ("sessionId");
create index photo_by_hash on photo (sha256) where "entryId" is not null;
create index photo_unclaimed on photo ("userId") where "entryId" is null;
create index photo_approved on photo ("projectId", "approvedVersion", id) where "approvedVersion" is not null;

create table "strayFile" (file text primary key, "strayedAt" bigint not null);

create table ledger (
  id ${serialKey} primary key, "projectId" text not null, "propertyId" text, "itemId" text not null,
  "sessionId" text not null, "entryId" text not null, "capturerId" text not null, "actorId" text not null,
  kind text not null, note text, at bigint not null, "valueMicros" bigint not null, amount bigint not null);
create index ledger_by_time on ledger ("projectId", at, id);
create index ledger_by_property on ledger ("projectId", "propertyId", at, id) where "propertyId" is not null;
create index ledger_by_item on ledger ("itemId")`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of schema(isPostgres(db) ? 'bigserial' : 'integer').split(';')) {
    await sql.raw(statement).execute(db);
  }
}
