import {createRange} from '../common/lists';
import type {StoredData} from '../storedData/collections';
import type {Backup} from './backup';
import {type BackupResult, parseBackup} from './parseBackup';
import {serializeBackup} from './serializeBackup';

type RestorePoint = StoredData['restorePoint'];

const CHUNK_LENGTH = 40_000;

/** `backup` without card data, as records that are small enough to store. */
export async function createRestorePoint(
  {exportedAt, data}: Backup,
  onProgress?: (fraction: number) => void,
): Promise<RestorePoint> {
  const playerData = {...data, cards: [], cardMeta: []};
  const text = await serializeBackup({exportedAt, data: playerData}, onProgress);
  return createRange(Math.ceil(text.length / CHUNK_LENGTH)).map(index => ({
    createdAt: exportedAt,
    text: text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  }));
}

export function parseRestorePoint(
  restorePoint: RestorePoint,
  onProgress?: (fraction: number) => void,
): Promise<BackupResult> {
  return parseBackup(restorePoint.map(({text}) => text).join(''), onProgress);
}
