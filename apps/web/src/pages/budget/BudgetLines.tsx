import { lineIdOf } from '@progress/domain';
import { Button, Card, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useWrite } from '../../api/hooks';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useText } from '../../i18n';
import { EditLineDialog } from './EditLineDialog';
import { LineTable } from './LineTable';
import { ModeDialog } from './ModeDialog';
import { RemoveLineDialog } from './RemoveLineDialog';
import { isLocked, type ShownLine } from './shownLine';

interface Props {
  lines: readonly ShownLine[];
  /** Every line of the list, where it has more than one page. */
  everyLine?: () => Promise<readonly ShownLine[]>;
}

type Task = { kind: 'mode' } | { kind: 'edit' | 'remove'; line: ShownLine };

/** A page of a budget with its editing. Selecting a house model's item selects it on every lot. */
export function BudgetLines({ lines, everyLine }: Props) {
  const t = useText();
  const [lineIds, setLineIds] = useState<ReadonlySet<string>>(new Set());
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);

  function select(some: readonly ShownLine[], on: boolean) {
    const next = new Set(lineIds);
    some.forEach(({ id }) => (on ? next.add(lineIdOf(id)) : next.delete(lineIdOf(id))));
    setLineIds(next);
  }
  const selectEvery = useWrite<void, readonly ShownLine[]>(everyLine ?? (() => Promise.resolve(lines)), {
    refresh: false,
    onSuccess: (all) => {
      const started = new Set(all.filter(isLocked).map(({ id }) => lineIdOf(id)));
      select(
        all.filter(({ id }) => !started.has(lineIdOf(id))),
        true,
      );
    },
  });

  return (
    <>
      <LineTable
        lines={lines}
        isSelected={({ id }) => lineIds.has(lineIdOf(id))}
        onSelect={select}
        onEdit={(line) => setTask({ kind: 'edit', line })}
        onRemove={(line) => setTask({ kind: 'remove', line })}
      />
      {lineIds.size > 0 && (
        <Card pos="sticky" bottom={16} padding="sm" shadow="xl" withBorder mx="auto" style={{ zIndex: 2 }}>
          <Group gap="xs" justify="center">
            <Text size="sm" fw={600} px="xs" role="status">
              {t('budget.selected', { count: lineIds.size })}
            </Text>
            {everyLine && (
              <Button variant="default" loading={selectEvery.isPending} onClick={() => selectEvery.mutate()}>
                {t('budget.selectEvery')}
              </Button>
            )}
            <Button variant="default" onClick={() => setLineIds(new Set())}>
              {t('properties.clearMatches')}
            </Button>
            <Button onClick={() => setTask({ kind: 'mode' })}>{t('budget.changeMode')}</Button>
          </Group>
          <ErrorAlert error={selectEvery.error} />
        </Card>
      )}
      {task?.kind === 'edit' && <EditLineDialog line={task.line} onClose={close} />}
      {task?.kind === 'remove' && (
        <RemoveLineDialog
          line={task.line}
          onClose={() => {
            select([task.line], false);
            close();
          }}
        />
      )}
      {task?.kind === 'mode' && (
        <ModeDialog
          lineIds={[...lineIds]}
          onClose={close}
          onChanged={() => {
            setLineIds(new Set());
            close();
          }}
        />
      )}
    </>
  );
}
