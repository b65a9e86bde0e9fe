import { BUDGET_COLUMNS, type BudgetPreview, type DecimalMark } from '@progress/api';
import { Alert, Button, Collapse, Group, Radio, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { HelpCircle } from 'react-feather';
import { useFormat, useText } from '../../i18n';
import { columnLetter, ColumnPicker } from './ColumnPicker';
import type { FilePreview } from './useFilePreview';

interface Props {
  file: FilePreview<BudgetPreview>;
  preview: BudgetPreview;
}

const MARKS: DecimalMark[] = ['point', 'comma'];

function Questions({ file, preview }: Props) {
  const t = useText();
  const format = useFormat();
  const answer = (value: number, other: number) =>
    // With no grouping, so that it cannot be misread in the way that the question was.
    Math.abs(value) > Math.abs(other)
      ? t('importing.question.thousands', { value: String(value) })
      : t('importing.question.decimals', { value: format.number(value) });
  return preview.questions.map((question) => (
    <Alert key={question.about} color="yellow" icon={<HelpCircle size={18} />}>
      {question.about === 'columns' ? (
        t('importing.question.columns')
      ) : (
        <Stack gap="xs">
          {t('importing.question.decimalMark', { row: question.row, text: question.text })}
          <Group gap="xs">
            {MARKS.map((decimalMark) => (
              <Button
                key={decimalMark}
                variant="default"
                onClick={() => file.choose({ ...file.choices, decimalMark })}
              >
                {answer(question[decimalMark], question[decimalMark === 'point' ? 'comma' : 'point'])}
              </Button>
            ))}
          </Group>
        </Stack>
      )}
    </Alert>
  ));
}

/** What the server asks about a budget file, and how it read the table. */
export function BudgetReading({ file, preview }: Props) {
  const t = useText();
  const { table, questions } = preview;
  const [isOpen, setOpen] = useState(questions.some(({ about }) => about === 'columns'));
  if (!table) return null;

  const used = table.choices.flatMap(({ index, heading }) => {
    const part = BUDGET_COLUMNS.find((name) => table.columns[name] === index);
    return part ? heading || `${columnLetter(index)}: ${t(`importing.budgetColumn.${part}`)}` : [];
  });
  return (
    <Stack gap="sm">
      <Questions file={file} preview={preview} />
      <Group justify="space-between" gap="xs">
        <Text size="sm" c="dimmed" flex="1 1 240px">
          {table.sheet && `${t('importing.table.readFrom', { sheet: table.sheet })} `}
          {table.guessed && `${t('importing.table.guessed')} `}
          {used.length > 0 && t('importing.table.used', { headings: used.join(' · ') })}
        </Text>
        <Button variant="default" size="xs" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
          {t('importing.table.change')}
        </Button>
      </Group>
      <Collapse expanded={isOpen}>
        <ColumnPicker
          table={table}
          file={file}
          parts={BUDGET_COLUMNS}
          labelOf={(part) => t(`importing.budgetColumn.${part}`)}
        />
      </Collapse>
      {file.choices.decimalMark && (
        <Radio.Group
          label={t('importing.table.decimalMark')}
          value={file.choices.decimalMark}
          onChange={(decimalMark) => file.choose({ ...file.choices, decimalMark })}
        >
          <Group mt={4}>
            {MARKS.map((mark) => (
              <Radio key={mark} value={mark} label={t(`importing.table.${mark}`)} />
            ))}
          </Group>
        </Radio.Group>
      )}
    </Stack>
  );
}
