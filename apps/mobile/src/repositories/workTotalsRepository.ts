import { combinePending, entryOutcome, lineIdOf, type SessionStatus } from '@progress/domain';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { isAmong } from '@/db/bulk';
import type { Reader } from '@/db/database';
import { approvedValues, budgetLines, entries, propertyKeyOf, sessions } from '@/db/schema';
import { valuesThatFit, type WaitingValue } from './pendingRepository';

interface WorkTotal {
  sessions: number;
  amount: number;
}

interface Claims {
  lineId: string;
  propertyKey: string;
  sent: WaitingValue[];
  unsent: WaitingValue[];
}

/**
 * What the user's sessions that await review would execute together, and what the Ready ones would add
 * to that, with no progress counted twice.
 */
async function pendingAmounts(db: Reader, projectId: string) {
  const amounts = { awaiting: 0, unsent: 0 };
  const waiting = await db
    .select({
      status: sessions.status,
      propertyId: sessions.propertyId,
      itemId: entries.budgetItemId,
      value: entries.value,
      mode: entries.mode,
      unit: entries.unit,
    })
    .from(sessions)
    .innerJoin(entries, eq(entries.sessionId, sessions.id))
    .where(and(eq(sessions.projectId, projectId), inArray(sessions.status, ['ready', 'sending', 'sent'])));
  if (waiting.length === 0) return amounts;

  const byItem = new Map<string, Claims>();
  for (const { status, propertyId, itemId, ...entry } of waiting) {
    const claims = byItem.get(itemId) ?? {
      lineId: lineIdOf(itemId),
      propertyKey: propertyKeyOf(propertyId),
      sent: [],
      unsent: [],
    };
    claims[status === 'sent' ? 'sent' : 'unsent'].push(entry);
    byItem.set(itemId, claims);
  }
  const items = [...byItem.values()];
  const lineIds = items.map((item) => item.lineId);
  const propertyKeys = items.map((item) => item.propertyKey);
  const [lines, approved] = await Promise.all([
    db
      .select({
        id: budgetLines.id,
        mode: budgetLines.mode,
        unit: budgetLines.unit,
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

  for (const { lineId, propertyKey, sent, unsent } of items) {
    const line = lineById.get(lineId);
    if (!line) continue;
    const approvedValue = approvedOf.get(`${propertyKey} ${lineId}`) ?? 0;
    const worth = (values: WaitingValue[]) =>
      entryOutcome({ ...line, approvedValue }, combinePending(line.mode, valuesThatFit(line, values)))
        .executedAmount;
    amounts.awaiting += worth(sent);
    amounts.unsent += worth([...sent, ...unsent]) - worth(sent);
  }
  return amounts;
}

/** The user's own work in money. Approved work counts as executed; the rest as estimated. */
export async function readWorkTotals(db: Reader, projectId: string) {
  const [groups, pending] = await Promise.all([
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
    pendingAmounts(db, projectId),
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
    unsent: { ...totalOf('sent', 'ready', 'sending'), amount: pending.unsent },
    awaiting: { ...totalOf('sent', 'sent'), amount: pending.awaiting },
    approved: totalOf('executed', 'approved'),
    rejected: totalOf('sent', 'rejected'),
    sent: totalOf('sent', 'sent', 'approved', 'rejected'),
  };
}

export type WorkTotals = Awaited<ReturnType<typeof readWorkTotals>>;
