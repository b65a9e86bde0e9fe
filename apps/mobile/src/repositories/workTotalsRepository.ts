import { combinePending, entryOutcome, lineIdOf, type SessionStatus } from '@progress/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import { isAmong } from '@/db/bulk';
import type { Reader } from '@/db/database';
import { approvedValues, budgetLines, entries, propertyKeyOf, sessions } from '@/db/schema';

export interface WorkTotal {
  sessions: number;
  amount: number;
}

/** What the user's sessions that await review would execute together, with no progress counted twice. */
async function awaitingAmount(db: Reader, projectId: string): Promise<number> {
  const waiting = await db
    .select({ propertyId: sessions.propertyId, itemId: entries.budgetItemId, value: entries.value })
    .from(sessions)
    .innerJoin(entries, eq(entries.sessionId, sessions.id))
    .where(and(eq(sessions.projectId, projectId), eq(sessions.status, 'sent')));
  if (waiting.length === 0) return 0;

  const byItem = new Map<string, { lineId: string; propertyKey: string; values: number[] }>();
  for (const { propertyId, itemId, value } of waiting) {
    const values = [...(byItem.get(itemId)?.values ?? []), value];
    byItem.set(itemId, { lineId: lineIdOf(itemId), propertyKey: propertyKeyOf(propertyId), values });
  }
  const items = [...byItem.values()];
  const lineIds = items.map((item) => item.lineId);
  const propertyKeys = items.map((item) => item.propertyKey);
  const [lines, approved] = await Promise.all([
    db
      .select({
        id: budgetLines.id,
        mode: budgetLines.mode,
        quantity: budgetLines.quantity,
        amount: budgetLines.amount,
      })
      .from(budgetLines)
      .where(and(eq(budgetLines.projectId, projectId), isAmong(budgetLines.id, lineIds))),
    db
      .select()
      .from(approvedValues)
      .where(
        and(
          eq(approvedValues.projectId, projectId),
          isAmong(approvedValues.propertyKey, propertyKeys),
          isAmong(approvedValues.lineId, lineIds),
        ),
      ),
  ]);
  const lineById = new Map(lines.map((line) => [line.id, line]));
  const approvedOf = new Map(approved.map((row) => [`${row.propertyKey} ${row.lineId}`, row.value]));

  return items.reduce((total, { lineId, propertyKey, values }) => {
    const line = lineById.get(lineId);
    if (!line) return total;
    const approvedValue = approvedOf.get(`${propertyKey} ${lineId}`) ?? 0;
    return total + entryOutcome({ ...line, approvedValue }, combinePending(line.mode, values)).executedAmount;
  }, 0);
}

/** The user's own work in money. Approved work counts as executed; the rest as estimated. */
export async function readWorkTotals(db: Reader, projectId: string) {
  const [groups, awaiting] = await Promise.all([
    db
      .select({
        status: sessions.status,
        sessions: count(),
        sent: sql<number>`coalesce(sum(coalesce(${sessions.sentAmount},
          (select sum(own.executed_amount) from ${entries} own where own.session_id = sessions.id))), 0)`,
        executed: sql<number>`sum(${sessions.executedAmount})`,
      })
      .from(sessions)
      .where(eq(sessions.projectId, projectId))
      .groupBy(sessions.status),
    awaitingAmount(db, projectId),
  ]);
  const totalOf = (figure: 'sent' | 'executed', ...statuses: SessionStatus[]): WorkTotal =>
    groups
      .filter(({ status }) => statuses.includes(status))
      .reduce(
        (total, group) => ({
          sessions: total.sessions + group.sessions,
          amount: total.amount + group[figure],
        }),
        { sessions: 0, amount: 0 },
      );
  return {
    unsent: totalOf('sent', 'ready', 'sending'),
    awaiting: { ...totalOf('sent', 'sent'), amount: awaiting },
    approved: totalOf('executed', 'approved'),
    rejected: totalOf('sent', 'rejected'),
    sent: totalOf('sent', 'sent', 'approved', 'rejected'),
  };
}

export type WorkTotals = Awaited<ReturnType<typeof readWorkTotals>>;
