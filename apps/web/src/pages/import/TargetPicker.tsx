import type { BudgetImport, Project } from '@progress/api';
import { propertyKind } from '@progress/domain';
import { Radio, Select, SimpleGrid, Stack } from '@mantine/core';
import { useMemo } from 'react';
import { useRouteQuery } from '../../api/hooks';
import { useText } from '../../i18n';

export type Target = Pick<BudgetImport, 'propertyId' | 'modelId' | 'action'>;

interface Props {
  project: Project;
  /** The file says which property or house model each line belongs to. */
  namesOwners: boolean;
  target: Target;
  onChange: (target: Target) => void;
}

const PROJECT = 'project';
const ACTIONS: Target['action'][] = ['revise', 'add'];

export function TargetPicker({ project, namesOwners, target, onChange }: Props) {
  const t = useText();
  const params = { projectId: project.id };
  const { data: models } = useRouteQuery('listModels', { params });
  const { data: properties } = useRouteQuery('listProperties', { params });
  const groups = useMemo(
    () =>
      [
        {
          group: t('importing.target.models'),
          items: (models ?? []).map(({ id, name }) => ({ value: id, label: name })),
        },
        {
          group: t(`terms.properties.${propertyKind(project.type)}`),
          items: (properties ?? []).map(({ id, code }) => ({ value: id, label: code })),
        },
      ].filter(({ items }) => items.length > 0),
    [models, properties, project.type, t],
  );
  const hasLines = project.itemCount > 0 || models?.some(({ lineCount }) => lineCount > 0);
  if (groups.length === 0 && !hasLines) return null;

  function aimAt(id: string | null) {
    const { action } = target;
    if (!id || id === PROJECT) onChange({ action });
    else
      onChange(
        models?.some((model) => model.id === id) ? { action, modelId: id } : { action, propertyId: id },
      );
  }

  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }}>
      {groups.length > 0 && (
        <Select
          label={t('importing.target.label')}
          data={[
            {
              value: PROJECT,
              label: namesOwners ? t('importing.target.asFileSays') : t('terms.generalWorks'),
            },
            ...groups,
          ]}
          value={target.modelId ?? target.propertyId ?? PROJECT}
          onChange={aimAt}
          nothingFoundMessage={t('common.noMatches')}
          allowDeselect={false}
          searchable
          limit={100}
        />
      )}
      {hasLines && (
        <Radio.Group
          label={t('importing.target.action')}
          value={target.action}
          onChange={(action) => onChange({ ...target, action })}
        >
          <Stack gap="xs" mt={6}>
            {ACTIONS.map((action) => (
              <Radio
                key={action}
                value={action}
                label={t(`importing.target.${action}`)}
                description={t(`importing.target.${action}Hint`)}
              />
            ))}
          </Stack>
        </Radio.Group>
      )}
    </SimpleGrid>
  );
}
