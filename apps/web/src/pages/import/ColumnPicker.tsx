import type { TableRead } from '@progress/api';
import { NativeSelect, SimpleGrid } from '@mantine/core';
import { useText } from '../../i18n';
import type { Choices, FilePreview } from './useFilePreview';

interface Props<Part extends string> {
  table: TableRead<Part>;
  parts: readonly Part[];
  labelOf: (part: Part) => string;
  file: Pick<FilePreview<unknown>, 'choices' | 'choose'>;
}

const HEADER_ROWS = Array.from({ length: 100 }, (_, index) => String(index + 1));

/** A, B, … Z, AA, as a spreadsheet names them. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** Shows how a table was read, and lets the user say otherwise. */
export function ColumnPicker<Part extends string>({ table, parts, labelOf, file }: Props<Part>) {
  const t = useText();
  const { sheet, headerRow } = table;
  const columns: NonNullable<Choices['columns']> = file.choices.columns ?? table.columns;
  const choose = (choices: Choices) =>
    file.choose({ decimalMark: file.choices.decimalMark, sheet, ...choices });
  const options = table.choices.map(({ index, heading, sample }) => ({
    value: String(index),
    label: `${columnLetter(index)}: ${heading || sample}`,
  }));

  function assign(part: Part, value: string) {
    const column = value === '' ? undefined : Number(value);
    const others = Object.entries(columns).filter(([, index]) => index !== column);
    choose({ headerRow, columns: { ...Object.fromEntries(others), [part]: column } });
  }

  return (
    <SimpleGrid cols={{ base: 2, md: 4 }} spacing="sm">
      {table.sheets.length > 1 && (
        <NativeSelect
          label={t('importing.table.sheet')}
          value={file.choices.sheet ?? sheet}
          data={table.sheets.map(({ name, count }) => ({
            value: name,
            label: t('importing.table.sheetRows', { name, count }),
          }))}
          onChange={({ currentTarget }) => choose({ sheet: currentTarget.value })}
        />
      )}
      <NativeSelect
        label={t('importing.table.headerRow')}
        value={String(file.choices.headerRow ?? headerRow)}
        data={[{ value: '0', label: t('importing.table.noHeader') }, ...HEADER_ROWS]}
        onChange={({ currentTarget }) => choose({ headerRow: Number(currentTarget.value) })}
      />
      {parts.map((part) => (
        <NativeSelect
          key={part}
          label={labelOf(part)}
          value={String(columns[part] ?? '')}
          data={[{ value: '', label: t('importing.table.noColumn') }, ...options]}
          onChange={({ currentTarget }) => assign(part, currentTarget.value)}
        />
      ))}
    </SimpleGrid>
  );
}
