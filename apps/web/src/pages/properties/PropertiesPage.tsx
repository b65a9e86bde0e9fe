import type { Property } from '@progress/api';
import { may, propertyKind } from '@progress/domain';
import { Button, Text } from '@mantine/core';
import { useState } from 'react';
import { Grid, Plus } from 'react-feather';
import { callRoute } from '../../api/callRoute';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { EmptyCard } from '../../components/EmptyCard';
import { Dialog } from '../../components/FormDialog';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { RemoveDialog } from '../../components/RemoveDialog';
import { useFormat, useText } from '../../i18n';
import { LotListImport } from '../import/LotListImport';
import { AddPropertiesDialog } from './AddPropertiesDialog';
import { PropertyDialog } from './PropertyDialog';
import { PropertyList } from './PropertyList';

type Task = { kind: 'add' | 'import' } | { kind: 'edit' | 'remove'; property: Property };

export default function PropertiesPage() {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const params = { projectId: project.id };
  const kind = propertyKind(project.type);
  const manages = may(project, 'manage');
  const query = useRouteQuery('listProperties', { params });
  const { data: models = [] } = useRouteQuery('listModels', { params }, { enabled: manages });
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);

  return (
    <>
      <PageHeader order={2} title={t(`terms.properties.${kind}`)}>
        {manages && (
          <>
            <Button variant="default" onClick={() => setTask({ kind: 'import' })}>
              {t('properties.import')}
            </Button>
            <Button leftSection={<Plus size={16} aria-hidden />} onClick={() => setTask({ kind: 'add' })}>
              {t(`properties.add.${kind}`)}
            </Button>
          </>
        )}
      </PageHeader>
      <Loaded query={query}>
        {(properties) =>
          properties.length === 0 ? (
            <EmptyCard
              icon={Grid}
              title={t(`properties.none.${kind}`)}
              hint={manages ? t(`properties.noneHint.${kind}`) : undefined}
            />
          ) : (
            <PropertyList
              properties={properties}
              models={models}
              nowMs={query.dataUpdatedAt}
              onEdit={(property) => setTask({ kind: 'edit', property })}
              onRemove={(property) => setTask({ kind: 'remove', property })}
            />
          )
        }
      </Loaded>
      {task?.kind === 'add' && <AddPropertiesDialog models={models} onClose={close} />}
      {task?.kind === 'import' && (
        <Dialog title={t('properties.import')} size="xl" onClose={close}>
          <LotListImport project={project} onDone={close} />
        </Dialog>
      )}
      {task?.kind === 'edit' && <PropertyDialog property={task.property} models={models} onClose={close} />}
      {task?.kind === 'remove' && (
        <RemoveDialog
          name={task.property.code}
          remove={() => callRoute('removeProperty', { params: { ...params, propertyId: task.property.id } })}
          onClose={close}
        >
          <Text>
            {t('properties.removeHint', {
              amount: format.money(task.property.totalBudget, project.currency),
            })}
          </Text>
        </RemoveDialog>
      )}
    </>
  );
}
