import type { BudgetComparison, FileItem, Lot } from '@progress/api';
import { Alert, Button, Card, Checkbox, Group, Stack, Text, Title } from '@mantine/core';
import { useMemo, useState } from 'react';
import { Lock } from 'react-feather';
import { useNavigate } from 'react-router';
import { callRoute } from '../../api/callRoute';
import { useWrite } from '../../api/hooks';
import { isRefusal } from '../../api/queryCache';
import { useProject } from '../../app/context';
import { announce } from '../../components/announce';
import { ErrorAlert } from '../../components/ErrorAlert';
import { Waiting } from '../../components/Loaded';
import { useFormat, useText } from '../../i18n';
import { CountedTabs } from './CountedTabs';
import { DifferenceTable } from './DifferenceTable';
import { Figures } from './Figures';
import { TargetPicker, type Target } from './TargetPicker';
import { asJsonFile, useComparison } from './useComparison';

interface Props {
  lines: FileItem[];
  lots: Lot[];
  /** The file is being read again, so these lines are about to be replaced. */
  isStale: boolean;
  target: Target;
  onTarget: (target: Target) => void;
}

const OUTCOMES = ['protected', 'changed', 'removed', 'added'] as const;

export const budgetAddress = (projectId: string, { modelId }: Target): string =>
  `/projects/${projectId}/${modelId ? `models/${modelId}` : 'budget'}`;

function Effect({ comparison, currency }: { comparison: BudgetComparison; currency: string }) {
  const t = useText();
  const { moneyChange, number } = useFormat();
  const { added, changed, removed, unchanged, newProperties, newModels } = comparison;
  const isRevision = changed.count + removed.count + comparison.protected.count + unchanged > 0;
  const tabs = OUTCOMES.map((outcome) => {
    const label = t(`importing.changes.${outcome}`);
    const list = comparison[outcome];
    return [
      outcome,
      { label, count: list.count, panel: <DifferenceTable label={label} list={list} currency={currency} /> },
    ] as const;
  });
  const counts: [string, string][] = [
    [t('importing.changes.changed'), number(changed.count)],
    [t('importing.changes.removed'), number(removed.count)],
    [t('importing.changes.unchanged'), number(unchanged)],
  ];
  const executed: [string, string] = [
    t('importing.changes.executed'),
    moneyChange(comparison.executedChange, currency),
  ];
  return (
    <>
      <Figures
        figures={[
          [t('importing.changes.added'), number(added.count)],
          ...(isRevision ? counts : []),
          [t('importing.changes.budget'), moneyChange(comparison.budgetChange, currency)],
          ...(isRevision ? [executed] : []),
        ]}
      />
      {newProperties > 0 && (
        <Text size="sm">{t('importing.changes.newProperties', { count: newProperties })}</Text>
      )}
      {newModels > 0 && <Text size="sm">{t('importing.changes.newModels', { count: newModels })}</Text>}
      {isRevision && <CountedTabs tabs={Object.fromEntries(tabs)} />}
    </>
  );
}

/** Where the lines go, what they would change there, and the button that does it. */
export function ImportReview({ lines, lots, isStale, target, onTarget }: Props) {
  const t = useText();
  const project = useProject();
  const navigate = useNavigate();
  const request = useMemo(() => ({ ...target, lines, lots }), [target, lines, lots]);
  const { query, isCurrent } = useComparison(project.id, request);
  const comparison = query.data;
  const [agreedTo, setAgreedTo] = useState<BudgetComparison>();
  const keepProtected = agreedTo === comparison;
  const protectedCount = comparison?.protected.count ?? 0;

  const save = useWrite(
    (budgetStamp: string) =>
      callRoute('importBudget', {
        params: { projectId: project.id },
        body: asJsonFile({ ...request, budgetStamp, keepProtected }),
      }),
    {
      onSuccess: () => {
        announce(t('importing.imported'));
        void navigate(budgetAddress(project.id, target));
      },
      onError: (error) => isRefusal(error, 'budget_changed') && void query.refetch(),
    },
  );

  return (
    <Card>
      <Stack>
        <Title order={3}>{t('importing.changes.title')}</Title>
        <TargetPicker
          project={project}
          namesOwners={lines.some((line) => line.propertyCode ?? line.modelName)}
          target={target}
          onChange={onTarget}
        />
        {query.isPending && <Waiting />}
        <ErrorAlert error={query.error} onRetry={query.refetch} />
        {comparison && <Effect comparison={comparison} currency={project.currency} />}
        {protectedCount > 0 && (
          <Alert color="yellow" icon={<Lock size={18} />}>
            {t('importing.changes.protectedHint', { count: protectedCount })}
            <Checkbox
              mt="xs"
              label={t('importing.changes.keep', { count: protectedCount })}
              checked={keepProtected}
              onChange={({ currentTarget }) => setAgreedTo(currentTarget.checked ? comparison : undefined)}
            />
          </Alert>
        )}
        <ErrorAlert error={save.error} />
        <Group>
          <Button
            loading={save.isPending || query.isFetching}
            disabled={isStale || !isCurrent || (protectedCount > 0 && !keepProtected)}
            onClick={() => comparison && save.mutate(comparison.budgetStamp)}
          >
            {t('importing.confirm')}
          </Button>
        </Group>
      </Stack>
    </Card>
  );
}
