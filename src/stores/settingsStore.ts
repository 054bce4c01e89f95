import {mergeSettings, type Settings} from '../domain/settings/settings';
import type {StoreContext} from './storeContext';

export interface SettingsStore {
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({database}: StoreContext): SettingsStore {
  return {
    updateSettings: changes =>
      database.update(['settings'], ({settings}) => ({settings: mergeSettings(settings, changes)})),
  };
}
