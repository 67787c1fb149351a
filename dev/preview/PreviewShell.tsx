import { type ReactElement, useState } from 'react';

import { SimulationControls } from './SimulationControls';

const SAMPLE_COUNTS = [60, 3000, 30_000];
const SCREEN_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

/** The app runs in an iframe, so that its modals and window dimensions are the phone's. */
export function PreviewShell(): ReactElement {
  const [launch, setLaunch] = useState({ id: 0, query: '' });
  const [isSmallScreen, setIsSmallScreen] = useState(false);

  function launchApp(query: string): void {
    setLaunch({ id: launch.id + 1, query });
  }

  function eraseData(): void {
    if (window.confirm('Erase all data in the preview?')) launchApp('?erase');
  }

  return (
    <div className="shell">
      <iframe
        key={launch.id}
        className="phone"
        title="Tanafuda"
        src={`/${launch.query}`}
        style={isSmallScreen ? SCREEN_SIZES.small : SCREEN_SIZES.regular}
      />
      <aside className="toolbar">
        <h1>Tanafuda preview</h1>
        <fieldset>
          <legend>Data</legend>
          {SAMPLE_COUNTS.map((sampleCount) => (
            <button key={sampleCount} onClick={() => launchApp(`?sampleCount=${sampleCount}`)}>
              Add {sampleCount.toLocaleString('en')} sample records
            </button>
          ))}
          <button onClick={eraseData}>Erase all data</button>
        </fieldset>
        <SimulationControls />
        <fieldset>
          <legend>Phone</legend>
          <label>
            Small screen (320 × 568)
            <input
              type="checkbox"
              checked={isSmallScreen}
              onChange={(event) => setIsSmallScreen(event.target.checked)}
            />
          </label>
          <button onClick={() => launchApp('')}>Restart the app</button>
        </fieldset>
      </aside>
    </div>
  );
}
