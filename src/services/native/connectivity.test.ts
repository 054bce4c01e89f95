import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function collectReports(states: object[]) {
  const reports: boolean[] = [];
  createConnectivity().subscribe(isConnected => reports.push(isConnected));
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach(handleState);
  return reports;
}

it('disables the reachability probe', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it('ignores isInternetReachable', () => {
  expect(collectReports([{isConnected: true, isInternetReachable: false}])).toEqual([true]);
});

it('reports an unknown state as connected', () => {
  expect(collectReports([{isConnected: null}])).toEqual([true]);
});

it('reports each change once', () => {
  const states = [false, false, true, true, false].map(isConnected => ({isConnected}));

  expect(collectReports(states)).toEqual([false, true, false]);
});

it('unsubscribes from NetInfo', () => {
  const unsubscribe = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValueOnce(unsubscribe);

  createConnectivity().subscribe(jest.fn())();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
