import type { FileItem } from '@progress/api';
import { foldText, PROGRESS_MODES, searchMatcher, type ProgressMode } from '@progress/domain';
import { Button, Group, Menu, NativeSelect, Stack, TextInput } from '@mantine/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { ChevronDown } from 'react-feather';
import { useFormat, useText } from '../../i18n';
import { LineName } from './LineName';
import { PagedTable } from './PagedTable';

interface Props {
  items: FileItem[];
  currency: string;
  onChange: (items: FileItem[]) => void;
}

const searchText = ({ code, chapter, description, unit, propertyCode, modelName }: FileItem) =>
  foldText([code, chapter, description, unit, propertyCode, modelName].join(' '));

/** The items as read. A mode changes for one of them, or for all that a search finds. */
export function ItemsTable({ items, currency, onChange }: Props) {
  const t = useText();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const isSearching = search !== '';
  const texts = useMemo(() => (isSearching ? items.map(searchText) : null), [items, isSearching]);
  const found = useMemo(() => {
    const matches = searchMatcher(search);
    return texts ? items.filter((_, at) => matches(texts[at] ?? '')) : items;
  }, [items, texts, search]);
  const modes = PROGRESS_MODES.map((value) => ({ value, label: t(`terms.mode.${value}`) }));

  function setMode(chosen: FileItem[], mode: ProgressMode) {
    const changing = new Set(chosen);
    onChange(items.map((item) => (changing.has(item) ? { ...item, mode, modeChosen: true } : item)));
  }

  return (
    <Stack gap="xs">
      <Group gap="xs" justify="space-between">
        <TextInput
          type="search"
          flex="0 1 380px"
          aria-label={t('importing.search')}
          placeholder={t('importing.search')}
          value={typed}
          onChange={({ currentTarget }) => setTyped(currentTarget.value)}
          // Inside a form, Enter would otherwise submit it.
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        />
        <Menu>
          <Menu.Target>
            <Button
              variant="default"
              disabled={found.length === 0}
              rightSection={<ChevronDown size={16} aria-hidden />}
            >
              {t('importing.setMode', { count: found.length })}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {modes.map(({ value, label }) => (
              <Menu.Item key={value} onClick={() => setMode(found, value)}>
                {label}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      </Group>
      <PagedTable
        key={search}
        label={t('importing.tab.items')}
        rows={found}
        columns={[
          {
            heading: t('terms.item'),
            isName: true,
            cell: (item) => <LineName line={item} owner={item.propertyCode ?? item.modelName} />,
          },
          {
            heading: t('importing.budgetColumn.mode'),
            cell: (item) => (
              <NativeSelect
                size="xs"
                w={124}
                aria-label={t('importing.modeOf', { item: item.description })}
                data={modes}
                value={item.mode}
                onChange={({ currentTarget }) => setMode([item], currentTarget.value as ProgressMode)}
              />
            ),
          },
          {
            heading: t('terms.quantity'),
            cell: (item) => format.quantity(item.quantity, item.unit),
            isFigure: true,
          },
          {
            heading: t('terms.unitPrice'),
            cell: (item) => format.unitPrice(item.unitPrice, currency),
            isFigure: true,
          },
          { heading: t('terms.amount'), cell: (item) => format.money(item.amount, currency), isFigure: true },
        ]}
      />
    </Stack>
  );
}
