export const PROJECT_TYPES = ['housing', 'remodel', 'infrastructure', 'other'] as const;
export type ProjectType = (typeof PROJECT_TYPES)[number];

/** What a project's properties are called, as a translation key. */
export function propertyKind(type: ProjectType): 'lot' | 'section' | 'property' {
  if (type === 'housing') return 'lot';
  return type === 'infrastructure' ? 'section' : 'property';
}

const STALLED_AFTER_DAYS = 14;
const DAY_MS = 86_400_000;

export interface PropertyStanding {
  totalBudget: number;
  executedAmount: number;
  /** When progress was last approved on it. */
  lastProgressAt: string | null;
}
export type PropertyState = 'notStarted' | 'inProgress' | 'complete';

export function propertyState({ totalBudget, executedAmount }: PropertyStanding): PropertyState {
  if (executedAmount <= 0) return 'notStarted';
  return executedAmount >= totalBudget ? 'complete' : 'inProgress';
}

/** Begun, unfinished, and with nothing approved for two weeks. */
export function isStalled(property: PropertyStanding, nowMs: number): boolean {
  if (property.lastProgressAt === null || propertyState(property) !== 'inProgress') return false;
  return nowMs - Date.parse(property.lastProgressAt) >= STALLED_AFTER_DAYS * DAY_MS;
}

/** The block that a code implies: "A" for "A-012", "02-08" for "02-08-02". */
export function blockOfCode(code: string): string {
  const withoutLot = code.replace(/\d+[a-z]?$/i, '');
  return withoutLot === code ? '' : withoutLot.replace(/[\s\-_./]+$/, '');
}
