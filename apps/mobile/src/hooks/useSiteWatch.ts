import type { Fence } from '@progress/domain';
import { useEffect } from 'react';
import { holdSiteWatch } from '@/store/siteStore';

/** Keeps the position watched while the screen is mounted. */
export function useSiteWatch(fence: Fence | null | undefined): void {
  useEffect(() => (fence ? holdSiteWatch(fence).release : undefined), [fence]);
}
