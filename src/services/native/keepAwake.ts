import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {KeepAwakeService} from '../AppServices';

export const keepAwake: KeepAwakeService = {
  setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
