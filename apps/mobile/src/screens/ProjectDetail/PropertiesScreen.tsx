import { useNavigation } from '@react-navigation/native';
import { PropertyBrowser } from '@/components/properties/PropertyBrowser';
import type { LocalProject } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useProjectRefresh } from '@/hooks/useProjectRefresh';
import { listUnsentSessions } from '@/repositories/sessionRepository';
import type { TabProps } from '@/types/routes';

export function PropertiesScreen({ project, route }: TabProps<'Properties'> & { project: LocalProject }) {
  const navigation = useNavigation();
  const { refreshControl } = useProjectRefresh();
  const { data: unsent = [] } = useLocalQuery(['sessions'], listUnsentSessions);
  const drafts = unsent.filter(({ projectId, status }) => projectId === project.id && status === 'draft');
  return (
    <PropertyBrowser
      project={project}
      preset={route.params}
      draftPropertyIds={drafts.map((draft) => draft.propertyId)}
      refreshControl={refreshControl}
      onChoose={(propertyId) => navigation.navigate('PropertyDetail', { projectId: project.id, propertyId })}
    />
  );
}
