import type { Fence } from '@progress/domain';
import { useEffect, useState } from 'react';
import { CHECK_BEGINS, runLocationCheck } from '@/services/position/locationCheck';
import { holdSiteWatch, siteTracker } from '@/store/siteStore';

/** Runs the check while `active`. Trying again asks for permission again and gives a new 30 s. */
export function useLocationCheck(fence: Fence | null | undefined, active: boolean) {
  const [check, setCheck] = useState(CHECK_BEGINS);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!fence || !active) return;
    const { tracker, release } = holdSiteWatch(fence);
    const end = runLocationCheck(tracker, setCheck);
    return () => {
      end();
      release();
      setCheck(CHECK_BEGINS);
    };
  }, [fence, active, attempt]);

  const tryAgain = () => {
    void siteTracker()?.restart({ mayAsk: true });
    setAttempt(attempt + 1);
  };
  return { check, tryAgain };
}
