import {Buffer} from 'node:buffer';
import type {KeyValueStorage} from '../../src/services/AppServices';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** In-memory storage that, like Android, writes a value above 2 MB and then cannot read it. */
export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Every successful `setMany`, in order. */
  readonly writes: Record<string, string>[] = [];
  readonly readKeys: string[] = [];
  /** Writes beyond this count are rejected. Zero is a full disk. */
  remainingWriteCount = Infinity;
  readonly unreadableKeys = new Set<string>();

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getItem(key: string) {
    const value = this.values.get(key) ?? null;
    if (this.unreadableKeys.has(key) || Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`Cannot read key "${key}"`);
    }
    this.readKeys.push(key);
    return value;
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async setMany(entries: Record<string, string>) {
    if (this.remainingWriteCount <= 0) {
      throw new Error('database or disk is full');
    }
    this.remainingWriteCount--;
    this.writes.push(entries);
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  /** What the next launch finds if the process is killed now. */
  clone() {
    return new FakeStorage(this.values);
  }
}
