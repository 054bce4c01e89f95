import {mockTurboModule} from '../../../test/native/turboModules';

// React Native has no crypto global until the polyfill installs one.
Reflect.deleteProperty(globalThis, 'crypto');
Object.assign(globalThis, {RN$Bridgeless: true});
mockTurboModule('RNGetRandomValues', {
  getRandomBase64: (byteCount: number) => Buffer.alloc(byteCount, 7).toString('base64'),
});
const {getRandomBytes} = jest.requireActual('./randomBytes');

it("returns bytes from the platform's generator", () => {
  expect([...getRandomBytes(4)]).toEqual([7, 7, 7, 7]);
});
