import { BackHandler } from 'react-native';

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

/** Implements BackHandler, which react-native-web lacks, with the Escape key. */
export function emulateBackButton(): void {
  const handlers = new Set<BackPressHandler>();

  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  window.addEventListener('keyup', ({ key, timeStamp }) => {
    if (key !== 'Escape') return;
    [...handlers].findLast(handler =>
      handler({ type: 'hardwareBackPress', timeStamp }),
    );
  });
}
