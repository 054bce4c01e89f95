import Share from 'react-native-share';
import type {ShareService} from '../AppServices';

export const share: ShareService = {
  async shareText(title, text) {
    // Without failOnCancel: false, dismissing the sheet rejects.
    await Share.open({title, subject: title, message: text, failOnCancel: false});
  },
};
