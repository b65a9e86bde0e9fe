import type { LocalProject, LocalProperty, LocalSession } from '@/db/schema';
import type { Translate } from '@/i18n/useText';

interface Place {
  session: LocalSession;
  project: LocalProject;
  /** Gives its code as it is now, rather than at capture. */
  property?: LocalProperty | null;
}

/** The lot, the section or General works; null in a project with no properties. */
export function placeTitle(t: Translate, { session, project, property }: Place): string | null {
  return (
    property?.code ?? session.propertyCode ?? (project.propertyCount > 0 ? t('common.generalWorks') : null)
  );
}
