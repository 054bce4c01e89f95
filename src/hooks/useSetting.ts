import {getSettings, type Settings} from '../domain/settings/settings';
import {useStoredSelector} from './useStoredRecords';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStoredSelector('settings', records => getSettings(records)[key]);
}
