import { Banner } from '@/components/shared/Banner';
import type { LocalProject } from '@/db/schema';
import { useText } from '@/i18n/useText';

/** Why a project takes no more capture, if it does not. */
export function ProjectNotice({ project: { availability, archived } }: { project: LocalProject }) {
  const t = useText();
  const notice = availability === 'downloaded' ? archived && 'archived' : availability;
  return notice && <Banner tone="warning" message={t(`project.notice.${notice}`)} />;
}
