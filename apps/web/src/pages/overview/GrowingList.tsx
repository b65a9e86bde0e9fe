import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useText } from '../../i18n';

const FIRST_ROWS = 6;
const MORE_ROWS = 30;

interface Props<Row> {
  rows: readonly Row[];
  empty: string;
  children: (row: Row) => ReactNode;
}

/** The first rows of a list that may hold thousands. */
export function GrowingList<Row>({ rows, empty, children }: Props<Row>) {
  const t = useText();
  const [shown, setShown] = useState(FIRST_ROWS);
  if (rows.length === 0) return <Text c="dimmed">{empty}</Text>;
  return (
    <div>
      {rows.slice(0, shown).map(children)}
      {rows.length > shown && (
        <Button variant="default" mt="xs" onClick={() => setShown(shown + MORE_ROWS)}>
          {t('common.showMore')}
        </Button>
      )}
    </div>
  );
}
