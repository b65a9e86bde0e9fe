import { useRouteQuery } from '../../api/hooks';
import { useText } from '../../i18n';
import { FilterSelect } from './FilterSelect';

interface Props {
  /** Undefined for every project that the user reviews. */
  projectId: string | undefined;
  value: string | undefined;
  onChange: (userId: string | null) => void;
}

export function CapturerSelect({ projectId = '', value, onChange }: Props) {
  const t = useText();
  const ofProject = useRouteQuery('listCapturers', { params: { projectId } }, { enabled: projectId !== '' });
  const ofAll = useRouteQuery('listReviewedCapturers', {}, { enabled: projectId === '' });
  const { data: people = [] } = projectId ? ofProject : ofAll;
  return (
    <FilterSelect
      label={t('review.capturedBy')}
      placeholder={t('review.filter.anyone')}
      data={people.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      value={value ?? null}
      onChange={onChange}
    />
  );
}
