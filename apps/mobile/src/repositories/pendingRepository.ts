import { outdatedReason, type Pricing } from '@progress/domain';
import { and, eq, gt, inArray, isNull, ne, notInArray, sql } from 'drizzle-orm';
import type { Reader } from '@/db/database';
import { entries, pendingValues, propertyKeyOf, serverCopies, sessions } from '@/db/schema';

/** `mode` is null for a value from the server, which leaves out by itself those that no longer fit. */
export interface WaitingValue {
  value: number;
  mode: Pricing['mode'] | null;
  unit: string | null;
}

/** A value captured in another mode or unit says nothing about the item as it is now. */
export function valuesThatFit(
  { mode, unit, quantity }: Omit<Pricing, 'unitPrice'>,
  waiting: readonly WaitingValue[] = [],
): number[] {
  const item = { mode, unit, quantity, propertyId: null };
  return waiting
    .filter((entry) => !entry.mode || !outdatedReason({ ...item, mode: entry.mode, unit: entry.unit }, item))
    .map(({ value }) => value);
}

/**
 * Each item's values that await review or sending. A session counts once: as the server has it
 * where the last refresh saw it there, and otherwise as the phone has it.
 */
export async function readPendingValues(
  db: Reader,
  projectId: string,
  propertyId: string | null,
  exceptSessionId = '',
): Promise<Map<string, WaitingValue[]>> {
  const rows = await db
    .select({
      itemId: pendingValues.itemId,
      value: pendingValues.value,
      mode: sql<WaitingValue['mode']>`null`,
      unit: sql<string | null>`null`,
    })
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
        .select({
          itemId: entries.budgetItemId,
          value: entries.value,
          mode: entries.mode,
          unit: entries.unit,
        })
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

  const byItem = new Map<string, WaitingValue[]>();
  for (const { itemId, ...waiting } of rows) byItem.set(itemId, [...(byItem.get(itemId) ?? []), waiting]);
  return byItem;
}
