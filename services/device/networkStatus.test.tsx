import { NativeModules } from 'react-native';

import { networkStatus } from './networkStatus';

it('makes no reachability request when the platform reports a connection', async () => {
  // Only the native half is a mock, so NetInfo's own polling logic runs.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));

  expect(await networkStatus.isConnected()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
