import Clipboard from '@react-native-clipboard/clipboard';
import type {ClipboardService} from '../AppServices';

export const clipboard: ClipboardService = {
  getText: () => Clipboard.getString(),
  setText: async text => Clipboard.setString(text),
};
