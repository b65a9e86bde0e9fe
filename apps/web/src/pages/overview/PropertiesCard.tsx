import type { Property } from '@progress/api';
import { isStalled, propertyKind, propertyState } from '@progress/domain';
import { Badge, Chip, Group } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { Clock } from 'react-feather';
import { useProject } from '../../app/context';
import { Loaded } from '../../components/Loaded';
import { SectionCard } from '../../components/SectionCard';
import { useFormat, useText } from '../../i18n';
import { filtered } from './filtered';
import { GrowingList } from './GrowingList';
import { StandingRow } from './StandingRow';

const GROUPS = ['all', 'stalled', 'inProgress', 'notStarted', 'complete'] as const;

function PropertyRows({ properties, now }: { properties: Property[]; now: number }) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const [shown, setShown] = useState<(typeof GROUPS)[number]>('all');
  const inState = (state: string) => properties.filter((property) => propertyState(property) === state);
  const stalled = properties.filter((property) => isStalled(property, now));
  const groups = {
    all: [...new Set([...stalled, ...properties])],
    stalled,
    inProgress: inState('inProgress'),
    notStarted: inState('notStarted'),
    complete: inState('complete'),
  };
  return (
    <>
      <Group gap={6} role="radiogroup" aria-label={t('review.filter.status')}>
        {GROUPS.filter((group) => groups[group].length > 0 || group === shown).map((group) => (
          <Chip
            key={group}
            type="radio"
            name="propertyGroup"
            checked={group === shown}
            onChange={() => setShown(group)}
          >
            {t(`progress.group.${group}`)} · {format.number(groups[group].length)}
          </Chip>
        ))}
      </Group>
      <GrowingList key={shown} rows={groups[shown]} empty={t('common.noMatches')}>
        {(property) => (
          <StandingRow
            key={property.id}
            to={filtered(`/projects/${project.id}`, { propertyId: property.id })}
            title={property.code}
            standing={property}
            warning={
              property.lastProgressAt &&
              isStalled(property, now) && (
                <Badge color="yellow" size="md" leftSection={<Clock size={12} aria-hidden />}>
                  {t('progress.stalledSince', {
                    date: format.date(property.lastProgressAt, project.timeZone),
                  })}
                </Badge>
              )
            }
          />
        )}
      </GrowingList>
    </>
  );
}

export function PropertiesCard({ query }: { query: UseQueryResult<Property[]> }) {
  const t = useText();
  const project = useProject();
  return (
    <SectionCard
      title={t(`progress.byProperty.${propertyKind(project.type)}`)}
      more={{ to: `/projects/${project.id}/properties`, label: t('progress.fullList') }}
    >
      <Loaded query={query}>
        {(properties) => <PropertyRows properties={properties} now={query.dataUpdatedAt} />}
      </Loaded>
    </SectionCard>
  );
}
