import { act } from '@testing-library/react-native';
import {
  AppState,
  type AppStateStatus,
  BackHandler,
  DeviceEventEmitter,
} from 'react-native';

import type { VideoPageMessage } from '../domain/videoPage';
import { flushUpdates } from './clock';
import { phone } from './fakePhone';

let backListeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];

/** Connects AppState and BackHandler, which emit nothing under Jest, to the functions below. */
export function mockSystemEvents(): void {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((eventName, listener) =>
      DeviceEventEmitter.addListener(`appState:${eventName}`, listener),
    );

  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners = [listener, ...backListeners];
      return {
        remove() {
          backListeners = backListeners.filter(other => other !== listener);
        },
      };
    });
}

async function dispatchEvent(emitEvent: () => void): Promise<void> {
  await act(async () => emitEvent());
  await flushUpdates();
}

export function setConnected(isConnected: boolean): Promise<void> {
  phone.isConnected = isConnected;
  return dispatchEvent(() =>
    DeviceEventEmitter.emit('connectivityChange', isConnected),
  );
}

export function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  return dispatchEvent(() =>
    DeviceEventEmitter.emit('appState:change', appState),
  );
}

export async function returnFromBackground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

/** As on Android, the newest listener runs first, and one that returns true consumes the event. */
export function pressAndroidBack(): Promise<void> {
  return dispatchEvent(() =>
    backListeners.some(listener =>
      listener({ type: 'hardwareBackPress', timeStamp: Date.now() }),
    ),
  );
}

export function pressNotification(title: string): Promise<void> {
  const { id } = phone.scheduledNotifications.find(
    notification => notification.title === title,
  )!;
  return dispatchEvent(() => DeviceEventEmitter.emit('notificationPress', id));
}

export function postFromVideoPage(message: VideoPageMessage): Promise<void> {
  return dispatchEvent(() => phone.webView!.onMessage(JSON.stringify(message)));
}

export function crashWebView(): Promise<void> {
  return dispatchEvent(() => phone.webView!.onError());
}
