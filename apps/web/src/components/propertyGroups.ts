import type { Property } from '@progress/api';
import { isStalled, propertyState } from '@progress/domain';

export const PROPERTY_GROUPS = ['all', 'stalled', 'inProgress', 'notStarted', 'complete'] as const;
export type PropertyGroup = (typeof PROPERTY_GROUPS)[number];

export const inGroup = (properties: Property[], group: PropertyGroup, nowMs: number): Property[] =>
  properties.filter((property) =>
    group === 'stalled' ? isStalled(property, nowMs) : group === 'all' || propertyState(property) === group,
  );
