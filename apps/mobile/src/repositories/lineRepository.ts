import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Reader } from '@/db/database';
import { approvedValues, budgetLines, properties, propertyKeyOf } from '@/db/schema';

/** The lines that belong to a property itself, not to its model. Null is General works. */
export const ownLines = (projectId: string, propertyId: string | null): SQL | undefined =>
  and(
    eq(budgetLines.projectId, projectId),
    isNull(budgetLines.modelId),
    propertyId === null ? isNull(budgetLines.propertyId) : eq(budgetLines.propertyId, propertyId),
  );

function modelLines(db: Reader, projectId: string, propertyId: string): SQL | undefined {
  const model = db
    .select({ id: properties.modelId })
    .from(properties)
    .where(and(eq(properties.projectId, projectId), eq(properties.id, propertyId)));
  return and(
    eq(budgetLines.projectId, projectId),
    eq(budgetLines.modelId, model),
    isNull(budgetLines.propertyId),
  );
}

/** Reads a property's lines in budget order: its model's, then its own. */
export async function acrossOwners<Row>(
  db: Reader,
  projectId: string,
  propertyId: string | null,
  read: (owner: SQL | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  const [ofModel, own] = await Promise.all([
    propertyId === null ? [] : read(modelLines(db, projectId, propertyId)),
    read(ownLines(projectId, propertyId)),
  ]);
  return [...ofModel, ...own];
}

/** Joins a line to what is approved of it at one property. */
export const approvedOfLine = (projectId: string, propertyId: string | null): SQL | undefined =>
  and(
    eq(approvedValues.projectId, projectId),
    eq(approvedValues.propertyKey, propertyKeyOf(propertyId)),
    eq(approvedValues.lineId, budgetLines.id),
  );
