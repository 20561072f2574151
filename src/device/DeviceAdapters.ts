import type { ComponentType, Ref } from 'react';

/**
 * Everything the app needs from the phone. `index.js` passes the native implementations to `App`.
 * An adapter contains no screen layout, user-facing text or product rule.
 */
export interface DeviceAdapters {
  config: AppConfig;
  CameraView: ComponentType<CameraViewProps>;
  WebView: ComponentType<WebViewProps>;
  appearance: AppearanceAdapter;
  dateTimePicker: DateTimePickerAdapter;
  gallery: GalleryAdapter;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
  keychain: KeychainAdapter;
  localization: LocalizationAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  permissions: PermissionsAdapter;
  photoFiles: PhotoFilesAdapter;
  splash: SplashAdapter;
}

export type Unsubscribe = () => void;

export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface JpegOptions {
  /** Upper bound of the longer edge. */
  maxDimensionPx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface CameraHandle {
  /** Resolves to the location of a temporary, upright JPEG for `PhotoFilesAdapter.savePhoto`. */
  capturePhoto(options: JpegOptions): Promise<string>;
}

/** The back camera's preview, with tap to focus. It fills its parent and releases the camera on unmount. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called each time the camera starts. `capturePhoto` must not be called earlier. */
  onStarted: (capabilities: { hasTorch: boolean }) => void;
  /** Called when the camera cannot run. Torch, zoom and focus failures are not reported. */
  onError: (error: Error) => void;
}

export interface WebViewHandle {
  postMessage(message: string): void;
}

/** A page with camera and microphone access. It fills its parent and cannot leave the origin of `url`. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  url: string;
  accessibilityLabel: string;
  onMessage: (message: string) => void;
  /** Called on a load error, an HTTP error or the termination of the renderer process. */
  onError: () => void;
}

export interface AppearanceAdapter {
  /** Applies the app's appearance setting to system dialogs and bars. */
  setColorScheme(preference: 'light' | 'dark' | 'system'): void;
}

export interface DateTimePickerOptions {
  mode: 'datetime' | 'time';
  value: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
}

export interface InlinePickerProps extends DateTimePickerOptions {
  onChange: (value: Date) => void;
}

/** iOS provides a view that the app places in a sheet. Android provides system dialogs. */
export type DateTimePickerAdapter =
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> }
  | {
      presentation: 'dialog';
      /** Resolves to null if the dialog is dismissed. */
      openDialog(options: DateTimePickerOptions): Promise<Date | null>;
    };

export type GalleryResult =
  | {
      status: 'picked';
      /** A temporary JPEG for `PhotoFilesAdapter.savePhoto`. */
      temporaryPath: string;
      /** When the photo was taken, if the system reports it. */
      capturedAt: Date | null;
    }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

export interface GalleryAdapter {
  pickPhoto(options: JpegOptions): Promise<GalleryResult>;
  deleteTemporaryFiles(): Promise<void>;
}

export type HapticEffect =
  'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface HapticsAdapter {
  playEffect(effect: HapticEffect): void;
}

export interface KeepAwakeAdapter {
  setKeepAwake(isEnabled: boolean): void;
}

export interface KeychainAdapter {
  /** Resolves to null if no token is stored or the stored one cannot be decrypted. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LocalizationAdapter {
  /** ISO 639-1 codes in the order of the phone's language settings. */
  getPreferredLanguages(): string[];
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state and on each change. An unknown state counts as connected. */
  subscribeToConnectivity(
    listener: (isConnected: boolean) => void,
  ): Unsubscribe;
  /** Reads the state again, because no change is reported while the app is in the background. */
  refreshConnectivity(): void;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
}

export interface NotificationsAdapter {
  /** Replaces all scheduled notifications. `channelName` is shown in Android's settings. */
  replaceScheduledNotifications(
    notifications: ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Removes scheduled and displayed notifications. */
  cancelAllNotifications(): Promise<void>;
  /** Calls `listener` for each pressed notification, including the one that launched the app. */
  subscribeToPresses(listener: (notificationId: string) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'microphone' | 'notifications';

/** `requestable`: the system may still show its prompt. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionsAdapter {
  /** On Android, a blocked permission reads as `requestable`; only a request reveals it. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Android holds one result listener, so callers must not run two requests concurrently. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** False while Android may deliver a scheduled notification late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
}

export interface PhotoDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** One private directory of JPEG files, excluded from backups and addressed by file name. */
export interface PhotoFilesAdapter {
  /** Moves the file at `temporaryPath` into the directory. */
  savePhoto(temporaryPath: string, fileName: string): Promise<void>;
  /** Resolves to a URI for `Image`, or null if the file does not exist. */
  getPhotoUri(fileName: string): Promise<string | null>;
  /** Appends an existing file to `formData` as an image/jpeg part. */
  appendPhoto(
    formData: FormData,
    fieldName: string,
    fileName: string,
  ): Promise<void>;
  /** Keeps the file only for a complete 200 response. Rejects if no response arrives. */
  downloadPhoto(download: PhotoDownload): Promise<{ statusCode: number }>;
  listPhotos(): Promise<string[]>;
  /** Succeeds if the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
}

export interface SplashAdapter {
  hideSplash(): Promise<void>;
}
