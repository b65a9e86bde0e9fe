import { AppState } from 'react-native';
import { create } from 'zustand';
import { isDeviceRooted } from '@/services/position/deviceIntegrity';
import { positionSource } from '@/services/position/positionSource';
import { SiteTracker } from '@/services/position/siteTracker';
import type { PassedFix, Site, SiteStatus } from '@/types/position';

/** Bridges the moment between one step of the flow closing and the next one opening. */
const LINGER_MS = 2_000;
const UNWATCHED: SiteStatus = { started: false, obstacle: null, fix: null, lock: 'noFix' };

/** What the watch of the open flow has found. */
export const useSiteStore = create<SiteStatus>(() => UNWATCHED);

interface SharedWatch {
  tracker: SiteTracker;
  holders: number;
  end: () => void;
}

/** By project. A held photo can keep one going while another project is open. */
const watches = new Map<string, SharedWatch>();
let shown: SiteTracker | undefined;

function show(tracker: SiteTracker | undefined): void {
  shown = tracker;
  useSiteStore.setState(tracker?.status ?? UNWATCHED);
}

function beginWatch(site: Site): SharedWatch {
  const tracker = new SiteTracker(site, { source: positionSource, isRooted: isDeviceRooted });
  const waking = AppState.addEventListener('change', (state) => {
    if (state === 'active' && tracker.status.started) void tracker.restart({ mayAsk: false });
  });
  const watch: SharedWatch = {
    tracker,
    holders: 0,
    end() {
      waking.remove();
      tracker.stop();
      watches.delete(site.id);
      if (shown === tracker) show(undefined);
    },
  };
  watches.set(site.id, watch);
  tracker.subscribe(() => shown === tracker && show(tracker));
  void tracker.restart({ mayAsk: true });
  return watch;
}

/** Shares the project's watch, with the fence that it has now. It ends when its last holder releases it. */
export function joinSiteWatch(site: Site) {
  const watch = watches.get(site.id) ?? beginWatch(site);
  watch.holders += 1;
  return {
    tracker: watch.tracker,
    release: () => void setTimeout(() => --watch.holders === 0 && watch.end(), LINGER_MS),
  };
}

/** For the steps of the flow, which follow the stored project: their fence is the newest, and their watch shows. */
export function holdSiteWatch(site: Site) {
  const held = joinSiteWatch(site);
  held.tracker.moveFence(site);
  if (shown !== held.tracker) show(held.tracker);
  return held;
}

/** The watch of the flow that is open. */
export const siteTracker = (): SiteTracker | undefined => shown;

/** The fix that allows an edit at this moment. It may have just run out, which the screen then shows. */
export function editingFix(): PassedFix | null {
  const fix = shown?.editingPass ?? null;
  if (shown && !fix) show(shown);
  return fix;
}
