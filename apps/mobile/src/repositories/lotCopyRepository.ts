import {
  lineIdOf,
  outdatedReason,
  overlapsPending,
  readTypedValue,
  remainingValue,
  type ValueRefusal,
} from '@progress/domain';
import { eq } from 'drizzle-orm';
import type { Reader } from '@/db/database';
import { entries, houseModels, type LocalEntry, type LocalProperty } from '@/db/schema';
import type { PassedFix } from '@/types/position';
import { listItems, listProperties, type LocalItem } from './budgetRepository';
import { entryText, findDraft, insertDraft, valueColumns, type DraftTools } from './draftRepository';
import { reviewDraft, type ChangedEntry } from './finishRepository';

/** What a draft's values would do on another lot. */
export interface LotPlan {
  lot: LocalProperty;
  /** Its house model, which explains values that find no item there. */
  modelName: string | undefined;
  /** A lot's own draft is never written over. */
  hasDraft: boolean;
  values: { item: LocalItem; text: string; executedAmount: number; overlaps: boolean }[];
  skipped: { entry: LocalEntry; reason: 'missing' | 'unchanged' | ValueRefusal }[];
}

const namingOf = ({ chapter, code, description }: LocalEntry | LocalItem) =>
  JSON.stringify([chapter, code, description]);

/** The same line of the same house model, or else the one item that is named alike. */
function counterparts(items: LocalItem[]) {
  const byLine = new Map(items.map((item) => [item.lineId, item]));
  const byName = new Map<string, LocalItem | null>();
  for (const item of items) byName.set(namingOf(item), byName.has(namingOf(item)) ? null : item);
  return (entry: LocalEntry) => byLine.get(lineIdOf(entry.budgetItemId)) ?? byName.get(namingOf(entry));
}

async function planLot(db: Reader, lot: LocalProperty, changed: ChangedEntry[], modelName?: string) {
  const { projectId, id: propertyId } = lot;
  const hasDraft = Boolean(await findDraft(db, { projectId, propertyId }));
  const plan: LotPlan = { lot, modelName, hasDraft, values: [], skipped: [] };
  if (hasDraft) return plan;
  const counterpartOf = counterparts(await listItems(db, projectId, propertyId));
  for (const { entry } of changed) {
    const item = counterpartOf(entry);
    const isTaken = plan.values.some((value) => value.item === item);
    if (!item || isTaken || outdatedReason({ ...entry, propertyId }, item)) {
      plan.skipped.push({ entry, reason: 'missing' });
      continue;
    }
    const text = entryText(entry);
    const typed = readTypedValue(item, text);
    if (typed.kind === 'change') {
      plan.values.push({
        item,
        text,
        executedAmount: typed.executedAmount,
        overlaps: overlapsPending(item, typed.value),
      });
    } else {
      const isRefused = typed.kind === 'refused' && remainingValue(item) > 0;
      plan.skipped.push({ entry, reason: isRefused ? typed.refusal : 'unchanged' });
    }
  }
  return plan;
}

export async function planLotCopies(
  db: Reader,
  sessionId: string,
  lotIds: readonly string[],
): Promise<LotPlan[]> {
  const review = await reviewDraft(db, sessionId);
  if (!review) return [];
  const chosen = new Set(lotIds);
  const lots = (await listProperties(db, review.project.id)).filter(({ id }) => chosen.has(id));
  const models = await db.select().from(houseModels).where(eq(houseModels.projectId, review.project.id));
  const modelOf = (lot: LocalProperty) => models.find(({ id }) => id === lot.modelId)?.name;
  return Promise.all(lots.map((lot) => planLot(db, lot, review.changed, modelOf(lot))));
}

/** Starts a draft on each lot that takes any of the values, and gives their ids. Notes and photos stay behind. */
export function copyToLots(tools: DraftTools, sourceId: string, lotIds: readonly string[], fix: PassedFix) {
  return tools.db.write(['sessions', 'entries'], async (tx) => {
    const sessionIds: string[] = [];
    for (const { lot, values } of await planLotCopies(tx, sourceId, lotIds)) {
      if (values.length === 0) continue;
      const sessionId = await insertDraft(tx, tools, { projectId: lot.projectId, propertyId: lot.id }, fix);
      for (const { item, text } of values) {
        const columns = valueColumns(tools, { sessionId, item, fix }, text);
        await tx.insert(entries).values({ id: tools.newId(), sessionId, budgetItemId: item.id, ...columns });
      }
      sessionIds.push(sessionId);
    }
    return sessionIds;
  });
}
