import { Card, Chip, Group, Select, SimpleGrid, Stack } from '@mantine/core';
import { CapturerSelect } from '../../components/filters/CapturerSelect';
import { PropertySelect } from '../../components/PropertySelect';
import { QUEUE_STATUSES, type Queue } from '../../components/sessions/useQueue';
import { useText } from '../../i18n';

export function QueueFields({ queue }: { queue: Queue }) {
  const t = useText();
  const { filters, changeFilters, projects, sessions } = queue;
  const project = projects.find(({ id }) => id === filters.projectId);
  return (
    <Card>
      <Stack gap="sm">
        <Group gap={6} role="radiogroup" aria-label={t('review.filter.status')}>
          <Chip.Group value={queue.status} onChange={(status) => changeFilters({ status })}>
            {QUEUE_STATUSES.map((status) => (
              <Chip key={status} value={status} name="status" size="md">
                {t(`review.filter.statuses.${status}`)}
              </Chip>
            ))}
          </Chip.Group>
        </Group>
        <SimpleGrid cols={{ base: 2, sm: 3 }} spacing="sm">
          <Select
            label={t('review.filter.project')}
            placeholder={t('review.filter.allProjects')}
            nothingFoundMessage={t('common.noMatches')}
            clearButtonProps={{ 'aria-label': t('common.clear') }}
            searchable
            clearable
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
              others={sessions.data?.map(({ userId, userName }) => ({ id: userId, displayName: userName }))}
              value={filters.userId}
              onChange={(userId) => changeFilters({ userId })}
            />
          )}
        </SimpleGrid>
      </Stack>
    </Card>
  );
}
