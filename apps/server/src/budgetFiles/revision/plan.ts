import type { BudgetImport, ImportLine, NewLine } from '@progress/api';
import { checkItemEdit, executedAt, priceLine, type EditRefusal } from '@progress/domain';
import { startedItems } from '../../budgets/approvedWork';
import { liveLines } from '../../budgets/lineRows';
import type { Database, LineRow } from '../../database/tables';
import { sumOf } from '../../ledger/ledger';
import { cellText, textCell } from '../files/cells';
import { matchLines } from './matchLines';
import { Owners, type Owner } from './owners';

export type Terms = NewLine & { amount: number };

/** What an import does to one line. With a refusal, the line stays as it is. */
export interface Step {
  owner: Owner;
  before: LineRow | null;
  after: Terms | null;
  executedChange: number;
  refusal: EditRefusal | null;
}

export interface Plan {
  owners: Owners;
  /** The file's lines in its order, then the lines that it no longer has. */
  steps: Step[];
}

export const TERMS = ['code', 'chapter', 'description', 'mode', 'unit', 'quantity', 'unitPrice'] as const;

/** A spreadsheet cell keeps neither the kind of a line break nor invisible characters, and losing them is no edit. */
const readsAs = (stored: string, read: string) => stored === read || cellText(textCell(stored)) === read;

function termsOf(line: ImportLine, before: LineRow | undefined): Terms {
  const mode = before && !line.modeChosen ? before.mode : line.mode;
  const priced = priceLine({ mode, unit: line.unit, quantity: line.quantity, unitPrice: line.unitPrice });
  // "M2" for "m2" is not a new unit, and must not hold up a line that has progress.
  if (before?.unit && priced.unit?.toLowerCase() === before.unit.toLowerCase()) priced.unit = before.unit;
  const text = (term: 'code' | 'chapter' | 'description') =>
    before && readsAs(before[term], line[term]) ? before[term] : line[term];
  const { unit, quantity, unitPrice, amount } = priced;
  const [code, chapter, description] = [text('code'), text('chapter'), text('description')];
  return { code, chapter, description, mode, unit, quantity, unitPrice, amount };
}

async function storedLines(db: Database, projectId: string, owners: Owners, scope: Set<Owner>) {
  const rows = await liveLines(db, projectId).selectAll().orderBy('position').execute();
  return rows
    .map((row) => Object.assign(row, { ownerKey: owners.byId(row).key }))
    .filter((row) => scope.has(owners.byId(row)));
}

/** A revision reaches only the owners that it names, so one lot's budget never removes another's. */
function place(request: BudgetImport, owners: Owners) {
  const target = (request.modelId ?? request.propertyId) ? owners.byId(request) : undefined;
  const listed = target ? [] : request.lots.map((lot) => owners.lot(lot));
  const incoming = request.lines.map((line) => {
    const owner = target ?? owners.namedBy(line);
    return Object.assign(line, { owner, ownerKey: owner.key });
  });
  // A file that lists the properties is an export, which speaks for the whole project.
  const whole = listed.length > 0 ? [owners.project, ...listed] : [];
  return { incoming, scope: new Set([...whole, ...incoming.map(({ owner }) => owner)]) };
}

export async function planImport(db: Database, projectId: string, request: BudgetImport): Promise<Plan> {
  const owners = await Owners.of(db, projectId);
  const { incoming, scope } = place(request, owners);
  const stored = request.action === 'revise' ? await storedLines(db, projectId, owners, scope) : [];
  const pairs = matchLines(stored, incoming);
  const approved = await startedItems(
    db,
    projectId,
    stored.map((line) => line.id),
  );

  function step(owner: Owner, before: LineRow | null, after: Terms | null): Step {
    const items = (before && approved.get(before.id)) ?? [];
    const furthest = items[0]?.approvedValue;
    if (!before || !furthest) return { owner, before, after, refusal: null, executedChange: 0 };
    const owned = (terms: Terms) => ({ ...terms, propertyId: owner.propertyId });
    const refusal = checkItemEdit(owned(before), after && owned(after), furthest);
    const executedChange =
      refusal || !after
        ? 0
        : sumOf(items, (item) => executedAt(after, item.approvedValue) - item.executedAmount);
    return { owner, before, after, refusal, executedChange };
  }

  const matched = new Set(pairs.values());
  const steps = [
    ...incoming.map((line) => step(line.owner, pairs.get(line) ?? null, termsOf(line, pairs.get(line)))),
    ...stored.filter((line) => !matched.has(line)).map((line) => step(owners.byId(line), line, null)),
  ];
  return { owners, steps };
}
