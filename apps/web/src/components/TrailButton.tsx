import type { Project } from '@progress/api';
import { may } from '@progress/domain';
import { routeAddress } from '../api/callRoute';
import { useLanguage, useText } from '../i18n';
import { DownloadButton } from './DownloadButton';
import type { Selection } from './filters/selection';

/** Draws nothing for someone who may not see positions. */
export function TrailButton({ project, selection }: { project: Project; selection: Selection }) {
  const t = useText();
  const language = useLanguage();
  if (!may(project, 'seeAllSessions')) return null;
  const address = routeAddress('exportTrail', {
    params: { projectId: project.id },
    query: { ...selection, language },
  });
  return <DownloadButton label={t('ledger.exportTrail')} address={address} />;
}
