import {getSettings, type Settings} from '../domain/settings/settings';
import {useCollectionSelector} from './useCollection';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useCollectionSelector('settings', records => getSettings(records)[key]);
}
