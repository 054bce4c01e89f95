import {NativeModules} from 'react-native';

const DEV_SERVER_PORT = 3000;

/** Only a debug build can lack `configuredUrl`: babel.config.js refuses such a release bundle. */
export function getApiBaseUrl(configuredUrl: string | undefined): string {
  return configuredUrl || `http://${getMetroHost()}:${DEV_SERVER_PORT}`;
}

function getMetroHost(): string {
  const {scriptURL}: {scriptURL: string} = NativeModules.SourceCode.getConstants();
  // A debug build that cannot reach Metro runs its embedded bundle from a file: URL.
  return scriptURL.startsWith('http') ? new URL(scriptURL).hostname : 'localhost';
}
