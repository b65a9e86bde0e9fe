import type { Property } from '@progress/api';
import { foldText, searchMatcher } from '@progress/domain';
import { Group } from '@mantine/core';
import { useMemo, useState } from 'react';
import { NoMatches } from '../../components/NoMatches';
import { Paged } from '../../components/Pager';
import { PropertyGroupPills } from '../../components/PropertyGroupPills';
import { SearchBox } from '../../components/SearchBox';
import { FilterSelect } from '../../components/filters/FilterSelect';
import { inGroup, type PropertyGroup } from '../../components/propertyGroups';
import { useText } from '../../i18n';
import { PropertyTable, type PropertyActions } from './PropertyTable';

export function PropertyList({ properties, ...table }: PropertyActions & { properties: Property[] }) {
  const t = useText();
  const [search, setSearch] = useState('');
  const [block, setBlock] = useState<string | null>(null);
  const [state, setState] = useState<PropertyGroup>('all');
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
  const shown = inGroup(found, state, table.nowMs);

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
          <FilterSelect
            aria-label={t('properties.block')}
            placeholder={t('properties.block')}
            w={130}
            data={blocks}
            value={block}
            onChange={setBlock}
          />
        )}
        <PropertyGroupPills properties={found} nowMs={table.nowMs} value={state} onChange={setState} />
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
