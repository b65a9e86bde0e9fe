import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useText } from '../i18n';

interface Props {
  page: number;
  hasNext: boolean;
  onChange: (page: number) => void;
}

/** Pages count from 0. */
export function Pager({ page, hasNext, onChange }: Props) {
  const t = useText();
  if (page === 0 && !hasNext) return null;
  const turnTo = (next: number) => {
    onChange(next);
    window.scrollTo({ top: 0 });
  };
  return (
    <Group justify="center">
      <Button variant="default" disabled={page === 0} onClick={() => turnTo(page - 1)}>
        {t('common.previous')}
      </Button>
      <Text size="sm">{t('common.page', { number: page + 1 })}</Text>
      <Button variant="default" disabled={!hasNext} onClick={() => turnTo(page + 1)}>
        {t('common.next')}
      </Button>
    </Group>
  );
}

const PAGE_ROWS = 60;

/** Draws a long list a page at a time. Give it a new `key` when its filter changes. */
export function Paged<Row>({
  rows,
  children,
}: {
  rows: readonly Row[];
  children: (rows: Row[]) => ReactNode;
}) {
  const [wanted, setWanted] = useState(0);
  const lastPage = Math.max(Math.ceil(rows.length / PAGE_ROWS) - 1, 0);
  const page = Math.min(wanted, lastPage);
  return (
    <>
      {children(rows.slice(page * PAGE_ROWS, (page + 1) * PAGE_ROWS))}
      <Pager page={page} hasNext={page < lastPage} onChange={setWanted} />
    </>
  );
}
