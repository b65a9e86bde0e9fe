import { lineIdOf } from '@progress/domain';
import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import { isAmong } from '@/db/bulk';
import type { Reader } from '@/db/database';
import { approvedPhotos, budgetLines, properties, type LocalApprovedPhoto } from '@/db/schema';

export interface DescribedPhoto extends LocalApprovedPhoto {
  description: string;
  propertyCode: string | null;
}

/** Approved photos, latest approval first: the whole project's, or with null those of General works. */
export async function listApprovedPhotos(
  db: Reader,
  projectId: string,
  { propertyId, limit }: { propertyId?: string | null; limit: number },
): Promise<DescribedPhoto[]> {
  const conditions = [eq(approvedPhotos.projectId, projectId)];
  if (propertyId === null) conditions.push(isNull(approvedPhotos.propertyId));
  if (propertyId) conditions.push(eq(approvedPhotos.propertyId, propertyId));
  const photos = await db
    .select({ ...getTableColumns(approvedPhotos), propertyCode: properties.code })
    .from(approvedPhotos)
    .leftJoin(
      properties,
      and(eq(properties.projectId, projectId), eq(properties.id, approvedPhotos.propertyId)),
    )
    .where(and(...conditions))
    .orderBy(
      desc(approvedPhotos.approvedAt),
      approvedPhotos.sessionId,
      approvedPhotos.itemId,
      approvedPhotos.takenAt,
    )
    .limit(limit);
  if (photos.length === 0) return [];

  const lineIds = photos.map(({ itemId }) => lineIdOf(itemId));
  const lines = await db
    .select({ id: budgetLines.id, description: budgetLines.description })
    .from(budgetLines)
    .where(and(eq(budgetLines.projectId, projectId), isAmong(budgetLines.id, lineIds)));
  const descriptions = new Map(lines.map(({ id, description }) => [id, description]));
  return photos.map((photo) => ({ ...photo, description: descriptions.get(lineIdOf(photo.itemId)) ?? '' }));
}
