import { setTimeout } from 'node:timers/promises';

/** Repeats callback until it stops throwing. Unlike vi.waitFor, it also works outside Vitest. */
export async function waitUntil<Result>(
  callback: () => Result | Promise<Result>,
  { timeoutMs = 60_000, intervalMs = 50 } = {},
) {
  const deadlineMs = Date.now() + timeoutMs;
  while (true) {
    try {
      return await callback();
    } catch (error) {
      if (Date.now() >= deadlineMs) throw error;
      await setTimeout(intervalMs);
    }
  }
}
