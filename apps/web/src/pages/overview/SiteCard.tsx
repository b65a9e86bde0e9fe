import { Text } from '@mantine/core';
import { useProject } from '../../app/context';
import { SectionCard } from '../../components/SectionCard';
import { SiteDrawing } from '../../components/SiteDrawing';
import { useFormat, useText } from '../../i18n';

export function SiteCard() {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  return (
    <SectionCard title={t('progress.site')}>
      <SiteDrawing fence={project} height={260} />
      <Text size="sm" c="dimmed">
        {t('review.position.allowed', { distance: format.distance(project.geofenceRadiusM) })}
      </Text>
    </SectionCard>
  );
}
