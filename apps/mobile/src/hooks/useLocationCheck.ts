import { useEffect, useState } from 'react';
import { CHECK_BEGINS, runLocationCheck } from '@/services/position/locationCheck';
import { holdSiteWatch, siteTracker } from '@/store/siteStore';
import type { Site } from '@/types/position';

/** Runs the check while `active`. Trying again asks for permission again and gives a new 30 s. */
export function useLocationCheck(site: Site | null | undefined, active: boolean) {
  const [check, setCheck] = useState(CHECK_BEGINS);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!site || !active) return;
    const { tracker, release } = holdSiteWatch(site);
    const end = runLocationCheck(tracker, setCheck);
    return () => {
      end();
      release();
      setCheck(CHECK_BEGINS);
    };
  }, [site, active, attempt]);

  const tryAgain = () => {
    void siteTracker()?.restart({ mayAsk: true });
    setAttempt(attempt + 1);
  };
  return { check, tryAgain };
}
