import { useNavigation } from '@react-navigation/native';
import { PropertyBrowser } from '@/components/properties/PropertyBrowser';
import type { LocalProject } from '@/db/schema';
import { readAhead } from '@/hooks/readAhead';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useProjectRefresh } from '@/hooks/useProjectRefresh';
import { listUnsentSessions } from '@/repositories/sessionRepository';
import { readPropertySummary } from '@/repositories/summaryRepository';
import { activeAccount } from '@/store/accountStore';
import type { TabProps } from '@/types/routes';

export function PropertiesScreen({ project, route }: TabProps<'Properties'> & { project: LocalProject }) {
  const navigation = useNavigation();
  const { refreshControl } = useProjectRefresh();
  const { data: unsent = [] } = useLocalQuery(['sessions'], listUnsentSessions);
  const drafts = unsent.filter(({ projectId, status }) => projectId === project.id && status === 'draft');

  async function open(propertyId: string | null) {
    await readAhead(activeAccount().db, readPropertySummary, project.id, propertyId);
    // After a double tap only the first answer still finds the list in front.
    if (navigation.isFocused()) navigation.navigate('PropertyDetail', { projectId: project.id, propertyId });
  }

  return (
    <PropertyBrowser
      project={project}
      preset={route.params}
      draftPropertyIds={drafts.map((draft) => draft.propertyId)}
      refreshControl={refreshControl}
      onChoose={(propertyId) => void open(propertyId)}
    />
  );
}
