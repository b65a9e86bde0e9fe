import type { BudgetLine, Bundle } from '@progress/api';
import { executedAt, type ItemTerms } from '@progress/domain';
import { and, eq, sql } from 'drizzle-orm';
import { isAmong, putRows } from '@/db/bulk';
import type { Transaction } from '@/db/database';
import { approvedValues, budgetLines, chapterTotals, propertyKeyOf } from '@/db/schema';

/** Stores a bundle's approved values with what each executes, and prices again those whose line has changed. */
export async function storeApprovedValues(
  tx: Transaction,
  bundle: Bundle,
  changedLines: readonly BudgetLine[],
  onStored: (count: number) => void,
): Promise<void> {
  const projectId = bundle.project.id;
  const terms = new Map<string, ItemTerms>(changedLines.map((line) => [line.id, line]));
  const repriced =
    bundle.full || terms.size === 0
      ? []
      : await tx
          .select()
          .from(approvedValues)
          .where(
            and(eq(approvedValues.projectId, projectId), isAmong(approvedValues.lineId, [...terms.keys()])),
          );
  const stated = bundle.progress.flatMap(({ propertyId, lineIds, values }) =>
    lineIds.map((lineId, index) => ({
      propertyKey: propertyKeyOf(propertyId),
      lineId,
      value: values[index] ?? 0,
    })),
  );

  const unknown = [...new Set(stated.map(({ lineId }) => lineId))].filter((lineId) => !terms.has(lineId));
  const { id, mode, quantity, amount } = budgetLines;
  const earlierLines = await tx
    .select({ id, mode, quantity, amount })
    .from(budgetLines)
    .where(and(eq(budgetLines.projectId, projectId), isAmong(id, unknown)));
  for (const line of earlierLines) terms.set(line.id, line);

  await putRows(
    tx,
    approvedValues,
    [...repriced, ...stated],
    ({ propertyKey, lineId, value }) => {
      const line = terms.get(lineId);
      return { projectId, propertyKey, lineId, value, executedAmount: line ? executedAt(line, value) : 0 };
    },
    onStored,
  );
}

/** A model's line counts once for each lot of that model. */
export async function sumChapters(tx: Transaction, projectId: string): Promise<void> {
  await tx.delete(chapterTotals).where(eq(chapterTotals.projectId, projectId));
  await tx.run(sql`
    with lots as materialized (
      select model_id, count(*) as copies from properties where project_id = ${projectId} group by model_id
    )
    insert into chapter_totals (project_id, chapter, position, item_count, total_budget, executed_amount)
    select ${projectId}, chapter, min(position), sum(copies), sum(amount * copies), sum(executed)
    from (
      select line.chapter, line.position, line.amount, coalesce(lots.copies, 1) as copies, 0 as executed
      from budget_lines line left join lots on lots.model_id = line.model_id
      where line.project_id = ${projectId} and (line.model_id is null or lots.copies > 0)
      union all
      select line.chapter, null, 0, 0, approved.executed_amount
      from approved_values approved
      cross join budget_lines line on line.project_id = approved.project_id and line.id = approved.line_id
      where approved.project_id = ${projectId} and approved.executed_amount > 0
    )
    group by chapter`);
}
