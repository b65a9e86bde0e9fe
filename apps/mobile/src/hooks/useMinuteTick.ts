import { useEffect, useState } from 'react';

/** Redraws once a minute, to keep "5 minutes ago" true on a screen left open. */
export function useMinuteTick(): void {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), 60_000);
    return () => clearInterval(timer);
  }, []);
}
