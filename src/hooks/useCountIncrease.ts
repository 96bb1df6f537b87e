import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onIncrease` when `count` grows, deferred until the caller's screen is focused. */
export function useCountIncrease(count: number, onIncrease: () => void): void {
  const isFocused = useIsFocused();
  const previousCountRef = useRef(count);
  const handleIncrease = useEffectEvent(onIncrease);

  useEffect(() => {
    if (!isFocused) return;
    if (count > previousCountRef.current) handleIncrease();
    previousCountRef.current = count;
  }, [count, isFocused]);
}
