import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for good that calls the newest handler, so that a memoised control is not drawn again for it. */
export function useSteadyCallback<Args extends unknown[]>(handler: (...args: Args) => void) {
  const newest = useRef(handler);
  useLayoutEffect(() => void (newest.current = handler));
  return useCallback((...args: Args) => newest.current(...args), []);
}
