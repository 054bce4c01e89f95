import {TurboModuleRegistry} from 'react-native';

/** Replaces one native module, so that a library's own JavaScript runs. Call before loading it. */
export function mockTurboModule(moduleName: string, nativeModule: object) {
  const {getEnforcing} = TurboModuleRegistry;
  Object.assign(TurboModuleRegistry, {
    getEnforcing: (name: string) => (name === moduleName ? nativeModule : getEnforcing(name)),
  });
}
