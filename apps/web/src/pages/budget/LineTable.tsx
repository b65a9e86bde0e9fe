import { may } from '@progress/domain';
import { Checkbox, Table } from '@mantine/core';
import { Fragment } from 'react';
import { useProject } from '../../app/context';
import { ActionsHeading } from '../../components/RowActions';
import { TableCard } from '../../components/TableCard';
import { useText } from '../../i18n';
import { LineRow } from './LineRow';
import { isItem, isLocked, type ShownLine } from './shownLine';

interface Props {
  lines: readonly ShownLine[];
  isSelected: (line: ShownLine) => boolean;
  onSelect: (lines: ShownLine[], selected: boolean) => void;
  onEdit: (line: ShownLine) => void;
  onRemove: (line: ShownLine) => void;
}

export function LineTable({ lines, isSelected, onSelect, onEdit, onRemove }: Props) {
  const t = useText();
  const manages = may(useProject(), 'manage');
  const withProgress = lines.some(isItem);
  const selectable = lines.filter((line) => !isLocked(line));
  const selected = selectable.filter(isSelected).length;
  const columns = 4 + (withProgress ? 2 : 0) + (manages ? 2 : 0);

  return (
    <TableCard stacked label={t('budget.items')} minWidth={withProgress ? 980 : 720}>
      <Table.Thead>
        <Table.Tr>
          {manages && (
            <Table.Th w={1}>
              <Checkbox
                aria-label={t('budget.selectPage')}
                checked={selected > 0 && selected === selectable.length}
                indeterminate={selected > 0 && selected < selectable.length}
                onChange={(event) => onSelect(selectable, event.currentTarget.checked)}
              />
            </Table.Th>
          )}
          <Table.Th>{t('terms.item')}</Table.Th>
          <Table.Th className="figure">{t('terms.quantity')}</Table.Th>
          <Table.Th className="figure">{t('terms.unitPrice')}</Table.Th>
          <Table.Th className="figure">{t('terms.amount')}</Table.Th>
          {withProgress && (
            <>
              <Table.Th w={170}>{t('terms.progress')}</Table.Th>
              <Table.Th className="figure">{t('terms.executed')}</Table.Th>
            </>
          )}
          {manages && <ActionsHeading />}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {lines.map((line, index) => (
          <Fragment key={line.id}>
            {line.chapter !== (lines[index - 1]?.chapter ?? '') && (
              <Table.Tr bg="gray.0">
                <Table.Th colSpan={columns} scope="colgroup">
                  {line.chapter || t('terms.noChapter')}
                </Table.Th>
              </Table.Tr>
            )}
            <LineRow
              line={line}
              selected={!isLocked(line) && isSelected(line)}
              onSelect={(on) => onSelect([line], on)}
              onEdit={() => onEdit(line)}
              onRemove={() => onRemove(line)}
            />
          </Fragment>
        ))}
      </Table.Tbody>
    </TableCard>
  );
}
