import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../../src/device/DeviceAdapters';

interface StoredState<State> {
  getState(): State;
  updateState(changes: Partial<State>): void;
  subscribe(
    listener: (state: State, previousState: State) => void,
  ): Unsubscribe;
}

/** Creates state in sessionStorage, which survives a reload and is shared by the frames of one tab. */
export function createStoredState<State extends object>(
  storageKey: string,
  defaultState: State,
): StoredState<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  const readState = (): State => ({
    ...defaultState,
    ...(JSON.parse(
      sessionStorage.getItem(storageKey) ?? '{}',
    ) as Partial<State>),
  });
  let state = readState();

  function reloadState(): void {
    const previousState = state;
    state = readState();
    listeners.forEach(listener => listener(state, previousState));
  }

  window.addEventListener('storage', event => {
    if (event.key === storageKey) reloadState();
  });

  return {
    getState: () => state,
    updateState(changes) {
      sessionStorage.setItem(
        storageKey,
        JSON.stringify({ ...readState(), ...changes }),
      );
      reloadState();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStoredState<State>(storedState: StoredState<State>): State {
  return useSyncExternalStore(storedState.subscribe, storedState.getState);
}
