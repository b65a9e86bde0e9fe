import { AUDIENCES, MEMBER_ROLES, PROGRESS_MODES, PROJECT_TYPES, type SiteShape } from '@progress/domain';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const flag = () => integer({ mode: 'boolean' }).notNull();

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  sortKey: text().notNull(),
  type: text({ enum: PROJECT_TYPES }).notNull(),
  address: text().notNull(),
  currency: text().notNull(),
  siteLat: real().notNull(),
  siteLng: real().notNull(),
  geofenceRadiusM: real().notNull(),
  siteShape: text({ mode: 'json' }).$type<SiteShape>(),
  timeZone: text().notNull(),
  role: text({ enum: MEMBER_ROLES }).notNull(),
  canReview: flag(),
  isAdmin: flag(),
  audience: text({ enum: AUDIENCES }).notNull(),
  propertyIds: text({ mode: 'json' }).$type<string[]>(),
  archived: flag(),
  totalBudget: integer().notNull(),
  executedAmount: integer().notNull(),
  progress: real().notNull(),
  itemCount: integer().notNull(),
  propertyCount: integer().notNull(),
  lastProgressAt: text(),
  updatedAt: text().notNull(),
  /** A removed download or an ended access leaves this row, with no budget, to name the unsent work. */
  availability: text({ enum: ['downloaded', 'removed', 'accessEnded'] }).notNull(),
  downloadedAt: text().notNull(),
  refreshedAt: text().notNull(),
  cursor: text(),
  etag: text(),
});

export const houseModels = sqliteTable(
  'house_models',
  { projectId: text().notNull(), id: text().notNull(), name: text().notNull() },
  (table) => [primaryKey({ columns: [table.projectId, table.id] })],
);

export const properties = sqliteTable(
  'properties',
  {
    projectId: text().notNull(),
    id: text().notNull(),
    code: text().notNull(),
    description: text().notNull(),
    block: text().notNull(),
    modelId: text(),
    totalBudget: integer().notNull(),
    executedAmount: integer().notNull(),
    lastProgressAt: text(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.id] }),
    index('properties_in_order').on(table.projectId, table.sortKey),
  ],
);

export const budgetLines = sqliteTable(
  'budget_lines',
  {
    projectId: text().notNull(),
    id: text().notNull(),
    modelId: text(),
    propertyId: text(),
    position: integer().notNull(),
    code: text().notNull(),
    chapter: text().notNull(),
    description: text().notNull(),
    mode: text({ enum: PROGRESS_MODES }).notNull(),
    unit: text(),
    quantity: real().notNull(),
    unitPrice: real().notNull(),
    amount: integer().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.id] }),
    index('lines_by_owner').on(table.projectId, table.modelId, table.propertyId, table.position),
  ],
);

/** NULL equals nothing in a key, so General works are filed under the empty text. */
export const propertyKeyOf = (propertyId: string | null): string => propertyId ?? '';

/** Sparse: an item with no row is at 0. */
export const approvedValues = sqliteTable(
  'approved_values',
  {
    projectId: text().notNull(),
    propertyKey: text().notNull(),
    lineId: text().notNull(),
    value: real().notNull(),
    executedAmount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.propertyKey, table.lineId] })],
);

/** What awaits review on the server, from anyone. */
export const pendingValues = sqliteTable(
  'pending_values',
  {
    sessionId: text().notNull(),
    itemId: text().notNull(),
    projectId: text().notNull(),
    propertyKey: text().notNull(),
    value: real().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.itemId] }),
    index('pending_by_property').on(table.projectId, table.propertyKey),
  ],
);

/** Summed when a bundle is stored, so that opening a project reads no lines. */
export const chapterTotals = sqliteTable(
  'chapter_totals',
  {
    projectId: text().notNull(),
    chapter: text().notNull(),
    position: integer().notNull(),
    itemCount: integer().notNull(),
    totalBudget: integer().notNull(),
    executedAmount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.chapter] })],
);

export const approvedPhotos = sqliteTable(
  'approved_photos',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    sessionId: text().notNull(),
    itemId: text().notNull(),
    propertyId: text(),
    takenAt: text().notNull(),
    approvedAt: text().notNull(),
    progressAfter: real().notNull(),
    note: text().notNull(),
    /** Null until its preview is on the phone. */
    localPath: text(),
    byteSize: integer().notNull().default(0),
  },
  (table) => [
    index('approved_photos_by_date').on(table.projectId, table.approvedAt),
    index('approved_photos_by_item').on(table.projectId, table.itemId),
  ],
);
