import type { ReactElement } from 'react';

import { useSimulationStore } from './simulationStore';

const SWITCHES = [
  ['isReadingPaused', 'Reading paused'],
  ['isStorageFull', 'Storage full'],
  ['isOffline', 'Offline'],
  ['isSharingUnavailable', 'Sharing unavailable'],
  ['isDatabaseUnavailable', 'Database fails on next start'],
] as const;

export function SimulationControls(): ReactElement {
  const simulation = useSimulationStore();
  const { setState } = useSimulationStore;

  return (
    <fieldset>
      <legend>Simulate</legend>
      <Checkbox
        label="Camera denied"
        isChecked={simulation.cameraPermission === 'denied'}
        onChange={(isDenied) => setState({ cameraPermission: isDenied ? 'denied' : 'granted' })}
      />
      <Checkbox
        label="No vertical text reading"
        isChecked={simulation.recognitionMethod === 'standard'}
        onChange={(isStandard) =>
          setState({ recognitionMethod: isStandard ? 'standard' : 'extended' })
        }
      />
      {SWITCHES.map(([key, label]) => (
        <Checkbox
          key={key}
          label={label}
          isChecked={simulation[key]}
          onChange={(isChecked) => setState({ [key]: isChecked })}
        />
      ))}
    </fieldset>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
