import type {CreateAxiosDefaults} from 'axios';
import type {ComponentType} from 'react';
import type {RandomSource} from '../domain/common/random';
import type {Settings} from '../domain/settings/settings';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}

export interface ConnectivityService {
  /** Reports the current state soon after the call, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface BackButtonService {
  /** Until it unsubscribes, the latest listener receives Android's back button in place of the navigator. */
  subscribe(listener: () => void): () => void;
}

export interface ShareService {
  /** Opens the share sheet. Resolves when the player cancels, too. */
  shareText(title: string, text: string): Promise<void>;
}

export interface ClipboardService {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(onProgress?: ProgressListener): Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Resolves to `null` when the player cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes UTF-8 to a location that the player picks. Resolves to `false` when they cancel. */
  saveFile(file: OutputFile, onProgress?: ProgressListener): Promise<boolean>;
}

export interface KeepAwakeService {
  setEnabled(isEnabled: boolean): void;
}

export type HapticKind = 'tap' | 'success' | 'alarm';

export interface HapticsService {
  trigger(kind: HapticKind): void;
}

/** The image fills its parent view, cropped to keep its aspect ratio. */
export interface CachedImageProps {
  uri: string;
  onError: () => void;
}

/** Everything that touches the device. The entry point supplies the implementations. */
export interface AppServices {
  appVersion: string;
  apiBaseUrl: string;
  httpAdapter: CreateAxiosDefaults['adapter'];
  storage: KeyValueStorage;
  connectivity: ConnectivityService;
  backButton: BackButtonService;
  share: ShareService;
  clipboard: ClipboardService;
  files: FileService;
  keepAwake: KeepAwakeService;
  haptics: HapticsService;
  CachedImage: ComponentType<CachedImageProps>;
  /** Sets the theme of what the system draws for the app: keyboard, pickers, navigation bar. */
  setSystemTheme(theme: Settings['theme']): void;
  getCurrentTime(): Date;
  getRandomBytes: RandomSource;
}
