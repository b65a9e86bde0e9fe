import type { BudgetPreview, FileItem } from '@progress/api';
import { useMemo } from 'react';
import { useText } from '../../i18n';
import { CountedTabs } from './CountedTabs';
import { ItemsTable } from './ItemsTable';
import { ChapterTable, chapterTotals, NoticeTable, SkippedTable } from './RowTables';

interface Props {
  preview: BudgetPreview;
  /** The preview's items, with the modes that the user chose. */
  items: FileItem[];
  currency: string;
  onChange: (items: FileItem[]) => void;
}

export function PreviewTabs({ preview, items, currency, onChange }: Props) {
  const t = useText();
  const { skipped, notices } = preview;
  const chapters = useMemo(() => chapterTotals(preview.items), [preview]);
  return (
    <CountedTabs
      tabs={{
        items: {
          label: t('importing.tab.items'),
          count: items.length,
          panel: <ItemsTable items={items} currency={currency} onChange={onChange} />,
        },
        chapters: {
          label: t('importing.tab.chapters'),
          count: chapters.filter(({ chapter }) => chapter).length,
          panel: <ChapterTable rows={chapters} currency={currency} />,
        },
        skipped: {
          label: t('importing.tab.skipped'),
          count: skipped.length,
          panel: <SkippedTable rows={skipped} />,
        },
        notices: {
          label: t('importing.tab.notices'),
          count: notices.length,
          panel: <NoticeTable rows={notices} currency={currency} />,
        },
      }}
    />
  );
}
