import { and, eq, gt, inArray, isNull, ne, notInArray } from 'drizzle-orm';
import type { Reader } from '@/db/database';
import { entries, pendingValues, propertyKeyOf, serverCopies, sessions } from '@/db/schema';

/**
 * Each item's values that await review or sending. A session counts once: as the server has it
 * where the last refresh saw it there, and otherwise as the phone has it.
 */
export async function readPendingValues(
  db: Reader,
  projectId: string,
  propertyId: string | null,
  exceptSessionId = '',
): Promise<Map<string, number[]>> {
  const rows = await db
    .select({ itemId: pendingValues.itemId, value: pendingValues.value })
    .from(pendingValues)
    .where(
      and(
        eq(pendingValues.projectId, projectId),
        eq(pendingValues.propertyKey, propertyKeyOf(propertyId)),
        ne(pendingValues.sessionId, exceptSessionId),
      ),
    )
    .unionAll(
      db
        .select({ itemId: entries.budgetItemId, value: entries.value })
        .from(sessions)
        .innerJoin(entries, eq(entries.sessionId, sessions.id))
        .where(
          and(
            eq(sessions.projectId, projectId),
            inArray(sessions.status, ['ready', 'sending', 'sent']),
            propertyId === null ? isNull(sessions.propertyId) : eq(sessions.propertyId, propertyId),
            ne(sessions.id, exceptSessionId),
            isNull(sessions.sentAmount),
            notInArray(sessions.id, db.select({ id: pendingValues.sessionId }).from(pendingValues)),
            notInArray(sessions.id, db.select({ id: serverCopies.sessionId }).from(serverCopies)),
            gt(entries.value, 0),
          ),
        ),
    );

  const byItem = new Map<string, number[]>();
  for (const { itemId, value } of rows) byItem.set(itemId, [...(byItem.get(itemId) ?? []), value]);
  return byItem;
}
