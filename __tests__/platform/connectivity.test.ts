import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '@/platform/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns the reachability probe off before the first query', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to online %s', async (isConnected, isOnline) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createConnectivity().checkIsOnline()).toBe(isOnline);
});
