import { GENERAL_WORKS, type Project } from '@progress/api';
import { propertyKind } from '@progress/domain';
import { type SelectProps } from '@mantine/core';
import { useMemo } from 'react';
import { useRouteQuery } from '../api/hooks';
import { useText } from '../i18n';
import { FilterSelect } from './filters/FilterSelect';

interface Props extends Omit<SelectProps, 'data'> {
  project: Project;
  /** Offers General works, whose value is `GENERAL_WORKS`. */
  withGeneral?: boolean;
}

/** Draws nothing in a project with no properties. Its empty value is the whole project. */
export function PropertySelect({ project, withGeneral = false, ...select }: Props) {
  const t = useText();
  const enabled = project.propertyCount > 0;
  const { data: properties } = useRouteQuery(
    'listProperties',
    { params: { projectId: project.id } },
    { enabled },
  );
  const offersGeneral = withGeneral && project.propertyIds === null;
  const options = useMemo(
    () => [
      ...(offersGeneral ? [{ value: GENERAL_WORKS, label: t('terms.generalWorks') }] : []),
      ...(properties ?? []).map(({ id, code }) => ({ value: id, label: code })),
    ],
    [properties, offersGeneral, t],
  );
  if (!enabled) return null;
  return (
    <FilterSelect
      label={t(`terms.property.${propertyKind(project.type)}`)}
      placeholder={t('terms.wholeProject')}
      data={options}
      {...select}
    />
  );
}
