import { propertyState, searchMatcher } from '@progress/domain';
import type { LocalProperty } from '@/db/schema';
import { shownState, type ShownState } from './propertyLooks';

export const STATE_FILTERS = ['all', 'notStarted', 'inProgress', 'stalled', 'complete'] as const;
export type StateFilter = 'all' | ShownState;

export interface PropertyFilters {
  query: string;
  block: string | null;
  state: StateFilter;
}
export const NO_FILTERS: PropertyFilters = { query: '', block: null, state: 'all' };

/** The properties that match the search and the block, under each state. A stalled one is in progress too. */
export function sortIntoStates(
  properties: readonly LocalProperty[],
  { query, block }: Omit<PropertyFilters, 'state'>,
  nowMs: number,
): Record<StateFilter, LocalProperty[]> {
  const matches = searchMatcher(query);
  const all = properties.filter(
    (each) => (block === null || each.block === block) && matches(each.searchText),
  );
  const states: Record<StateFilter, LocalProperty[]> = {
    all,
    notStarted: [],
    inProgress: [],
    stalled: [],
    complete: [],
  };
  for (const property of all) {
    states[propertyState(property)].push(property);
    if (shownState(property, nowMs) === 'stalled') states.stalled.push(property);
  }
  return states;
}

export function groupByBlock(properties: readonly LocalProperty[]): Map<string, LocalProperty[]> {
  const blocks = new Map<string, LocalProperty[]>();
  for (const property of properties) {
    const members = blocks.get(property.block) ?? [];
    members.push(property);
    blocks.set(property.block, members);
  }
  return blocks;
}

export type PropertyRow =
  | { type: 'block'; key: string; block: string }
  | { type: 'cells'; key: string; properties: LocalProperty[] }
  | { type: 'card'; key: string; property: LocalProperty };

export const listRows = (properties: readonly LocalProperty[]): PropertyRow[] =>
  properties.map((property) => ({ type: 'card', key: property.id, property }));

export function gridRows(properties: readonly LocalProperty[], columns: number): PropertyRow[] {
  const blocks = groupByBlock(properties);
  // Codes that share no block would otherwise give every cell a heading of its own.
  const groups = blocks.size <= properties.length / 2 ? blocks : new Map([['', [...properties]]]);
  const rows: PropertyRow[] = [];
  for (const [block, members] of groups) {
    if (groups.size > 1) rows.push({ type: 'block', key: `block ${block}`, block });
    for (let start = 0; start < members.length; start += columns) {
      rows.push({
        type: 'cells',
        key: `${block} ${start}`,
        properties: members.slice(start, start + columns),
      });
    }
  }
  return rows;
}
