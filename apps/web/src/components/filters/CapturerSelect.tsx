import { Select } from '@mantine/core';
import { useRouteQuery } from '../../api/hooks';
import { useText } from '../../i18n';

interface Props {
  projectId: string | undefined;
  /** People to offer besides the project's capturers. */
  others?: readonly { id: string; displayName: string }[];
  value: string | undefined;
  onChange: (userId: string | null) => void;
}

export function CapturerSelect({ projectId = '', others = [], value, onChange }: Props) {
  const t = useText();
  const capturers = useRouteQuery('listCapturers', { params: { projectId } }, { enabled: projectId !== '' });
  const names = new Map(
    [...(capturers.data ?? []), ...others].map(({ id, displayName }) => [id, displayName]),
  );
  return (
    <Select
      label={t('review.capturedBy')}
      placeholder={t('review.filter.anyone')}
      nothingFoundMessage={t('common.noMatches')}
      clearButtonProps={{ 'aria-label': t('common.clear') }}
      searchable
      clearable
      data={[...names]
        .map(([id, label]) => ({ value: id, label }))
        .sort((a, b) => a.label.localeCompare(b.label))}
      value={value ?? null}
      onChange={onChange}
    />
  );
}
