import { PhotoTimeline } from '@/components/photos/PhotoTimeline';
import { Screen } from '@/components/shared/Screen';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useText } from '@/i18n/useText';
import { readPlace } from '@/repositories/summaryRepository';
import type { ScreenProps } from '@/types/routes';

export function PhotoTimelineScreen({ route }: ScreenProps<'PhotoTimeline'>) {
  const t = useText();
  const { projectId, propertyId } = route.params;
  const { data: place } = useLocalQuery(['projects'], readPlace, projectId, propertyId ?? null);
  const subtitle =
    propertyId === null ? t('common.generalWorks') : (place?.property?.code ?? place?.project.name);
  return (
    <Screen scroll={false} title={t('photos.timeline')} subtitle={subtitle}>
      <PhotoTimeline projectId={projectId} propertyId={propertyId} />
    </Screen>
  );
}
