import { GENERAL_WORKS } from '@progress/api';
import { chapterTree, may, type ChapterBranch } from '@progress/domain';
import { Button, Card, Group } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useMemo, useState } from 'react';
import { List, Plus } from 'react-feather';
import { Link } from 'react-router';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { BudgetFigures } from '../../components/BudgetFigures';
import { EmptyCard } from '../../components/EmptyCard';
import { FilterSelect } from '../../components/filters/FilterSelect';
import { useAddressFilters } from '../../components/filters/useAddressFilters';
import { PageHeader } from '../../components/PageHeader';
import { PropertySelect } from '../../components/PropertySelect';
import { SearchBox } from '../../components/SearchBox';
import { useText } from '../../i18n';
import { ExportBudgetButton } from '../import/ExportBudgetButton';
import { ItemPages } from './ItemPages';
import { NewLineDialog } from './NewLineDialog';

const flatten = (branches: ChapterBranch[]): ChapterBranch[] =>
  branches.flatMap((branch) => [branch, ...flatten(branch.children)]);

export default function BudgetPage() {
  const t = useText();
  const project = useProject();
  const manages = may(project, 'manage');
  const [{ property: propertyId, chapter }, filterBy] = useAddressFilters(['property', 'chapter']);
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed.trim(), 200);
  const [adding, setAdding] = useState(false);

  const chapters = useRouteQuery('listChapters', {
    params: { projectId: project.id },
    query: { propertyId },
  });
  const tree = useMemo(() => chapterTree(chapters.data ?? []), [chapters.data]);
  const branches = flatten(tree);
  const counted = chapter ? branches.filter((branch) => branch.chapter === chapter) : tree;
  const sum = (field: 'totalBudget' | 'executedAmount') =>
    counted.reduce((total, branch) => total + branch[field], 0);
  const filter = { propertyId, chapter, search: search || undefined };
  const ownerId = propertyId === GENERAL_WORKS ? undefined : propertyId;
  const isEmpty = project.itemCount === 0;

  return (
    <>
      <PageHeader order={2} title={t('terms.budget')}>
        {manages && (
          <>
            {!isEmpty && <ExportBudgetButton projectId={project.id} />}
            <Button
              component={Link}
              to={ownerId ? `import?propertyId=${ownerId}` : 'import'}
              variant="default"
            >
              {t('budget.import')}
            </Button>
            <Button leftSection={<Plus size={16} aria-hidden />} onClick={() => setAdding(true)}>
              {t('budget.add')}
            </Button>
          </>
        )}
      </PageHeader>
      {isEmpty ? (
        <EmptyCard
          icon={List}
          title={t('budget.none')}
          hint={t(
            !manages
              ? 'budget.noneMember'
              : project.type === 'housing'
                ? 'budget.noneHousing'
                : 'budget.noneHint',
          )}
        />
      ) : (
        <>
          <Group gap="sm" align="flex-end">
            <PropertySelect
              project={project}
              withGeneral
              flex="1 1 140px"
              value={propertyId ?? null}
              onChange={(value) => filterBy({ property: value })}
            />
            <FilterSelect
              label={t('terms.chapter')}
              placeholder={t('budget.everyChapter')}
              flex="2 1 180px"
              data={[...new Set([...branches.map((branch) => branch.chapter), chapter ?? ''])].filter(
                Boolean,
              )}
              value={chapter ?? null}
              onChange={(value) => filterBy({ chapter: value })}
            />
            <SearchBox label={t('budget.search')} flex="2 1 200px" value={typed} onChange={setTyped} />
          </Group>
          {!search && chapters.data && (
            <Card role="group" aria-label={t('budget.totals')} py="md">
              <BudgetFigures
                totalBudget={sum('totalBudget')}
                executedAmount={sum('executedAmount')}
                currency={project.currency}
              />
            </Card>
          )}
          <ItemPages key={JSON.stringify(filter)} filter={filter} />
        </>
      )}
      {adding && <NewLineDialog place={{ chapter, propertyId: ownerId }} onClose={() => setAdding(false)} />}
    </>
  );
}
