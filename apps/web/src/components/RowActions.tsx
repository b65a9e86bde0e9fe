import { ActionIcon, Table, VisuallyHidden } from '@mantine/core';
import { Edit2, Trash2 } from 'react-feather';
import { useText } from '../i18n';

export function ActionsHeading() {
  const t = useText();
  return (
    <Table.Th w={1} className="row-actions">
      <VisuallyHidden>{t('common.actions')}</VisuallyHidden>
    </Table.Th>
  );
}

/** The last cell of a row. `name` tells its buttons from those of the other rows. */
export function RowActions({
  name,
  onEdit,
  onRemove,
}: {
  name: string;
  onEdit: () => void;
  onRemove: () => void;
}) {
  const t = useText();
  return (
    <Table.Td className="row-actions">
      <ActionIcon aria-label={t('common.editNamed', { name })} onClick={onEdit}>
        <Edit2 size={16} aria-hidden />
      </ActionIcon>
      <ActionIcon aria-label={t('common.removeNamed', { name })} onClick={onRemove}>
        <Trash2 size={16} aria-hidden />
      </ActionIcon>
    </Table.Td>
  );
}
