import type { Property } from '@progress/api';
import { foldText, isStalled, propertyState, searchMatcher } from '@progress/domain';
import { Group, Select } from '@mantine/core';
import { useMemo, useState } from 'react';
import { ChoicePills } from '../../components/ChoicePills';
import { NoMatches } from '../../components/NoMatches';
import { Paged } from '../../components/Pager';
import { SearchBox } from '../../components/SearchBox';
import { useText } from '../../i18n';
import { PropertyTable, type PropertyActions } from './PropertyTable';

const STATES = ['all', 'notStarted', 'inProgress', 'stalled', 'complete'] as const;
type State = (typeof STATES)[number];

export function PropertyList({ properties, ...table }: PropertyActions & { properties: Property[] }) {
  const t = useText();
  const [search, setSearch] = useState('');
  const [block, setBlock] = useState<string | null>(null);
  const [state, setState] = useState<State>('all');
  const blocks = useMemo(
    () => [...new Set(properties.map((property) => property.block))].filter(Boolean),
    [properties],
  );

  const matches = searchMatcher(search);
  const found = properties.filter(
    (property) =>
      (block === null || property.block === block) &&
      matches(foldText(`${property.code} ${property.description}`)),
  );
  const inState = (wanted: State) =>
    found.filter((property) =>
      wanted === 'stalled'
        ? isStalled(property, table.nowMs)
        : wanted === 'all' || propertyState(property) === wanted,
    );
  const shown = inState(state);

  return (
    <>
      <Group gap="sm">
        <SearchBox
          label={t('properties.search')}
          value={search}
          onChange={setSearch}
          flex="1 1 160px"
          maw={320}
        />
        {blocks.length > 1 && (
          <Select
            aria-label={t('properties.block')}
            placeholder={t('properties.block')}
            w={130}
            searchable
            clearable
            clearButtonProps={{ 'aria-label': t('common.clear') }}
            limit={100}
            data={blocks}
            value={block}
            onChange={setBlock}
          />
        )}
        <ChoicePills
          value={state}
          onChange={setState}
          options={STATES.map((value) => ({
            value,
            label: t(`properties.state.${value}`),
            count: inState(value).length,
          }))}
        />
      </Group>
      {shown.length === 0 ? (
        <NoMatches />
      ) : (
        <Paged key={[search, block, state].join()} rows={shown}>
          {(rows) => <PropertyTable properties={rows} {...table} />}
        </Paged>
      )}
    </>
  );
}
