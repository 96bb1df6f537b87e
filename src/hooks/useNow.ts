import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/lib/time';

/** Returns the time in epoch milliseconds, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs: number = SECOND_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return nowMs;
}
