import type { Project } from '@progress/api';
import { CURRENCY_CODES, PROJECT_TYPES } from '@progress/domain';
import { Card, Group, Radio, Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useMemo } from 'react';
import { useLanguage, useText } from '../../i18n';
import type { ProjectValues } from './projectSchema';

interface Props {
  form: UseFormReturnType<ProjectValues>;
  /** The stored project, when editing. */
  project?: Project;
}

export function ProjectFields({ form, project }: Props) {
  const t = useText();
  const language = useLanguage();
  const { timeZone } = form.getInitialValues();
  const currencies = useMemo(() => {
    const names = new Intl.DisplayNames(language, { type: 'currency' });
    return CURRENCY_CODES.map((code) => ({ value: code, label: `${code} · ${names.of(code)}` }));
  }, [language]);
  const timeZones = useMemo(
    () => [...new Set([timeZone, ...Intl.supportedValuesOf('timeZone')])],
    [timeZone],
  );
  const searching = {
    searchable: true,
    allowDeselect: false,
    selectFirstOptionOnChange: true,
    nothingFoundMessage: t('common.noMatches'),
  };

  return (
    <Card>
      <Stack>
        <TextInput label={t('projects.name')} {...form.getInputProps('name')} />
        <Radio.Group label={t('projects.type')} {...form.getInputProps('type')}>
          <Group mt="xs" gap="lg">
            {PROJECT_TYPES.map((type) => (
              <Radio key={type} value={type} label={t(`terms.projectType.${type}`)} />
            ))}
          </Group>
        </Radio.Group>
        <TextInput label={t('projects.address')} {...form.getInputProps('address')} />
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <Select
            label={t('projects.currency')}
            description={t('projects.currencyHint')}
            data={currencies}
            disabled={project && project.itemCount > 0}
            {...searching}
            {...form.getInputProps('currency')}
          />
          <Select
            label={t('projects.timeZone')}
            description={t('projects.timeZoneHint')}
            data={timeZones}
            disabled={Boolean(project?.lastProgressAt)}
            {...searching}
            {...form.getInputProps('timeZone')}
          />
        </SimpleGrid>
      </Stack>
    </Card>
  );
}
