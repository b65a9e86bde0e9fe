import type { HouseModel, Property } from '@progress/api';
import { budgetProgress, isStalled, may, propertyKind } from '@progress/domain';
import { Anchor, Badge, Group, Table, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useProject } from '../../app/context';
import { ProgressBar } from '../../components/ProgressBar';
import { ActionsHeading, RowActions } from '../../components/RowActions';
import { TableCard } from '../../components/TableCard';
import { dotted } from '../../components/labels';
import { useFormat, useText } from '../../i18n';

export interface PropertyActions {
  models: HouseModel[];
  nowMs: number;
  onEdit: (property: Property) => void;
  onRemove: (property: Property) => void;
}

export function PropertyTable({
  properties,
  models,
  nowMs,
  onEdit,
  onRemove,
}: PropertyActions & { properties: Property[] }) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const kind = propertyKind(project.type);
  const manages = may(project, 'manage');
  return (
    <TableCard stacked label={t(`terms.properties.${kind}`)} minWidth={820}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t(`terms.property.${kind}`)}</Table.Th>
          <Table.Th w="20%">{t('terms.progress')}</Table.Th>
          <Table.Th className="figure">{t('terms.budget')}</Table.Th>
          <Table.Th className="figure">{t('terms.executed')}</Table.Th>
          <Table.Th className="figure">{t('properties.lastApproved')}</Table.Th>
          {manages && <ActionsHeading />}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {properties.map((property) => (
          <Table.Tr key={property.id}>
            <Table.Td className="row-name">
              <Group gap="xs">
                <Anchor
                  component={Link}
                  to={`/projects/${project.id}/budget?property=${property.id}`}
                  size="sm"
                  fw={600}
                >
                  {property.code}
                </Anchor>
                {isStalled(property, nowMs) && <Badge color="yellow">{t('properties.state.stalled')}</Badge>}
              </Group>
              <Text size="xs" c="dimmed">
                {dotted(models.find((model) => model.id === property.modelId)?.name, property.description)}
              </Text>
            </Table.Td>
            <Table.Td data-label={t('terms.progress')}>
              <ProgressBar progress={budgetProgress(property.executedAmount, property.totalBudget)} />
            </Table.Td>
            <Table.Td data-label={t('terms.budget')} className="figure">
              {format.money(property.totalBudget, project.currency)}
            </Table.Td>
            <Table.Td data-label={t('terms.executed')} className="figure">
              {format.money(property.executedAmount, project.currency)}
            </Table.Td>
            <Table.Td data-label={t('properties.lastApproved')} className="figure">
              {property.lastProgressAt ? format.date(property.lastProgressAt, project.timeZone) : '–'}
            </Table.Td>
            {manages && (
              <RowActions
                name={property.code}
                onEdit={() => onEdit(property)}
                onRemove={() => onRemove(property)}
              />
            )}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </TableCard>
  );
}
