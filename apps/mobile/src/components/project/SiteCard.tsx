import { AppText } from '@/components/shared/AppText';
import { SectionCard } from '@/components/shared/SectionCard';
import { SiteMap } from '@/components/site/SiteMap';
import type { LocalProject } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';

export function SiteCard({ project }: { project: LocalProject }) {
  const t = useText();
  const format = useFormat();
  const distance = format.quantity(project.geofenceRadiusM, 'm');
  return (
    <SectionCard title={t('project.site')}>
      {project.address !== '' && <AppText selectable>{project.address}</AppText>}
      <SiteMap fence={project} />
      <AppText variant="caption" tone="muted">
        {t(project.siteShape ? 'project.fenceShape' : 'project.fenceCircle', { distance })}
      </AppText>
    </SectionCard>
  );
}
