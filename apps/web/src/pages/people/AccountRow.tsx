import type { Account } from '@progress/api';
import { ActionIcon, Badge, Group, Table, Text, Tooltip } from '@mantine/core';
import { Edit2, Key } from 'react-feather';
import { useText } from '../../i18n';

const STANDING_COLOURS = { active: 'green', invited: 'yellow', deactivated: 'red' };

interface Props {
  account: Account;
  onEdit: () => void;
  onNewLink: () => void;
}

export function AccountRow({ account, onEdit, onNewLink }: Props) {
  const t = useText();
  const { displayName: name, active, hasPassword } = account;
  const standing = !active ? 'deactivated' : hasPassword ? 'active' : 'invited';
  return (
    <Table.Tr>
      <Table.Td className="row-name">
        <Text size="sm" fw={600}>
          {name}
        </Text>
        <Text size="xs" c="dimmed">
          {account.email}
        </Text>
      </Table.Td>
      <Table.Td data-label="">
        <Group gap={4}>
          <Badge color={STANDING_COLOURS[standing]}>{t(`people.standing.${standing}`)}</Badge>
          {account.isAdmin && <Badge color="indigo">{t('people.admin')}</Badge>}
        </Group>
      </Table.Td>
      <Table.Td className="row-actions" ta="right">
        {active && (
          <Tooltip label={t('people.newLink')}>
            <ActionIcon aria-label={t('people.newLinkFor', { name })} onClick={onNewLink}>
              <Key size={16} aria-hidden />
            </ActionIcon>
          </Tooltip>
        )}
        <ActionIcon aria-label={t('common.editNamed', { name })} onClick={onEdit}>
          <Edit2 size={16} aria-hidden />
        </ActionIcon>
      </Table.Td>
    </Table.Tr>
  );
}
