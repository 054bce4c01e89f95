import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Appearance} from 'react-native';
import {getVersion} from 'react-native-device-info';
import type {AppServices} from '../AppServices';
import {CachedImage} from './CachedImage';
import {getApiBaseUrl} from './apiBaseUrl';
import {backButton} from './backButton';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {pickFile} from './pickFile';
import {getRandomBytes} from './randomBytes';
import {saveFile} from './saveFile';
import {share} from './share';

// Babel replaces process.env.API_BASE_URL with its value at build time.
declare const process: {env: {API_BASE_URL?: string}};

// Renaming the database orphans the data on every installed phone.
const DATABASE_NAME = 'runetally';

export function createNativeServices(): AppServices {
  return {
    appVersion: getVersion(),
    apiBaseUrl: getApiBaseUrl(process.env.API_BASE_URL),
    httpAdapter: 'xhr',
    storage: createAsyncStorage(DATABASE_NAME),
    connectivity: createConnectivity(),
    backButton,
    share,
    clipboard,
    files: {pickFile, saveFile},
    keepAwake,
    haptics,
    CachedImage,
    setSystemTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    getCurrentTime: () => new Date(),
    getRandomBytes,
  };
}
