import type { ReactElement } from 'react';
import { PanelCard } from '../controls/PanelCard';
import { RadioGroup } from '../controls/RadioGroup';
import { SwitchRow } from '../controls/SwitchRow';
import { useStoredState } from '../shared/storedState';
import { officerSettingsStore, type OfficerMode } from './officerSettingsStore';
import { OfficerSimulator } from './OfficerSimulator';

const MODE_OPTIONS: [OfficerMode, string][] = [
  ['automatic', 'Auto'],
  ['rejected', 'Reject'],
  ['redo', 'Redo'],
  ['manual', 'Manual'],
  ['absent', 'Never join'],
];

const MODE_DESCRIPTIONS: Record<OfficerMode, string> = {
  automatic: 'Joins, approves 0.00 mg/L and rejects any other reading.',
  rejected: 'Joins and rejects every roll call.',
  redo: 'Joins and asks for a redo.',
  manual: 'Joins and waits for your verdict.',
  absent: 'Leaves roll calls in the queue until they time out.',
};

export function OfficerCard(): ReactElement {
  const settings = useStoredState(officerSettingsStore);
  const updateSettings = officerSettingsStore.updateState;

  return (
    <PanelCard title="Officer" icon="face-agent">
      <RadioGroup
        label="Officer's behavior"
        options={MODE_OPTIONS}
        value={settings.mode}
        onChange={mode => updateSettings({ mode })}
      />
      <p>{MODE_DESCRIPTIONS[settings.mode]}</p>
      <OfficerSimulator />
      <SwitchRow
        title="Use my webcam"
        detail="Instead of the drawn officer"
        isChecked={settings.isWebcamEnabled}
        onChange={isWebcamEnabled => updateSettings({ isWebcamEnabled })}
      />
    </PanelCard>
  );
}
