import {useServices} from '../context/AppContext';
import {useNotice} from '../context/NoticeContext';

interface TextSharing {
  copyText(text: string): void;
  shareText(title: string, text: string): void;
}

/** The clipboard and the share sheet, with a notice of the outcome. */
export function useTextSharing(): TextSharing {
  const {clipboard, share} = useServices();
  const showNotice = useNotice();
  return {
    copyText(text) {
      clipboard.setText(text).then(
        () => showNotice({message: 'Copied', kind: 'success'}),
        () => showNotice({message: 'Could not copy the text', kind: 'error'}),
      );
    },
    shareText(title, text) {
      share
        .shareText(title, text)
        .catch(() => showNotice({message: 'Could not open the share sheet', kind: 'error'}));
    },
  };
}
