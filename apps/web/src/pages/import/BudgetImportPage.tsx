import { IMPORT_LIMITS } from '@progress/api';
import { Button, Card, Stack } from '@mantine/core';
import { useState } from 'react';
import { Link, useSearchParams } from 'react-router';
import { useProject } from '../../app/context';
import { PageHeader } from '../../components/PageHeader';
import { useText } from '../../i18n';
import { BudgetReading } from './BudgetReading';
import { budgetAddress, ImportReview } from './ImportReview';
import { PreviewTabs } from './PreviewTabs';
import { PreviewTotals } from './PreviewTotals';
import { ReadingStatus } from './ReadingStatus';
import { SourcePicker } from './SourcePicker';
import type { Target } from './TargetPicker';
import { useBudgetPreview } from './useBudgetPreview';
import { useChosenModes } from './useChosenModes';

export default function BudgetImportPage() {
  const t = useText();
  const { id, currency } = useProject();
  const [address] = useSearchParams();
  const [target, setTarget] = useState<Target>({
    action: 'revise',
    propertyId: address.get('propertyId') ?? undefined,
    modelId: address.get('modelId') ?? undefined,
  });
  const file = useBudgetPreview(currency);
  const { preview } = file;
  const [items, setItems] = useChosenModes(preview);
  const isReady = preview !== undefined && preview.items.length > 0 && preview.questions.length === 0;

  return (
    <Stack>
      <PageHeader order={2} title={t('importing.title')} hint={t('importing.hint')}>
        <Button component={Link} to={budgetAddress(id, target)} variant="default">
          {t('common.cancel')}
        </Button>
      </PageHeader>
      <Card>
        <Stack>
          <SourcePicker
            accept=".xlsx,.xlsm,.xls,.ods,.csv,.tsv,.txt,.bc3"
            formats=".xlsx, .xls, .csv, .bc3"
            mostRows={IMPORT_LIMITS.rows}
            onSource={file.open}
          />
          <ReadingStatus file={file} />
          {preview && <BudgetReading file={file} preview={preview} />}
          {preview?.questions.length === 0 && <PreviewTotals preview={preview} currency={currency} />}
        </Stack>
      </Card>
      {preview && items && (
        <PreviewTabs preview={preview} items={items} currency={currency} onChange={setItems} />
      )}
      {isReady && items && (
        <ImportReview
          lines={items}
          lots={preview.lots}
          isStale={file.isReading}
          target={target}
          onTarget={setTarget}
        />
      )}
    </Stack>
  );
}
