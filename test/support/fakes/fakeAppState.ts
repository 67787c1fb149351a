import { AppState, type AppStateStatus } from 'react-native';

/** Makes React Native's inert AppState mock deliver events. Returns the function that emits one. */
export function installFakeAppState() {
  const listeners = new Set<(status: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  AppState.currentState = 'active';

  return (status: AppStateStatus) => {
    AppState.currentState = status;
    [...listeners].forEach((listener) => listener(status));
  };
}
