import type {
  CameraViewProps,
  DateTimePickerOptions,
  GalleryResult,
  HapticEffect,
  PermissionName,
  PermissionStatus,
  ScheduledNotification,
  WebViewProps,
} from '../device/DeviceAdapters';

function createPhoneState() {
  return {
    isConnected: true,
    preferredLanguages: ['en'],
    keychainToken: null as string | null,
    isSplashVisible: true,
    isKeptAwake: false,
    hapticEffects: [] as HapticEffect[],

    fileNames: new Set<string>(),
    isDiskFull: false,
    galleryResult: { status: 'cancelled' } as GalleryResult,

    permissions: {
      camera: 'granted',
      microphone: 'granted',
      notifications: 'granted',
    } as Record<PermissionName, PermissionStatus>,
    /** The status that a `requestable` permission gets when the system prompts for it. */
    promptResult: 'granted' as PermissionStatus,
    promptedPermissions: [] as PermissionName[],
    isSettingsOpen: false,
    canScheduleExactAlarms: true,
    isAlarmSettingsOpen: false,

    scheduledNotifications: [] as ScheduledNotification[],
    launchNotificationId: null as string | null,

    /** The props of the mounted camera, or null while it is released. */
    camera: null as CameraViewProps | null,
    canCameraStart: true,

    /** The props of the mounted WebView. */
    webView: null as WebViewProps | null,
    loadedUrls: [] as string[],
    /** The messages posted to the current page load. */
    webViewMessages: [] as unknown[],

    pickerPresentation: 'dialog' as 'dialog' | 'inline',
    /** The value that the driver selects in a date-time picker. Null dismisses the dialog. */
    pickerResult: null as Date | null,
    openedPickerDialogs: [] as DateTimePickerOptions[],
  };
}

/** The state behind the fake DeviceAdapters. It survives an app restart. Tests read and assign its fields. */
export const phone = createPhoneState();

export function resetPhone(): void {
  Object.assign(phone, createPhoneState());
}
