import { act } from '@testing-library/react-native';

import { NOW_MS } from './factories';

const MAX_STEP_MS = 250;
const FRAME_MS = 16;

/** Enough for a chain of request, render, effect and further request to finish. */
const FLUSH_FRAME_COUNT = 6;

export function installFakeClock(): void {
  jest.useFakeTimers({
    now: NOW_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  // The preset's version has no delay, so a looping animation would run 1,000 frames per second.
  global.requestAnimationFrame = callback =>
    Number(setTimeout(() => callback(performance.now()), FRAME_MS));
}

/** Advances the fake clock in steps, because React runs effects only when `act` returns. */
async function advanceTime(
  durationMs: number,
  stepMs = MAX_STEP_MS,
): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await act(() =>
      jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)),
    );
  }
}

export function flushUpdates(): Promise<void> {
  return advanceTime(FLUSH_FRAME_COUNT * FRAME_MS, FRAME_MS);
}

export async function advanceSeconds(seconds: number): Promise<void> {
  await advanceTime(seconds * 1000);
  await flushUpdates();
}
