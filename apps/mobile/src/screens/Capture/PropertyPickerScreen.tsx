import { propertyKind } from '@progress/domain';
import { SiteIndicator } from '@/components/location/SiteIndicator';
import { PropertyBrowser } from '@/components/properties/PropertyBrowser';
import { StepFrame } from '@/components/shared/StepFrame';
import { Unread } from '@/components/shared/Unread';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSiteWatch } from '@/hooks/useSiteWatch';
import { useText } from '@/i18n/useText';
import { readProject } from '@/repositories/budgetRepository';
import { listDraftProperties } from '@/repositories/captureRepository';
import { startDraft } from '@/store/sessionActions';
import { siteTracker } from '@/store/siteStore';
import type { ScreenProps } from '@/types/routes';
import { readDraftAhead } from './useOpenDraft';

export function PropertyPickerScreen({ navigation, route }: ScreenProps<'PropertyPicker'>) {
  const t = useText();
  const { projectId } = route.params;
  const { data: project, failed } = useLocalQuery(['projects'], readProject, projectId);
  const { data: draftPropertyIds } = useLocalQuery(['sessions'], listDraftProperties, projectId);
  useSiteWatch(project);

  async function choose(propertyId: string | null) {
    const fix = siteTracker()?.currentPass;
    if (!fix) return navigation.navigate('LocationCheck', { projectId, propertyId });
    const sessionId = await startDraft({ projectId, propertyId }, fix);
    if (!sessionId) return;
    await readDraftAhead(sessionId);
    // After a double tap only the first answer still finds the picker in front.
    if (navigation.isFocused()) navigation.navigate('Capture', { sessionId });
  }

  return (
    <StepFrame
      step={2}
      scroll={false}
      title={t(`capture.choose.${project ? propertyKind(project.type) : 'property'}`)}
      subtitle={project?.name}
      actions={project && <SiteIndicator fence={project} />}
    >
      {project ? (
        <PropertyBrowser
          project={project}
          draftPropertyIds={draftPropertyIds}
          onChoose={(propertyId) => void choose(propertyId)}
        />
      ) : (
        <Unread failed={failed} />
      )}
    </StepFrame>
  );
}
