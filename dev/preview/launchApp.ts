import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';

import { createPreviewServices } from './createPreviewServices';
import { erasePreviewData, loadSampleRecords } from './previewData';
import { type Simulation, useSimulationStore } from './simulationStore';

declare global {
  interface Window {
    /** Lets browser tests operate the toolbar's switches. */
    setSimulation(changes: Partial<Simulation>): void;
  }
}

/**
 * Performs the data action in the URL (`?erase` or `?sampleCount=60`), then starts the app.
 * Actions run first because only one connection at a time can use a database in a browser.
 */
export async function launchApp(): Promise<void> {
  document.body.dataset.launchState = 'pending';
  const parameters = new URLSearchParams(location.search);
  // A reload must not repeat the action.
  history.replaceState(null, '', location.pathname);
  window.setSimulation = (changes) => useSimulationStore.setState(changes);

  const status = document.createElement('p');
  status.className = 'status';
  document.body.prepend(status);
  try {
    if (parameters.has('erase')) await erasePreviewData();
    const services = createPreviewServices();
    if (parameters.has('sampleCount')) {
      status.textContent = 'Loading sample records…';
      await loadSampleRecords(services, Number(parameters.get('sampleCount')));
    }
    registerRootComponent(createApp(services));
    status.remove();
    document.body.dataset.launchState = 'launched';
  } catch (error) {
    status.textContent = `The preview could not start: ${String(error)}`;
    document.body.dataset.launchState = 'failed';
    console.error(error);
  }
}
