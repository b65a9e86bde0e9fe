import type { Property } from '@progress/api';
import { foldText, searchMatcher } from '@progress/domain';
import { Button, Checkbox, Group, Input, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useText } from '../i18n';
import { SearchBox } from './SearchBox';

const BOXES_SHOWN = 150;

interface Props {
  properties: readonly Property[];
  value: readonly string[];
  onChange: (ids: string[]) => void;
  noteOf?: (property: Property) => string | undefined;
  error?: ReactNode;
}

/** Chooses among thousands: search for a block, then take every match at once. */
export function PropertyChecklist({ properties, value, onChange, noteOf, error }: Props) {
  const t = useText();
  const [search, setSearch] = useState('');
  const matches = searchMatcher(search);
  const found = properties.filter(({ code, block }) => matches(foldText(`${code} ${block}`)));
  const chosen = new Set(value);

  const choose = (some: readonly Property[], on: boolean) => {
    const next = new Set(value);
    some.forEach(({ id }) => (on ? next.add(id) : next.delete(id)));
    onChange([...next]);
  };

  return (
    <Stack gap="xs">
      <SearchBox
        label={t('properties.search')}
        value={search}
        onChange={setSearch}
        // Enter here means "search", and must not save the form around it.
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      />
      <Group gap="xs">
        <Button variant="default" size="xs" onClick={() => choose(found, true)}>
          {t('properties.chooseMatches', { count: found.length })}
        </Button>
        <Button variant="default" size="xs" onClick={() => choose(found, false)}>
          {t('properties.clearMatches')}
        </Button>
        <Text size="sm" c="dimmed" ml="auto" role="status">
          {t('properties.chosen', { count: chosen.size })}
        </Text>
      </Group>
      <Paper withBorder p="sm" mah={240} style={{ overflowY: 'auto' }}>
        <SimpleGrid minColWidth="min(100%, 7rem)" spacing="sm">
          {found.slice(0, BOXES_SHOWN).map((property) => (
            <Checkbox
              key={property.id}
              label={property.code}
              description={noteOf?.(property)}
              checked={chosen.has(property.id)}
              onChange={(event) => choose([property], event.currentTarget.checked)}
            />
          ))}
        </SimpleGrid>
        {found.length === 0 && (
          <Text size="sm" c="dimmed">
            {t('common.noMatches')}
          </Text>
        )}
        {found.length > BOXES_SHOWN && (
          <Text size="sm" c="dimmed" mt="sm">
            {t('properties.moreBySearch', { count: found.length - BOXES_SHOWN })}
          </Text>
        )}
      </Paper>
      {error && <Input.Error>{error}</Input.Error>}
    </Stack>
  );
}
