import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { createApp } from '@/app/createApp';
import { openRegister } from '@/services/register/openRegister';
import type { Register } from '@/services/register/registerTypes';

import { createTestServices, type TestServices } from './createTestServices';
import { installFakeAppState } from './fakes/fakeAppState';

/** Long enough on the fake clock for a query to deliver its result and a transition to start. */
const SETTLE_DURATION_MS = 100;
const SEED_INTERVAL_MS = 1000;

interface RenderAppOptions {
  /** The device to run on. Pass one to configure its fakes before the app starts. */
  services?: TestServices;
  /** Stores records before the app starts. */
  seed?: (register: Register) => Promise<unknown>;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Renders the real app on in-memory SQLite and fake devices, and waits for its first screen. */
export async function renderApp({ services = createTestServices(), seed }: RenderAppOptions = {}) {
  services.clock.followFakeTimers();
  const emitAppState = installFakeAppState();
  if (seed) await seedRegister(services, seed);
  await launchApp(services);

  return {
    services,
    user: createUser(),
    /** A second handle for assertions. The running app is not notified of writes through it. */
    openRegister: () => openStoredRegister(services),
    restartApp: async () => {
      await terminateApp(services);
      await launchApp(services);
    },
    scanCode: (data: string) => runInApp(() => services.camera.emitBarcode(data)),
    setConnected: (isConnected: boolean) =>
      runInApp(() => services.networkStatus.setConnected(isConnected)),
    setAppState: (status: AppStateStatus) => runInApp(() => emitAppState(status)),
    resumeReads: () => runInApp(() => services.recognizer.resumeReads()),
    triggerBackgroundTask: () => waitForResult(() => services.backgroundTask.trigger()),
  };
}

export function createUser() {
  // A timer that fires outside act() would leave its render pending for the rest of the test.
  return userEvent.setup({
    advanceTimers: (delayMs) => act(() => jest.advanceTimersByTimeAsync(delayMs)),
  });
}

/** Advances the timers and the app's clock, and renders what results. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Awaits `work` while the fake timers run. A plain `await` would hang on its first timer. */
export async function waitForResult<Result>(work: () => Promise<Result>) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  const promise = work();
  promise.then(markSettled, markSettled);
  await waitFor(() => expect(isSettled).toBe(true), { timeout: 60_000 });
  return promise;
}

async function runInApp(emitEvent: () => void) {
  await act(async () => emitEvent());
  await advanceTime();
}

function openStoredRegister(services: TestServices, clock = { now: () => services.clock.now() }) {
  const openDatabase = async () => services.databases.getConnection('register');
  return openRegister({ ...services, openDatabase, clock });
}

/** Each write gets a later timestamp than the one before, which fixes the order of results. */
async function seedRegister(services: TestServices, seed: Required<RenderAppOptions>['seed']) {
  const now = () => {
    services.clock.advanceTime(SEED_INTERVAL_MS);
    return services.clock.now();
  };
  const register = await openStoredRegister(services, { now });
  await waitForResult(() => seed(register));
  services.clock.advanceTime(SEED_INTERVAL_MS);
}

async function launchApp(services: TestServices) {
  services.system.isSplashScreenVisible = true;
  const App = createApp(services);
  render(<App />);
  await waitFor(() => expect(services.system.isSplashScreenVisible).toBe(false));
  await advanceTime();
}

/** As when the OS kills the process: what unmounting would write to a database is lost. */
async function terminateApp(services: TestServices) {
  await act(() => services.databases.terminateConnections());
  screen.unmount();
  services.recognizer.discardPausedReads();
  services.networkStatus.removeAllListeners();
  jest.clearAllTimers();
}
