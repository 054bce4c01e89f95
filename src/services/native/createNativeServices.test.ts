import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';
import {createNativeServices} from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({getVersion: () => '2.3.4'}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-share', () => ({}));
jest
  .spyOn(NativeModules.SourceCode, 'getConstants')
  .mockReturnValue({scriptURL: 'http://localhost:8081/index.bundle'});

it('opens the database named runetally', () => {
  createNativeServices();

  expect(createAsyncStorage).toHaveBeenCalledWith('runetally');
});

it('reports the version of the installed app', () => {
  expect(createNativeServices().appVersion).toBe('2.3.4');
});
