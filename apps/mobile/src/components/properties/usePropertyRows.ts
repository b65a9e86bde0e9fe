import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { LocalProperty } from '@/db/schema';
import { spacing } from '@/theme/tokens';
import { gridRows, groupByBlock, listRows, sortIntoStates, type PropertyFilters } from './propertyRows';

const LETTER_WIDTH = 9.5;
const MIN_CELL_WIDTH = 72;
const GRID_FROM = { properties: 13, columns: 3 };

/** Filters the properties and lays them out. Many lots with short codes start as a grid. */
export function usePropertyRows(
  properties: readonly LocalProperty[],
  { query, block, state }: PropertyFilters,
  suitsGrid: boolean,
) {
  const [nowMs] = useState(Date.now);
  const [chosenGrid, chooseGrid] = useState<boolean>();
  const { width, fontScale } = useWindowDimensions();

  const blocks = useMemo(() => [...groupByBlock(properties).keys()], [properties]);
  const longestCode = useMemo(
    () => properties.reduce((most, { code }) => Math.max(most, code.length), 0),
    [properties],
  );
  const cellWidth = Math.max(MIN_CELL_WIDTH, longestCode * LETTER_WIDTH + spacing.sm) * fontScale;
  const columns = Math.max(Math.floor((width - 2 * spacing.lg + spacing.sm) / (cellWidth + spacing.sm)), 2);
  const isGrid =
    chosenGrid ?? (suitsGrid && properties.length >= GRID_FROM.properties && columns >= GRID_FROM.columns);

  const states = useMemo(
    () => sortIntoStates(properties, { query, block }, nowMs),
    [properties, query, block, nowMs],
  );
  const rows = useMemo(
    () => (isGrid ? gridRows(states[state], columns) : listRows(states[state])),
    [states, state, isGrid, columns],
  );
  return { rows, states, blocks, columns, isGrid, chooseGrid, nowMs };
}
