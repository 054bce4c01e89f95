import {NativeModules} from 'react-native';
import {getApiBaseUrl} from './apiBaseUrl';

function arrangeScriptUrl(scriptURL: string) {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({scriptURL});
}

it('uses the configured URL', () => {
  expect(getApiBaseUrl('https://api.example.com')).toBe('https://api.example.com');
});

it.each([undefined, ''])("uses port 3000 of Metro's host when the URL is %p", configuredUrl => {
  arrangeScriptUrl('http://192.0.2.7:8081/index.bundle?platform=ios');

  expect(getApiBaseUrl(configuredUrl)).toBe('http://192.0.2.7:3000');
});

it('uses localhost when a debug build runs its embedded bundle', () => {
  arrangeScriptUrl('file:///Runetally.app/main.jsbundle');

  expect(getApiBaseUrl(undefined)).toBe('http://localhost:3000');
});
