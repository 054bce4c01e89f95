import {Buffer} from 'node:buffer';
import {useEffect} from 'react';
import type {AppServices, HapticKind, OutputFile, PickedFile} from '../../src/services/AppServices';
import {createSeededRandomSource} from '../fixtures/random';
import {FakeApiServer} from './FakeApiServer';
import {FakeStorage} from './FakeStorage';

/** A phone in memory: tests set its inputs and read what the app did to it. */
export class FakeDevice {
  storage = new FakeStorage();
  readonly server = new FakeApiServer();
  currentTime = new Date(2027, 0, 11, 12);
  clipboardText = '';
  isKeptAwake = false;
  /** What the picker returns; `null` is a cancelled picker. */
  pickedFile: PickedFile | null = null;
  readonly savedFiles: OutputFile[] = [];
  readonly sharedTexts: string[] = [];
  readonly loadedImageUris = new Set<string>();
  readonly haptics: HapticKind[] = [];
  private isConnected = true;
  private readonly connectivityListeners = new Set<(isConnected: boolean) => void>();
  private readonly backListeners = new Set<() => void>();
  private readonly getRandomBytes = createSeededRandomSource();

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.server.mode = isConnected ? 'ok' : 'unreachable';
    this.connectivityListeners.forEach(listener => listener(isConnected));
  }

  pressBackButton() {
    [...this.backListeners].at(-1)?.();
  }

  advanceTime(durationMs: number) {
    this.currentTime = new Date(this.currentTime.getTime() + durationMs);
  }

  setPickedFile(name: string, content: string | Uint8Array) {
    const bytes = Uint8Array.from(Buffer.from(content));
    this.pickedFile = {name, byteCount: bytes.length, readBytes: async () => bytes};
  }

  createServices(): AppServices {
    return {
      appVersion: '1.2.3',
      apiBaseUrl: 'https://api.test',
      httpAdapter: this.server.adapter,
      storage: this.storage,
      connectivity: {
        subscribe: listener => {
          this.connectivityListeners.add(listener);
          listener(this.isConnected);
          return () => this.connectivityListeners.delete(listener);
        },
      },
      backButton: {
        subscribe: listener => {
          this.backListeners.add(listener);
          return () => this.backListeners.delete(listener);
        },
      },
      share: {
        shareText: async (_title, text) => {
          this.sharedTexts.push(text);
        },
      },
      clipboard: {
        getText: async () => this.clipboardText,
        setText: async text => {
          this.clipboardText = text;
        },
      },
      files: {
        pickFile: async () => this.pickedFile,
        saveFile: async file => {
          this.savedFiles.push(file);
          return true;
        },
      },
      keepAwake: {setEnabled: isEnabled => (this.isKeptAwake = isEnabled)},
      haptics: {trigger: kind => this.haptics.push(kind)},
      CachedImage: ({uri, onError}) => {
        useEffect(() => {
          if (this.isConnected) {
            this.loadedImageUris.add(uri);
          } else {
            onError();
          }
        }, [uri, onError]);
        return null;
      },
      setSystemTheme: () => {},
      getCurrentTime: () => this.currentTime,
      getRandomBytes: this.getRandomBytes,
    };
  }
}
