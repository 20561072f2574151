import type { ReactElement } from 'react';
import type {
  PermissionName,
  PermissionsAdapter,
} from '../../../src/device/DeviceAdapters';
import { moveAppToBackground, moveAppToForeground } from '../device/appState';
import { PERMISSION_LABELS } from '../device/deviceState';
import { deviceSettingsStore } from '../device/deviceStores';
import { showSystemDialog } from '../phone/systemDialog';
import { useStoredState } from '../shared/storedState';

function setPermission(name: PermissionName, isGranted: boolean): void {
  deviceSettingsStore.updateState({
    [name]: isGranted ? 'granted' : 'blocked',
  });
}

function PermissionSwitches(): ReactElement[] {
  const settings = useStoredState(deviceSettingsStore);
  return PERMISSION_LABELS.map(([name, label]) => (
    <label key={name}>
      {label}
      <input
        className="switch"
        type="checkbox"
        role="switch"
        checked={settings[name] === 'granted'}
        onChange={event => setPermission(name, event.target.checked)}
      />
    </label>
  ));
}

function showPermissionPrompt(name: PermissionName): Promise<boolean | null> {
  return showSystemDialog<boolean>(
    { title: `Allow “Shirafu” to use your ${name}?`, layout: 'alert' },
    close => (
      <footer>
        <button onClick={() => close(false)}>Don’t allow</button>
        <button onClick={() => close(true)}>Allow</button>
      </footer>
    ),
  );
}

export function createFakePermissions(): PermissionsAdapter {
  // On a phone, the app is never in the foreground while a permission changes.
  deviceSettingsStore.subscribe((settings, previousSettings) => {
    const hasChanged = PERMISSION_LABELS.some(
      ([name]) => settings[name] !== previousSettings[name],
    );
    if (hasChanged && document.visibilityState === 'visible') {
      moveAppToBackground();
      setTimeout(moveAppToForeground);
    }
  });

  return {
    checkPermission: async name => deviceSettingsStore.getState()[name],
    async requestPermission(name) {
      if (deviceSettingsStore.getState()[name] === 'requestable') {
        const isGranted = await showPermissionPrompt(name);
        if (isGranted !== null) setPermission(name, isGranted);
      }
      return deviceSettingsStore.getState()[name];
    },
    // As on iOS, which has no alarm setting.
    canScheduleExactAlarms: async () => true,
    async openAlarmSettings() {},
    async openSettings() {
      moveAppToBackground();
      await showSystemDialog(
        { title: 'System settings', layout: 'sheet' },
        close => (
          <>
            <PermissionSwitches />
            <footer>
              <button onClick={() => close(null)}>Back to Shirafu</button>
            </footer>
          </>
        ),
      );
      moveAppToForeground();
    },
  };
}
