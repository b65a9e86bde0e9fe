import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterPill } from '@/components/shared/FilterPill';
import { FilterPills } from '@/components/shared/FilterPills';
import { RoundButton } from '@/components/shared/RoundButton';
import { SearchField } from '@/components/shared/SearchField';
import { useText } from '@/i18n/useText';
import { spacing } from '@/theme/tokens';
import { blockName, BlockSheet } from './BlockSheet';
import { STATE_FILTERS, type PropertyFilters, type StateFilter } from './propertyRows';

interface Props {
  searchLabel: string;
  filters: PropertyFilters;
  onFilter: (filters: PropertyFilters) => void;
  states: Record<StateFilter, readonly unknown[]>;
  blocks: readonly string[];
  isGrid: boolean;
  onGrid: (isGrid: boolean) => void;
}

export function PropertyTools({ searchLabel, filters, onFilter, states, blocks, isGrid, onGrid }: Props) {
  const t = useText();
  const [choosingBlock, setChoosingBlock] = useState(false);
  const options = STATE_FILTERS.filter(
    (state) => states[state].length > 0 || state === 'all' || state === filters.state,
  ).map((state) => ({ value: state, label: t(`properties.filter.${state}`), count: states[state].length }));

  return (
    <View style={styles.tools}>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField
            label={searchLabel}
            value={filters.query}
            onChangeText={(query) => onFilter({ ...filters, query })}
          />
        </View>
        <RoundButton
          icon={isGrid ? 'list' : 'grid'}
          label={t(isGrid ? 'properties.showList' : 'properties.showGrid')}
          onPress={() => onGrid(!isGrid)}
        />
      </View>
      <FilterPills
        options={options}
        value={filters.state}
        onChange={(state) => onFilter({ ...filters, state })}
      >
        {blocks.length > 1 && (
          <FilterPill
            icon="chevron-down"
            label={filters.block === null ? t('properties.blocks') : blockName(t, filters.block)}
            chosen={filters.block !== null}
            onPress={() => setChoosingBlock(true)}
          />
        )}
      </FilterPills>
      {choosingBlock && (
        <BlockSheet
          blocks={blocks}
          chosen={filters.block}
          onClose={() => setChoosingBlock(false)}
          onChoose={(block) => {
            onFilter({ ...filters, block });
            setChoosingBlock(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
});
