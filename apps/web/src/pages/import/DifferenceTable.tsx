import type { BudgetComparison, Difference } from '@progress/api';
import { Text } from '@mantine/core';
import { useFormat, useText } from '../../i18n';
import { LineName } from './LineName';
import { PagedTable, type TableColumn } from './PagedTable';

interface Props {
  label: string;
  list: BudgetComparison['changed'];
  currency: string;
}
type Line = NonNullable<Difference['before']>;

/** One of a line's terms, with its former value struck out above it where it changes. */
function Term({ row: { before, after }, of }: { row: Difference; of: (line: Line) => string }) {
  const [was, is] = [before && of(before), after && of(after)];
  return (
    <>
      {was !== is && was && (
        <Text component="del" display="block" td="line-through" inherit c="dimmed">
          {was}
        </Text>
      )}
      {is}
    </>
  );
}

function Name({ row: { owner, before, after } }: { row: Difference }) {
  const t = useText();
  const line = after ?? before;
  const former = (['description', 'chapter', 'code'] as const).flatMap((term) =>
    before && after && before[term] !== after[term] ? before[term] || '—' : [],
  );
  return (
    <>
      {line && <LineName line={line} owner={owner} />}
      {former.length > 0 && (
        <Text size="xs" c="dimmed" lineClamp={2}>
          {t('importing.changes.formerly', { text: former.join(' · ') })}
        </Text>
      )}
    </>
  );
}

export function DifferenceTable({ label, list: { count, rows }, currency }: Props) {
  const t = useText();
  const format = useFormat();
  const term = (heading: string, of: (line: Line) => string, isFigure = true): TableColumn<Difference> => ({
    heading,
    isFigure,
    cell: (row) => <Term row={row} of={of} />,
  });
  const columns: TableColumn<Difference>[] = [
    { heading: t('terms.item'), cell: (row) => <Name row={row} />, isName: true },
    term(t('importing.budgetColumn.mode'), ({ mode }) => t(`terms.mode.${mode}`), false),
    term(t('terms.quantity'), ({ quantity, unit }) => format.quantity(quantity, unit)),
    term(t('terms.unitPrice'), ({ unitPrice }) => format.unitPrice(unitPrice, currency)),
    term(t('terms.amount'), ({ amount }) => format.money(amount, currency)),
  ];
  if (rows.some(({ executedChange }) => executedChange !== 0)) {
    columns.push({
      heading: t('terms.executed'),
      cell: (row) => format.moneyChange(row.executedChange, currency),
      isFigure: true,
    });
  }
  if (rows.some(({ refusal }) => refusal)) {
    columns.push({
      heading: t('importing.why'),
      cell: ({ after, refusal }) => refusal && t(`importing.changes.refusal.${after ? refusal : 'missing'}`),
    });
  }
  return (
    <>
      <PagedTable label={label} rows={rows} columns={columns} minWidth={720} />
      {count > rows.length && (
        <Text size="sm" c="dimmed" mt="xs">
          {t('importing.changes.firstOnly', { shown: rows.length, total: count })}
        </Text>
      )}
    </>
  );
}
