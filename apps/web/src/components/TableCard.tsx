import { Box, Card, Table } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  /** Below this width the table scrolls sideways, by keyboard too. */
  minWidth?: number;
  children: ReactNode;
}

export function TableCard({ label, minWidth = 640, children }: Props) {
  return (
    <Card padding="xs">
      <Box role="group" aria-label={label} tabIndex={0} pos="relative" style={{ overflowX: 'auto' }}>
        <Table aria-label={label} miw={minWidth}>
          {children}
        </Table>
      </Box>
    </Card>
  );
}
