import uuid from 'react-native-uuid';
import type {AppServices} from '../services/AppServices';
import {type ApiClient, createApiClient} from '../services/api/apiClient';
import {createDatabase, type Database} from '../services/storage/database';

const UUID_BYTE_COUNT = 16;

/** What every store is built from. */
export interface StoreContext {
  services: AppServices;
  database: Database;
  api: ApiClient;
  createId(): string;
  getTimestamp(): string;
}

export function createStoreContext(services: AppServices): StoreContext {
  return {
    services,
    database: createDatabase(services.storage),
    api: createApiClient(services),
    // Without `random`, the library falls back to Math.random.
    createId: () => uuid.v4({random: [...services.getRandomBytes(UUID_BYTE_COUNT)]}),
    getTimestamp: () => services.getCurrentTime().toISOString(),
  };
}
