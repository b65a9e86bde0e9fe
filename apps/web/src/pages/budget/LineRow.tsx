import { may } from '@progress/domain';
import { Anchor, Checkbox, Table, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useProject } from '../../app/context';
import { ProgressBar } from '../../components/ProgressBar';
import { RowActions } from '../../components/RowActions';
import { dotted, itemAddress } from '../../components/labels';
import { useFormat, useText } from '../../i18n';
import { isItem, isLocked, shortName, type ShownLine } from './shownLine';

interface Props {
  line: ShownLine;
  selected: boolean;
  onSelect: (selected: boolean) => void;
  onEdit: () => void;
  onRemove: () => void;
}

export function LineRow({ line, selected, onSelect, onEdit, onRemove }: Props) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const { currency } = project;
  const manages = may(project, 'manage');
  const item = isItem(line) ? line : null;
  const name = [shortName(line), item?.propertyCode].filter(Boolean).join(', ');
  const place = item && project.propertyCount > 0 && (item.propertyCode ?? t('terms.generalWorks'));
  const measured = line.mode === 'units';

  return (
    <Table.Tr>
      {manages && (
        <Table.Td>
          <Checkbox
            aria-label={t('budget.selectNamed', { name })}
            checked={selected}
            disabled={isLocked(line)}
            onChange={(event) => onSelect(event.currentTarget.checked)}
          />
        </Table.Td>
      )}
      <Table.Td className="row-name">
        <Text size="sm" lineClamp={3} title={line.description}>
          {item ? (
            <Anchor component={Link} to={itemAddress(project.id, item.id)} inherit fw={500}>
              {line.description}
            </Anchor>
          ) : (
            line.description
          )}
        </Text>
        <Text size="xs" c="dimmed">
          {dotted(line.code, place, t(`terms.mode.${line.mode}`))}
        </Text>
      </Table.Td>
      <Table.Td data-label={t('terms.quantity')} data-blank={!measured || undefined} className="figure">
        {measured ? format.quantity(line.quantity, line.unit) : '–'}
      </Table.Td>
      <Table.Td data-label={t('terms.unitPrice')} data-blank={!measured || undefined} className="figure">
        {measured ? format.unitPrice(line.unitPrice, currency) : '–'}
      </Table.Td>
      <Table.Td data-label={t('terms.amount')} className="figure">
        {format.money(line.amount, currency)}
      </Table.Td>
      {item && (
        <>
          <Table.Td data-label={t('terms.progress')}>
            <ProgressBar progress={item.approvedProgress} />
          </Table.Td>
          <Table.Td data-label={t('terms.executed')} className="figure">
            {format.money(item.executedAmount, currency)}
          </Table.Td>
        </>
      )}
      {manages && <RowActions name={name} onEdit={onEdit} onRemove={onRemove} />}
    </Table.Tr>
  );
}
