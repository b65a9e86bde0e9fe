import { Select, type SelectProps } from '@mantine/core';
import { useText } from '../../i18n';

/** A choice among what may be thousands, which can be searched and cleared. */
export function FilterSelect(select: SelectProps) {
  const t = useText();
  return (
    <Select
      searchable
      clearable
      clearSectionMode="clear"
      limit={100}
      nothingFoundMessage={t('common.noMatches')}
      clearButtonProps={{ 'aria-label': t('common.clear') }}
      {...select}
    />
  );
}
