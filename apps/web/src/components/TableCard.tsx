import { Box, Card, Table } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  /** Below this width the table scrolls sideways, by keyboard too. */
  minWidth?: number;
  /** In a narrow window it stacks each row's cells, which then need a `data-label`. */
  stacked?: boolean;
  children: ReactNode;
}

export function TableCard({ label, minWidth = 640, stacked, children }: Props) {
  return (
    <Card padding="xs">
      <Box role="group" aria-label={label} tabIndex={0} pos="relative" style={{ overflowX: 'auto' }}>
        <Table
          aria-label={label}
          miw={stacked ? { sm: minWidth } : minWidth}
          className={stacked ? 'stacked' : undefined}
        >
          {children}
        </Table>
      </Box>
    </Card>
  );
}
