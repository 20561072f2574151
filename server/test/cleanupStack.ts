import type { RegisterCleanup } from './processes/childProcess.js';

/** For resources that outlive a test. runCleanups releases them in reverse order. */
export function createCleanupStack() {
  const cleanups: (() => Promise<void>)[] = [];

  const registerCleanup: RegisterCleanup = cleanUp => {
    cleanups.push(cleanUp);
  };

  async function runCleanups() {
    while (cleanups.length > 0) await cleanups.pop()?.();
  }

  return { registerCleanup, runCleanups };
}
