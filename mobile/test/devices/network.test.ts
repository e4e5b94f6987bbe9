import NetInfo from '@react-native-community/netinfo';

import { network } from '@/devices/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes our own server', () => {
  network.subscribe('https://api.test', jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.test/healthz',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expected) => {
  const onChange = jest.fn();
  network.subscribe('https://api.test', onChange);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as never);

  expect(onChange).toHaveBeenCalledWith(expected);
});
