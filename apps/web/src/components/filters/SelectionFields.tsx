import type { Project } from '@progress/api';
import { useText } from '../../i18n';
import { PropertySelect } from '../PropertySelect';
import { CapturerSelect } from './CapturerSelect';
import { DateField } from './DateField';
import { isBackwards, type Selection, type SelectionFilter } from './selection';
import type { ChangeFilters } from './useAddressFilters';

interface Props {
  project: Project;
  selection: Selection;
  onChange: ChangeFilters<SelectionFilter>;
  withCapturer?: boolean;
}

export function SelectionFields({ project, selection, onChange, withCapturer }: Props) {
  const t = useText();
  return (
    <div className="fields">
      <DateField
        label={t('review.filter.from')}
        value={selection.from ?? ''}
        onChange={(from) => onChange({ from })}
      />
      <DateField
        label={t('review.filter.to')}
        value={selection.to ?? ''}
        error={isBackwards(selection) && t('review.filter.backwards')}
        onChange={(to) => onChange({ to })}
      />
      <PropertySelect
        project={project}
        value={selection.propertyId ?? null}
        onChange={(propertyId) => onChange({ propertyId })}
      />
      {withCapturer && (
        <CapturerSelect
          projectId={project.id}
          value={selection.userId}
          onChange={(userId) => onChange({ userId })}
        />
      )}
    </div>
  );
}
