import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../domain/time';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns the time in milliseconds, updated at each multiple of `intervalMs` and on resume. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(
      () => setNowMs(Date.now()),
      intervalMs - (Date.now() % intervalMs),
    );
    return () => clearTimeout(timer);
  }, [nowMs, intervalMs]);
  useForegroundEffect(() => setNowMs(Date.now()));

  return nowMs;
}
