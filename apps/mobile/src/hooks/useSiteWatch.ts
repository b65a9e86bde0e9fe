import { useEffect } from 'react';
import { holdSiteWatch } from '@/store/siteStore';
import type { Site } from '@/types/position';

/** Keeps the position watched while the screen is mounted. */
export function useSiteWatch(site: Site | null | undefined): void {
  useEffect(() => (site ? holdSiteWatch(site).release : undefined), [site]);
}
