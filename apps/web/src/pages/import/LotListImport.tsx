import { LOT_COLUMNS, type Lot, type LotPreview, type Project } from '@progress/api';
import { blockOfCode, LIMITS, propertyKind } from '@progress/domain';
import { Button, Group, Stack, Text } from '@mantine/core';
import { callRoute } from '../../api/callRoute';
import { useRouteMutation } from '../../api/hooks';
import { announce } from '../../components/announce';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useText } from '../../i18n';
import { ColumnPicker } from './ColumnPicker';
import { CountedTabs } from './CountedTabs';
import { PagedTable } from './PagedTable';
import { ReadingStatus } from './ReadingStatus';
import { SkippedTable } from './RowTables';
import { SourcePicker } from './SourcePicker';
import { useFilePreview } from './useFilePreview';

function LotTabs({ preview: { lots, skipped }, label }: { preview: LotPreview; label: string }) {
  const t = useText();
  const columns = [
    { heading: t('importing.lotColumn.code'), cell: (lot: Lot) => lot.code, isName: true },
    { heading: t('importing.lotColumn.block'), cell: (lot: Lot) => lot.block ?? blockOfCode(lot.code) },
    { heading: t('importing.lotColumn.description'), cell: (lot: Lot) => lot.description },
    { heading: t('importing.lotColumn.model'), cell: (lot: Lot) => lot.modelName },
  ];
  return (
    <CountedTabs
      tabs={{
        lots: {
          label,
          count: lots.length,
          panel: <PagedTable label={label} rows={lots} columns={columns} minWidth={420} />,
        },
        skipped: {
          label: t('importing.tab.skipped'),
          count: skipped.length,
          panel: <SkippedTable rows={skipped} />,
        },
      }}
    />
  );
}

export function LotListImport({ project, onDone }: { project: Project; onDone: () => void }) {
  const t = useText();
  const kind = propertyKind(project.type);
  const file = useFilePreview((request, config) => callRoute('previewLotFile', request, config));
  const { preview } = file;
  const save = useRouteMutation('importLots', {
    onSuccess: ({ added, existing }) => {
      const what = t(`terms.propertyCount.${kind}`, { count: added });
      announce(
        existing > 0
          ? t('importing.lots.addedSome', { what, existing })
          : t('importing.lots.added', { what }),
      );
      onDone();
    },
  });

  return (
    <Stack>
      <SourcePicker
        accept=".xlsx,.xlsm,.xls,.ods,.csv,.tsv,.txt"
        formats=".xlsx, .xls, .csv"
        mostRows={LIMITS.propertiesPerRequest}
        onSource={file.open}
      />
      <ReadingStatus file={file} />
      {preview && (
        <>
          <ColumnPicker
            table={preview.table}
            file={file}
            parts={LOT_COLUMNS}
            labelOf={(part) => t(`importing.lotColumn.${part}`)}
          />
          <ErrorAlert error={save.error} />
          <Group justify="space-between" gap="xs">
            <Text size="sm" c="dimmed" flex="1 1 240px">
              {preview.lots.length > 0 ? t('importing.lots.hint') : t('importing.lots.none')}
            </Text>
            <Button
              loading={save.isPending}
              disabled={file.isReading || preview.lots.length === 0}
              onClick={() => save.mutate({ params: { projectId: project.id }, body: { lots: preview.lots } })}
            >
              {t('importing.lots.confirm', {
                what: t(`terms.propertyCount.${kind}`, { count: preview.lots.length }),
              })}
            </Button>
          </Group>
          <LotTabs preview={preview} label={t(`terms.properties.${kind}`)} />
        </>
      )}
    </Stack>
  );
}
