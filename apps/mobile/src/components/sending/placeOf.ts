import type { LocalProject, LocalSession } from '@/db/schema';
import type { Translate } from '@/i18n/useText';

/** Where in its project a session was captured, or null in a project that has no properties. */
export function placeOf(t: Translate, session: LocalSession, project: LocalProject): string | null {
  return session.propertyCode ?? (project.propertyCount > 0 ? t('common.generalWorks') : null);
}
