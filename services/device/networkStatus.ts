import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkStatus, Unsubscribe } from '../appServices';

// By default NetInfo polls a Google address on iOS. This must precede every other call.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as connected: the request itself then finds out. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const networkStatus: NetworkStatus = {
  async isConnected(): Promise<boolean> {
    return hasConnection(await NetInfo.fetch());
  },

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    return NetInfo.addEventListener((state) => listener(hasConnection(state)));
  },
};
