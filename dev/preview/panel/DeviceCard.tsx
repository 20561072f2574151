import type { ReactElement } from 'react';
import type { PermissionStatus } from '../../../src/device/DeviceAdapters';
import { Icon } from '../controls/Icon';
import { PanelCard } from '../controls/PanelCard';
import { PanelRow } from '../controls/PanelRow';
import { RadioGroup } from '../controls/RadioGroup';
import { SwitchRow } from '../controls/SwitchRow';
import { PERMISSION_LABELS } from '../device/deviceState';
import { deviceSettingsStore } from '../device/deviceStores';
import { useStoredState } from '../shared/storedState';
import {
  phoneFrameStore,
  restartApp,
  type ColorScheme,
} from './phoneFrameStore';

const PERMISSION_OPTIONS: [PermissionStatus, string][] = [
  ['granted', 'Allow'],
  ['requestable', 'Ask'],
  ['blocked', 'Deny'],
];
const COLOR_SCHEME_OPTIONS: [ColorScheme, string][] = [
  ['light', 'Light'],
  ['dark', 'Dark'],
];
const FONT_SCALE_OPTIONS: [number, string][] = [
  [1, '100%'],
  [1.3, '130%'],
  [2, '200%'],
];

function changeFontScale(fontScale: number): void {
  deviceSettingsStore.updateState({ fontScale });
  restartApp();
}

export function DeviceCard(): ReactElement {
  const settings = useStoredState(deviceSettingsStore);
  const { colorScheme } = useStoredState(phoneFrameStore);
  const updateSettings = deviceSettingsStore.updateState;

  const restartButton = (
    <button onClick={restartApp}>
      <Icon name="restart" />
      Restart app
    </button>
  );

  return (
    <PanelCard title="Phone" icon="cellphone-cog" action={restartButton}>
      <SwitchRow
        title="Network"
        detail={settings.isOnline ? 'Connected' : 'Airplane mode'}
        isChecked={settings.isOnline}
        onChange={isOnline => updateSettings({ isOnline })}
      />
      <PanelRow
        title="Detector display"
        detail={`${settings.detectorReadingMgL.toFixed(2)} mg/L`}
      >
        <input
          type="range"
          aria-label="Detector display"
          max={0.5}
          step={0.01}
          value={settings.detectorReadingMgL}
          onChange={event =>
            updateSettings({ detectorReadingMgL: event.target.valueAsNumber })
          }
        />
      </PanelRow>
      {PERMISSION_LABELS.map(([name, label]) => (
        <PanelRow key={name} title={label}>
          <RadioGroup
            label={label}
            options={PERMISSION_OPTIONS}
            value={settings[name]}
            onChange={status => updateSettings({ [name]: status })}
          />
        </PanelRow>
      ))}
      <PanelRow title="Appearance">
        <RadioGroup
          label="Appearance"
          options={COLOR_SCHEME_OPTIONS}
          value={colorScheme}
          onChange={value =>
            phoneFrameStore.updateState({ colorScheme: value })
          }
        />
      </PanelRow>
      <PanelRow title="Text size">
        <RadioGroup
          label="Text size"
          options={FONT_SCALE_OPTIONS}
          value={settings.fontScale}
          onChange={changeFontScale}
        />
      </PanelRow>
    </PanelCard>
  );
}
