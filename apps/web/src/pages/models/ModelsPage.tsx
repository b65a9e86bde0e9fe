import type { HouseModel } from '@progress/api';
import { Anchor, Button, Table, Text } from '@mantine/core';
import { useState } from 'react';
import { Home, Plus } from 'react-feather';
import { Link, useNavigate } from 'react-router';
import { callRoute } from '../../api/callRoute';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { EmptyCard } from '../../components/EmptyCard';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { RemoveDialog } from '../../components/RemoveDialog';
import { ActionsHeading, RowActions } from '../../components/RowActions';
import { TableCard } from '../../components/TableCard';
import { useFormat, useText } from '../../i18n';
import { ModelNameDialog } from './ModelNameDialog';

type Task = { kind: 'new' } | { kind: 'rename' | 'remove'; model: HouseModel };

export default function ModelsPage() {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const { id: projectId, currency } = useProject();
  const query = useRouteQuery('listModels', { params: { projectId } });
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);

  const table = (models: HouseModel[]) => (
    <TableCard stacked label={t('common.tab.models')}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('models.model')}</Table.Th>
          <Table.Th className="figure">{t('budget.items')}</Table.Th>
          <Table.Th className="figure">{t('models.perLot')}</Table.Th>
          <Table.Th className="figure">{t('terms.properties.lot')}</Table.Th>
          <Table.Th className="figure">{t('terms.budget')}</Table.Th>
          <ActionsHeading />
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {models.map((model) => (
          <Table.Tr key={model.id}>
            <Table.Td className="row-name">
              <Anchor component={Link} to={model.id} size="sm" fw={600}>
                {model.name}
              </Anchor>
            </Table.Td>
            <Table.Td data-label={t('budget.items')} className="figure">
              {format.number(model.lineCount)}
            </Table.Td>
            <Table.Td data-label={t('models.perLot')} className="figure">
              {format.money(model.amount, currency)}
            </Table.Td>
            <Table.Td data-label={t('terms.properties.lot')} className="figure">
              {format.number(model.lotCount)}
            </Table.Td>
            <Table.Td data-label={t('terms.budget')} className="figure">
              {format.money(model.amount * model.lotCount, currency)}
            </Table.Td>
            <RowActions
              name={model.name}
              onEdit={() => setTask({ kind: 'rename', model })}
              onRemove={() => setTask({ kind: 'remove', model })}
            />
          </Table.Tr>
        ))}
      </Table.Tbody>
    </TableCard>
  );

  return (
    <>
      <PageHeader order={2} title={t('common.tab.models')}>
        <Button leftSection={<Plus size={16} aria-hidden />} onClick={() => setTask({ kind: 'new' })}>
          {t('models.new')}
        </Button>
      </PageHeader>
      <Loaded query={query}>
        {(models) =>
          models.length > 0 ? (
            table(models)
          ) : (
            <EmptyCard icon={Home} title={t('models.none')} hint={t('models.noneHint')} />
          )
        }
      </Loaded>
      {task?.kind === 'new' && <ModelNameDialog onSaved={({ id }) => void navigate(id)} onClose={close} />}
      {task?.kind === 'rename' && <ModelNameDialog model={task.model} onSaved={close} onClose={close} />}
      {task?.kind === 'remove' && (
        <RemoveDialog
          name={task.model.name}
          remove={() => callRoute('removeModel', { params: { projectId, modelId: task.model.id } })}
          onClose={close}
        >
          <Text>{t('models.removeHint')}</Text>
        </RemoveDialog>
      )}
    </>
  );
}
