import type { Membership } from '@progress/api';
import { propertyKind } from '@progress/domain';
import { Badge, Group, Table, Text } from '@mantine/core';
import { useProject } from '../../app/context';
import { ActionsHeading, RowActions } from '../../components/RowActions';
import { TableCard } from '../../components/TableCard';
import { useText } from '../../i18n';

interface Props {
  members: Membership[];
  onEdit: (member: Membership) => void;
  onRemove: (member: Membership) => void;
}

export function MemberTable({ members, onEdit, onRemove }: Props) {
  const t = useText();
  const kind = propertyKind(useProject().type);
  return (
    <TableCard stacked label={t('common.tab.members')} minWidth={720}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('people.person')}</Table.Th>
          <Table.Th>{t('members.role')}</Table.Th>
          <Table.Th>{t('members.audience')}</Table.Th>
          <Table.Th>{t('members.reach')}</Table.Th>
          <ActionsHeading />
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {members.map((member) => (
          <Table.Tr key={member.userId}>
            <Table.Td className="row-name">
              <Text size="sm" fw={600}>
                {member.displayName}
              </Text>
              <Text size="xs" c="dimmed">
                {member.email}
              </Text>
            </Table.Td>
            <Table.Td data-label={t('members.role')}>
              <Group gap={4}>
                <Badge color={member.role === 'capturer' ? 'indigo' : 'ink'}>
                  {t(`members.roles.${member.role}`)}
                </Badge>
                {member.canReview && <Badge color="green">{t('members.reviewer')}</Badge>}
              </Group>
            </Table.Td>
            <Table.Td data-label={t('members.audience')}>
              {t(`members.audiences.${member.audience}`)}
            </Table.Td>
            <Table.Td data-label={t('members.reach')}>
              {member.propertyIds
                ? t(`terms.propertyCount.${kind}`, { count: member.propertyIds.length })
                : t('terms.wholeProject')}
            </Table.Td>
            <RowActions
              name={member.displayName}
              onEdit={() => onEdit(member)}
              onRemove={() => onRemove(member)}
            />
          </Table.Tr>
        ))}
      </Table.Tbody>
    </TableCard>
  );
}
