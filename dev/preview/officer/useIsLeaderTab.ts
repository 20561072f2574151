import { useEffect, useState } from 'react';

const LOCK_NAME = 'dev:officerSimulator';

/** Elects the most recently loaded tab, so that two tabs never answer the same roll call. */
export function useIsLeaderTab(): boolean {
  const [isLeader, setIsLeader] = useState(false);

  useEffect(() => {
    function holdLockUntilUnload(): Promise<never> {
      setIsLeader(true);
      return new Promise(() => {});
    }
    function requestLock(options: LockOptions): void {
      navigator.locks
        .request(LOCK_NAME, options, holdLockUntilUnload)
        .catch((error: DOMException) => {
          if (error.name !== 'AbortError') throw error;
          // A newer tab stole the lock. This tab resumes when that one closes.
          setIsLeader(false);
          requestLock({});
        });
    }
    requestLock({ steal: true });
  }, []);

  return isLeader;
}
