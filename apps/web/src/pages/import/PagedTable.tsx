import { Group, Pagination, Stack, Table } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { TableCard } from '../../components/TableCard';
import { useText } from '../../i18n';

export interface TableColumn<Row> {
  heading: string;
  cell: (row: Row) => ReactNode;
  isFigure?: boolean;
  /** It names its row, and heads it where a narrow window stacks the cells. */
  isName?: boolean;
}

interface Props<Row> {
  label: string;
  rows: Row[];
  columns: TableColumn<Row>[];
  minWidth?: number;
}

const PAGE_ROWS = 10;

/** A table of rows that are all at hand, however many. */
export function PagedTable<Row>({ label, rows, columns, minWidth }: Props<Row>) {
  const t = useText();
  const [wanted, setPage] = useState(1);
  const pages = Math.ceil(rows.length / PAGE_ROWS);
  const page = Math.max(1, Math.min(wanted, pages));
  const classOf = ({ isFigure }: TableColumn<Row>) => (isFigure ? 'figure' : undefined);
  return (
    <Stack gap="xs">
      <TableCard label={label} minWidth={minWidth} stacked>
        <Table.Thead>
          <Table.Tr>
            {columns.map((column) => (
              <Table.Th key={column.heading} className={classOf(column)}>
                {column.heading}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.slice((page - 1) * PAGE_ROWS, page * PAGE_ROWS).map((row, index) => (
            <Table.Tr key={index}>
              {columns.map((column) => (
                <Table.Td
                  key={column.heading}
                  className={column.isName ? 'row-name' : classOf(column)}
                  data-label={column.isName ? undefined : column.heading}
                >
                  {column.cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </TableCard>
      {pages > 1 && (
        <Group justify="center">
          <Pagination
            size="sm"
            total={pages}
            value={page}
            onChange={setPage}
            getControlProps={(control) => ({
              'aria-label': control === 'next' ? t('importing.nextPage') : t('importing.previousPage'),
            })}
          />
        </Group>
      )}
    </Stack>
  );
}
