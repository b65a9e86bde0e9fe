import { Card, Stack } from '@mantine/core';
import { ChoicePills } from '../../components/ChoicePills';
import { CapturerSelect } from '../../components/filters/CapturerSelect';
import { PropertySelect } from '../../components/PropertySelect';
import { FilterSelect } from '../../components/filters/FilterSelect';
import { QUEUE_STATUSES, type Queue } from '../../components/sessions/useQueue';
import { useText } from '../../i18n';

export function QueueFields({ queue }: { queue: Queue }) {
  const t = useText();
  const { filters, changeFilters, projects } = queue;
  const project = projects.find(({ id }) => id === filters.projectId);
  return (
    <Card>
      <Stack gap="sm">
        <ChoicePills
          label={t('review.filter.status')}
          options={QUEUE_STATUSES.map((value) => ({ value, label: t(`review.filter.statuses.${value}`) }))}
          value={queue.status}
          onChange={(status) => changeFilters({ status })}
        />
        <div className="fields">
          <FilterSelect
            label={t('review.filter.project')}
            placeholder={t('review.filter.allProjects')}
            data={projects.map(({ id, name }) => ({ value: id, label: name }))}
            value={filters.projectId ?? null}
            onChange={(projectId) => changeFilters({ projectId, propertyId: null })}
          />
          {project && (
            <PropertySelect
              project={project}
              value={filters.propertyId ?? null}
              onChange={(propertyId) => changeFilters({ propertyId })}
            />
          )}
          {queue.reviews && (
            <CapturerSelect
              projectId={project?.id}

              value={filters.userId}
              onChange={(userId) => changeFilters({ userId })}
            />
          )}
        </div>
      </Stack>
    </Card>
  );
}
