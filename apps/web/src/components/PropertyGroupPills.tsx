import type { Property } from '@progress/api';
import { useText } from '../i18n';
import { ChoicePills } from './ChoicePills';
import { inGroup, PROPERTY_GROUPS, type PropertyGroup } from './propertyGroups';

interface Props {
  properties: Property[];
  nowMs: number;
  value: PropertyGroup;
  onChange: (group: PropertyGroup) => void;
}

/** Offers the groups that have some property in them. */
export function PropertyGroupPills({ properties, nowMs, ...choice }: Props) {
  const t = useText();
  const options = PROPERTY_GROUPS.map((value) => ({
    value,
    label: t(`properties.state.${value}`),
    count: inGroup(properties, value, nowMs).length,
  })).filter(({ value, count }) => count > 0 || value === choice.value);
  return <ChoicePills label={t('review.filter.status')} options={options} {...choice} />;
}
