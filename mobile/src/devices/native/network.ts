import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../interfaces/network';

const PROBE_INTERVAL_MS = 20_000;

export const network: Network = {
  subscribe(apiUrl, onChange) {
    // The default probe is a Google host, which is unreachable from mainland China.
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/healthz`,
      reachabilityTest: async (response) => response.status === 200,
      reachabilityLongTimeout: PROBE_INTERVAL_MS,
      useNativeReachability: false,
    });
    // null means that the state is not known yet.
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      onChange(isConnected !== false && isInternetReachable !== false);
    });
  },
};
