import type { ProjectType } from '@progress/domain';
import type { IconName } from '@/components/shared/Icon';

export const PROJECT_ICONS: Record<ProjectType, IconName> = {
  housing: 'home',
  remodel: 'tool',
  infrastructure: 'map',
  other: 'box',
};
