import type { NewLine } from '@progress/api';
import { Stack } from '@mantine/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useText } from '../../i18n';
import { BudgetReading } from './BudgetReading';
import { PastedCells } from './PastedCells';
import { PreviewTabs } from './PreviewTabs';
import { PreviewTotals } from './PreviewTotals';
import { ReadingStatus } from './ReadingStatus';
import { useBudgetPreview } from './useBudgetPreview';
import { useChosenModes } from './useChosenModes';

interface Props {
  currency: string;
  /** Null while there is pasted text that cannot be used yet; empty while there is none. */
  onChange: (items: NewLine[] | null) => void;
}

const NOTHING: NewLine[] = [];

export function PastedQuote({ currency, onChange }: Props) {
  const t = useText();
  const file = useBudgetPreview(currency);
  const { preview } = file;
  const [items, setItems] = useChosenModes(preview);
  const [isTyping, setTyping] = useState(false);

  const isSettled = !file.isReading && preview?.questions.length === 0;
  const read = file.hasSource ? (isSettled && items) || null : NOTHING;
  const usable = isTyping ? null : read;
  const report = useEffectEvent(onChange);
  useEffect(() => report(usable), [usable]);

  return (
    <Stack gap="sm">
      <PastedCells
        label={t('importing.quote')}
        hint={t('importing.quoteHint')}
        onEdit={() => setTyping(true)}
        onCells={(cells) => {
          file.open(cells);
          setTyping(false);
        }}
      />
      <ReadingStatus file={file} />
      {preview && <BudgetReading file={file} preview={preview} />}
      {preview && items && preview.questions.length === 0 && (
        <>
          <PreviewTotals preview={preview} currency={currency} />
          <PreviewTabs preview={preview} items={items} currency={currency} onChange={setItems} />
        </>
      )}
    </Stack>
  );
}
