import { Card, Group, Stack, Text, Title } from '@mantine/core';
import { BookOpen } from 'react-feather';
import { useRoutePages } from '../../api/hooks';
import { useProject } from '../../app/context';
import { BudgetFigures } from '../../components/BudgetFigures';
import { EmptyCard } from '../../components/EmptyCard';
import { isBackwards, SELECTION_FILTERS, selectionQuery } from '../../components/filters/selection';
import { SelectionFields } from '../../components/filters/SelectionFields';
import { useAddressFilters } from '../../components/filters/useAddressFilters';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { ProgressBar } from '../../components/ProgressBar';
import { ShowMore } from '../../components/ShowMore';
import { TrailButton } from '../../components/TrailButton';
import { useText } from '../../i18n';
import { ExecutedOverTime } from './ExecutedOverTime';
import { LedgerTable } from './LedgerTable';

export default function ExecutedPage() {
  const t = useText();
  const project = useProject();
  const params = { projectId: project.id };
  const [selection, changeSelection] = useAddressFilters(SELECTION_FILTERS);
  const valid = !isBackwards(selection);

  const ledger = useRoutePages(
    'listLedger',
    { params, query: selectionQuery(selection) },
    { enabled: valid },
  );
  const narrowed = Object.values(selection).some(Boolean);
  return (
    <>
      <PageHeader order={2} title={t('ledger.executedBudget')} />
      <Card>
        <Stack>
          <BudgetFigures
            totalBudget={project.totalBudget}
            executedAmount={project.executedAmount}
            currency={project.currency}
          />
          <ProgressBar progress={project.progress} />
        </Stack>
      </Card>
      <Card>
        <Stack gap="sm">
          <Group justify="space-between">
            <div>
              <Title order={2}>{t('ledger.title')}</Title>
              <Text size="sm" c="dimmed">
                {t('ledger.hint', { zone: project.timeZone })}
              </Text>
            </div>
            {valid && <TrailButton project={project} selection={selectionQuery(selection)} />}
          </Group>
          <SelectionFields project={project} selection={selection} onChange={changeSelection} withCapturer />
          {valid && <ExecutedOverTime selection={selectionQuery(selection)} narrowed={narrowed} />}
        </Stack>
      </Card>
      {valid && (
        <Loaded query={ledger}>
          {(rows) =>
            rows.length > 0 ? (
              <LedgerTable rows={rows} />
            ) : (
              <EmptyCard
                icon={BookOpen}
                title={t('ledger.empty')}
                hint={t(narrowed ? 'progress.widen' : 'ledger.emptyHint')}
              />
            )
          }
        </Loaded>
      )}
      <ShowMore query={ledger} />
    </>
  );
}
