import { chapterTree } from '@progress/domain';
import { eq } from 'drizzle-orm';
import type { Reader } from '@/db/database';
import { properties, sessions } from '@/db/schema';
import { listChaptersOf } from './browseRepository';
import { hasGeneralWorks, readProject, readProperty } from './budgetRepository';
import { readProjectChapters } from './chapterRepository';
import { listApprovedPhotos } from './timelineRepository';
import { readWorkTotals } from './workTotalsRepository';

const LATEST_PHOTOS = { limit: 6 };

export async function readProjectFrame(db: Reader, projectId: string) {
  const [project, someSessions] = await Promise.all([
    readProject(db, projectId),
    db.select({ id: sessions.id }).from(sessions).where(eq(sessions.projectId, projectId)).limit(1),
  ]);
  return { project, hasSessions: someSessions.length > 0 };
}

/** It reads stored totals and never the budget's lines, so its cost does not grow with them. */
export async function readSummary(db: Reader, projectId: string) {
  const { id, code, totalBudget, executedAmount, lastProgressAt } = properties;
  const [chapters, photos, work, hasGeneral, standings] = await Promise.all([
    readProjectChapters(db, projectId),
    listApprovedPhotos(db, projectId, LATEST_PHOTOS),
    readWorkTotals(db, projectId),
    hasGeneralWorks(db, projectId),
    db
      .select({ id, code, totalBudget, executedAmount, lastProgressAt })
      .from(properties)
      .where(eq(properties.projectId, projectId))
      .orderBy(lastProgressAt),
  ]);
  const places = [...standings.slice(0, 2).map((property) => property.id), ...(hasGeneral ? [null] : [])];
  return {
    chapters,
    photos,
    work,
    /** The longest without progress first. */
    standings,
    /** Where every item is, if all are in one place, as in a remodel or for the buyer of one house. */
    onlyPropertyId: places.length === 1 ? places[0] : undefined,
  };
}

export type ProjectSummary = Awaited<ReturnType<typeof readSummary>>;

export async function readPlace(db: Reader, projectId: string, propertyId: string | null) {
  const [project, property] = await Promise.all([
    readProject(db, projectId),
    propertyId === null ? null : readProperty(db, projectId, propertyId),
  ]);
  return project && (property || propertyId === null) ? { project, property } : null;
}

export async function readPropertySummary(db: Reader, projectId: string, propertyId: string | null) {
  const [place, chapters, photos] = await Promise.all([
    readPlace(db, projectId, propertyId),
    listChaptersOf(db, projectId, propertyId),
    listApprovedPhotos(db, projectId, { ...LATEST_PHOTOS, propertyId }),
  ]);
  return place && { ...place, chapters: chapterTree(chapters), photos };
}
