import type { FileItem, RowNotice, SkippedRow } from '@progress/api';
import { Text } from '@mantine/core';
import { useMemo } from 'react';
import { useFormat, useText } from '../../i18n';
import { PagedTable } from './PagedTable';

/** Rows that any budget has. The others may be items that the user meant to import. */
const EXPECTED: SkippedRow['reason'][] = [
  'title',
  'heading',
  'note',
  'subtotal',
  'markup',
  'breakdown',
  'measurement',
];
export const needsALook = ({ reason }: SkippedRow): boolean => !EXPECTED.includes(reason);

export function SkippedTable({ rows }: { rows: SkippedRow[] }) {
  const t = useText();
  const ordered = useMemo(
    () => [...rows.filter(needsALook), ...rows.filter((row) => !needsALook(row))],
    [rows],
  );
  return (
    <PagedTable
      label={t('importing.tab.skipped')}
      rows={ordered}
      minWidth={480}
      columns={[
        { heading: t('importing.row'), cell: ({ row }) => row },
        { heading: t('importing.content'), cell: ({ text }) => text, isName: true },
        {
          heading: t('importing.why'),
          cell: (row) => (
            <Text inherit c={needsALook(row) ? 'yellow' : 'dimmed'} fw={needsALook(row) ? 600 : undefined}>
              {t(`importing.skipped.${row.reason}`)}
            </Text>
          ),
        },
      ]}
    />
  );
}

export function NoticeTable({ rows, currency }: { rows: RowNotice[]; currency: string }) {
  const t = useText();
  const { money } = useFormat();
  return (
    <PagedTable
      label={t('importing.tab.notices')}
      rows={rows}
      columns={[
        { heading: t('importing.row'), cell: ({ row }) => row },
        { heading: t('terms.item'), cell: ({ text }) => text, isName: true },
        {
          heading: t('importing.why'),
          cell: ({ reason, statedAmount }) =>
            t(`importing.notice.${reason}`, { stated: money(statedAmount ?? 0, currency) }),
        },
        { heading: t('terms.amount'), cell: ({ amount }) => money(amount, currency), isFigure: true },
      ]}
    />
  );
}

export function chapterTotals(items: FileItem[]) {
  const totals = new Map<string, { chapter: string; count: number; amount: number }>();
  for (const { chapter, amount } of items) {
    const total = totals.get(chapter) ?? { chapter, count: 0, amount: 0 };
    totals.set(chapter, { chapter, count: total.count + 1, amount: total.amount + amount });
  }
  return [...totals.values()];
}

export function ChapterTable({
  rows,
  currency,
}: {
  rows: ReturnType<typeof chapterTotals>;
  currency: string;
}) {
  const t = useText();
  const { money, number } = useFormat();
  return (
    <PagedTable
      label={t('importing.tab.chapters')}
      rows={rows}
      minWidth={420}
      columns={[
        { heading: t('terms.chapter'), cell: ({ chapter }) => chapter || t('terms.noChapter'), isName: true },
        { heading: t('importing.tab.items'), cell: ({ count }) => number(count), isFigure: true },
        { heading: t('terms.amount'), cell: ({ amount }) => money(amount, currency), isFigure: true },
      ]}
    />
  );
}
