import type { Fence } from '@progress/domain';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { isDeviceRooted } from '@/services/position/deviceIntegrity';
import { positionSource } from '@/services/position/positionSource';
import { SiteTracker } from '@/services/position/siteTracker';
import type { PassedFix, SiteStatus } from '@/types/position';

/** Bridges the moment between one step of the flow closing and the next one opening. */
const LINGER_MS = 2_000;
const UNWATCHED: SiteStatus = { started: false, obstacle: null, fix: null, lock: 'noFix' };

/** What the newest watch has found. */
export const useSiteStore = create<SiteStatus>(() => UNWATCHED);

interface SharedWatch {
  fenceKey: string;
  tracker: SiteTracker;
  holders: number;
  end: () => void;
}

let newest: SharedWatch | null = null;

function beginWatch(fence: Fence, fenceKey: string): SharedWatch {
  const tracker = new SiteTracker(fence, { source: positionSource, isRooted: isDeviceRooted });
  const waking = AppState.addEventListener('change', (state) => {
    if (state === 'active' && tracker.status.started) void tracker.restart({ mayAsk: false });
  });
  const watch: SharedWatch = {
    fenceKey,
    tracker,
    holders: 0,
    end() {
      waking.remove();
      tracker.stop();
      if (newest !== watch) return;
      newest = null;
      useSiteStore.setState(UNWATCHED);
    },
  };
  newest = watch;
  tracker.subscribe(() => newest === watch && useSiteStore.setState(tracker.status));
  void tracker.restart({ mayAsk: true });
  return watch;
}

/** The steps of the flow and any held photos share one watch, which ends when the last of them releases it. */
export function holdSiteWatch({ siteLat, siteLng, geofenceRadiusM, siteShape }: Fence) {
  const fence = { siteLat, siteLng, geofenceRadiusM, siteShape };
  const fenceKey = JSON.stringify(fence);
  const watch = newest?.fenceKey === fenceKey ? newest : beginWatch(fence, fenceKey);
  watch.holders += 1;
  return {
    tracker: watch.tracker,
    release: () => void setTimeout(() => --watch.holders === 0 && watch.end(), LINGER_MS),
  };
}

/** The watch of the flow that is open. */
export const siteTracker = (): SiteTracker | undefined => newest?.tracker;

/** The fix that allows an edit at this moment. It may have just run out, which the screen then shows. */
export function editingFix(): PassedFix | null {
  const fix = newest?.tracker.editingPass ?? null;
  if (newest && !fix) useSiteStore.setState(newest.tracker.status);
  return fix;
}
