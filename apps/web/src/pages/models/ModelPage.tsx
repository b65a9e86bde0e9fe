import { Alert, Button } from '@mantine/core';
import { useState } from 'react';
import { List, Plus } from 'react-feather';
import { Link, useParams } from 'react-router';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { EmptyCard } from '../../components/EmptyCard';
import { ErrorAlert } from '../../components/ErrorAlert';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { Paged } from '../../components/Pager';
import { dotted } from '../../components/labels';
import { useFormat, useText } from '../../i18n';
import { BudgetLines } from '../budget/BudgetLines';
import { NewLineDialog } from '../budget/NewLineDialog';
import { ApplyModelDialog } from './ApplyModelDialog';

export default function ModelPage() {
  const t = useText();
  const format = useFormat();
  const { id: projectId, currency } = useProject();
  const { modelId = '' } = useParams();
  const lines = useRouteQuery('listModelLines', { params: { projectId, modelId } });
  const models = useRouteQuery('listModels', { params: { projectId } });
  const lots = useRouteQuery('listProperties', { params: { projectId } });
  const model = models.data?.find(({ id }) => id === modelId);
  const [task, setTask] = useState<'add' | 'apply' | null>(null);
  const close = () => setTask(null);

  return (
    <>
      {model && (
        <PageHeader
          order={2}
          title={model.name}
          hint={dotted(
            t('terms.itemCount', { count: model.lineCount }),
            `${t('models.perLot')}: ${format.money(model.amount, currency)}`,
            t('terms.propertyCount.lot', { count: model.lotCount }),
          )}
        >
          <Button variant="default" disabled={!lots.data} onClick={() => setTask('apply')}>
            {t('models.apply')}
          </Button>
          <Button
            component={Link}
            to={`/projects/${projectId}/budget/import?modelId=${modelId}`}
            variant="default"
          >
            {t('budget.import')}
          </Button>
          <Button leftSection={<Plus size={16} aria-hidden />} onClick={() => setTask('add')}>
            {t('budget.add')}
          </Button>
        </PageHeader>
      )}
      {model && model.lineCount > 0 && model.lotCount === 0 && (
        <Alert role="note" color="yellow">
          {t('models.unapplied')}
        </Alert>
      )}
      {!lines.error && (
        <ErrorAlert
          error={models.error ?? lots.error}
          onRetry={() => Promise.all([models.refetch(), lots.refetch()])}
        />
      )}
      <Loaded query={lines}>
        {(all) =>
          all.length === 0 ? (
            <EmptyCard icon={List} title={t('budget.none')} hint={t('models.noLines')} />
          ) : (
            <Paged rows={all}>
              {(rows) => (
                <BudgetLines
                  lines={rows}
                  everyLine={rows.length < all.length ? () => Promise.resolve(all) : undefined}
                />
              )}
            </Paged>
          )
        }
      </Loaded>
      {task === 'add' && (
        <NewLineDialog place={{ modelId, chapter: lines.data?.at(-1)?.chapter }} onClose={close} />
      )}
      {task === 'apply' && model && models.data && lots.data && (
        <ApplyModelDialog model={model} models={models.data} lots={lots.data} onClose={close} />
      )}
    </>
  );
}
