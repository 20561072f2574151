import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` once after `delayMs`. A different delayMs restarts the timer, and null stops it. */
export function useTimeout(callback: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs === null) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);
}
