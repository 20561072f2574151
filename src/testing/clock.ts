import { act } from '@testing-library/react-native';

const MAX_STEP_MS = 250;
const FRAME_MS = 16;

/** Enough for a chain of request, render, effect and further request to finish. */
const FLUSH_FRAME_COUNT = 6;

/** Advances the fake clock in steps, because React runs effects only when `act` returns. */
export async function advanceTime(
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
