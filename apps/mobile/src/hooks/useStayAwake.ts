import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { isRunning, useDownloadStore } from '@/store/downloadStore';
import { usePhotoIntakeStore } from '@/store/photoIntakeStore';
import { isUnderWay, useSendStore } from '@/store/sendStore';

let spells = 0;

/** A phone that locks itself suspends the app, which would end a send, a download or a photo's wait for a fix. */
export function useStayAwake(): void {
  const sending = useSendStore(({ jobs, round }) => round.some((id) => isUnderWay(jobs[id])));
  const downloading = useDownloadStore(({ jobs }) => Object.values(jobs).some(isRunning));
  const holding = usePhotoIntakeStore(({ incoming }) => incoming.some(({ state }) => state === 'held'));
  const busy = sending || downloading || holding;

  useEffect(() => {
    if (!busy) return;
    const tag = `work ${++spells}`;
    // A browser may refuse, and the work goes on all the same.
    const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [busy]);
}
