import type {ReactElement} from 'react';
import {version} from '../../package.json';
import type {
  AppServices,
  BackButtonService,
  CachedImageProps,
  ConnectivityService,
  FileService,
  KeyValueStorage,
} from '../../src/services/AppServices';

function BrowserImage({uri}: CachedImageProps): ReactElement {
  return (
    <div
      style={{position: 'absolute', inset: 0, background: `url("${uri}") center / cover no-repeat`}}
    />
  );
}

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    addEventListener('online', reportState, {signal: controller.signal});
    addEventListener('offline', reportState, {signal: controller.signal});
    reportState();
    return () => controller.abort();
  },
};

const backButton: BackButtonService = {
  subscribe(listener) {
    const handleKeyUp = (event: KeyboardEvent): unknown => event.key === 'Escape' && listener();
    addEventListener('keyup', handleKeyUp);
    return () => removeEventListener('keyup', handleKeyUp);
  },
};

const files: FileService = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? {
          name: file.name,
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      : null;
  },

  async saveFile({name, mimeType, text}) {
    const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    return true;
  },
};

export function createBrowserServices(storage: KeyValueStorage): AppServices {
  return {
    appVersion: version,
    apiBaseUrl: location.origin,
    httpAdapter: 'xhr',
    storage,
    connectivity,
    backButton,
    files,
    // Desktop browsers have no share sheet, so the text is downloaded.
    share: {
      async shareText(title, text) {
        await files.saveFile({name: `${title}.txt`, mimeType: 'text/plain', text});
      },
    },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    keepAwake: {setEnabled: () => {}},
    haptics: {trigger: () => {}},
    CachedImage: BrowserImage,
    setSystemTheme: () => {},
    getCurrentTime: () => new Date(),
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
