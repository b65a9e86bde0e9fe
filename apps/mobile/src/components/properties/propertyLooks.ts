import { isStalled, propertyState, type PropertyStanding, type PropertyState } from '@progress/domain';
import type { IconName } from '@/components/shared/Icon';
import type { Tone } from '@/theme/tokens';

/** A property in progress that has not moved for two weeks shows as stalled. */
export type ShownState = PropertyState | 'stalled';

export const shownState = (property: PropertyStanding, nowMs: number): ShownState =>
  isStalled(property, nowMs) ? 'stalled' : propertyState(property);

export const STATE_LOOKS: Record<ShownState, { tone: Tone; icon: IconName }> = {
  notStarted: { tone: 'neutral', icon: 'circle' },
  inProgress: { tone: 'info', icon: 'trending-up' },
  stalled: { tone: 'warning', icon: 'clock' },
  complete: { tone: 'success', icon: 'check' },
};

export const KIND_ICONS = { lot: 'home', section: 'git-commit', property: 'box' } as const;
