import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const networkStatus = createNetworkStatus('https://firmhand.example');
const [configuration] = NetInfo.configure.mock.lastCall;

it('probes our server instead of a third party', () => {
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://firmhand.example/health',
    useNativeReachability: false,
  });
});

it('tells our API from a Wi-Fi login page', async () => {
  expect(
    await configuration.reachabilityTest(new Response(null, { headers: { 'x-request-id': 'r1' } })),
  ).toBe(true);
  expect(await configuration.reachabilityTest(new Response('<html>'))).toBe(false);
});

it.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected %s and isInternetReachable %s to isOnline %s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    networkStatus.subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
    expect(listener).toHaveBeenCalledWith(expected);
  },
);
