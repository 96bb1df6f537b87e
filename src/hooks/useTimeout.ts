import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once, `delayMs` after the caller mounts, unless it unmounts first. */
export function useTimeout(onTimeout: () => void, delayMs: number): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
