import type { Property } from '@progress/api';
import { isStalled, propertyKind } from '@progress/domain';
import { Badge } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { Clock } from 'react-feather';
import { useProject } from '../../app/context';
import { Loaded } from '../../components/Loaded';
import { PropertyGroupPills } from '../../components/PropertyGroupPills';
import { SectionCard } from '../../components/SectionCard';
import { inGroup, type PropertyGroup } from '../../components/propertyGroups';
import { useFormat, useText } from '../../i18n';
import { filtered } from './filtered';
import { GrowingList } from './GrowingList';
import { StandingRow } from './StandingRow';

function PropertyRows({ properties, now }: { properties: Property[]; now: number }) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const [shown, setShown] = useState<PropertyGroup>('all');
  const group = inGroup(properties, shown, now);
  const stalledFirst = [...new Set([...inGroup(group, 'stalled', now), ...group])];
  return (
    <>
      <PropertyGroupPills properties={properties} nowMs={now} value={shown} onChange={setShown} />
      <GrowingList key={shown} rows={stalledFirst} empty={t('common.noMatches')}>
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
