import { memo } from 'react';
import { FilterPills } from '@/components/shared/FilterPills';
import { useText } from '@/i18n/useText';
import { useDraftStore } from '@/store/draftStore';
import { draftTotals, type DraftContents } from './draftFields';

const FILTERS = ['all', 'remaining', 'changed', 'complete'] as const;
export type ItemFilter = (typeof FILTERS)[number];

interface Props {
  contents: DraftContents;
  completeCount: number;
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export const ItemFilters = memo(function ItemFilters({ contents, completeCount, filter, onChange }: Props) {
  const t = useText();
  const changed = useDraftStore(({ inputs }) => draftTotals(contents, inputs).touchedIds.size);
  const all = contents.items.size;
  const counts = { all, remaining: all - completeCount, changed, complete: completeCount };
  return (
    <FilterPills
      options={FILTERS.map((value) => ({ value, label: t(`capture.filter.${value}`), count: counts[value] }))}
      value={filter}
      onChange={onChange}
    />
  );
});
