import type { StoredSession } from '@progress/api';
import { PHOTO_SOURCES, PROGRESS_MODES, SESSION_STATUSES } from '@progress/domain';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Problem } from '@/types/problem';
import { projects } from './downloaded';

const flag = () => integer({ mode: 'boolean' }).notNull().default(false);
const fix = () => ({ lat: real().notNull(), lng: real().notNull(), accuracyM: real() });

/** The user's own sessions, unsent and stored alike. The database is one user's, so no row names them. */
export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id),
    propertyId: text(),
    propertyCode: text(),
    status: text({ enum: SESSION_STATUSES }).notNull(),
    startedAt: text().notNull(),
    startLat: real().notNull(),
    startLng: real().notNull(),
    startAccuracyM: real(),
    distanceM: real().notNull(),
    finishedAt: text(),
    /** The rejected session that this one corrects. */
    duplicatedFrom: text(),
    /** Why the last send failed. */
    problem: text({ mode: 'json' }).$type<Problem>(),
    /** Its record left the phone, so the server may hold it although no reply came. */
    mayBeOnServer: flag(),
    /** How often its record left. By this the server tells a delayed send from the latest. */
    attempts: integer().notNull().default(0),
    revision: integer().notNull().default(0),
    sentAt: text(),
    reviewedAt: text(),
    reviewerName: text(),
    reviewNote: text(),
    reversed: flag(),
    lowered: flag(),
    /** The server's estimate on receiving it. Until then, its entries' estimates stand. */
    sentAmount: integer(),
    executedAmount: integer().notNull().default(0),
  },
  (table) => [
    index('sessions_by_project').on(table.projectId, table.status),
    index('sessions_by_status').on(table.status),
    uniqueIndex('one_draft_a_property')
      .on(table.projectId, table.propertyId)
      .where(sql`status = 'draft'`),
    // NULLs never collide in an index, so General works need their own.
    uniqueIndex('one_general_draft')
      .on(table.projectId)
      .where(sql`status = 'draft' and property_id is null`),
  ],
);

export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    budgetItemId: text().notNull(),
    // The item as it was at capture, which outlives a budget edit or a removed download.
    code: text().notNull(),
    chapter: text().notNull(),
    description: text().notNull(),
    mode: text({ enum: PROGRESS_MODES }).notNull(),
    unit: text(),
    quantity: real().notNull(),
    amount: integer().notNull(),
    valueBefore: real().notNull().default(0),
    /** 0 while the entry holds only a note, photos or unfinished text. */
    value: real().notNull().default(0),
    /** The field's text as typed, such as "1," or a refused value. */
    typedText: text(),
    note: text().notNull().default(''),
    /** Estimates until the server has reviewed the session. */
    progressAfter: real().notNull().default(0),
    executedAmount: integer().notNull().default(0),
    approvedValue: real(),
    superseded: flag(),
    recordedAt: text(),
    ...fix(),
  },
  (table) => [uniqueIndex('one_entry_an_item').on(table.sessionId, table.budgetItemId)],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    entryId: text()
      .notNull()
      .references(() => entries.id, { onDelete: 'cascade' }),
    /** Null where only the server has it. Several rows may share a file, as a duplicate's do. */
    localPath: text(),
    byteSize: integer().notNull().default(0),
    remotePath: text(),
    uploadState: text({ enum: ['pending', 'uploaded', 'failed'] })
      .notNull()
      .default('pending'),
    source: text({ enum: PHOTO_SOURCES }).notNull(),
    takenAt: text().notNull(),
    ...fix(),
  },
  (table) => [index('photos_by_entry').on(table.entryId), index('photos_by_file').on(table.localPath)],
);

/** Pictures that wait for a passing fix. They are no part of an entry, and are never sent. */
export const heldPhotos = sqliteTable('held_photos', {
  id: text().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  itemId: text().notNull(),
  description: text().notNull(),
  localPath: text().notNull(),
  byteSize: integer().notNull(),
  source: text({ enum: PHOTO_SOURCES }).notNull(),
  takenAt: text().notNull(),
  /** When the wait began. */
  clockMs: real().notNull(),
  uptimeMs: real().notNull(),
});

/** What the server holds of a session that is still unsent here, because a reply was lost. */
export const serverCopies = sqliteTable('server_copies', {
  sessionId: text().primaryKey(),
  projectId: text().notNull(),
  session: text({ mode: 'json' }).$type<StoredSession>().notNull(),
});
