import {parseBackup} from '../../src/domain/backup/parseBackup';
import type {FileInspector} from './fileInspector';

export const inspectBackup: FileInspector = async text => {
  const result = await parseBackup(text);
  if (!result.ok) {
    return {ok: false, message: [result.message, result.cause].filter(Boolean).join(': ')};
  }
  const counts = Object.entries(result.value.data).map(([name, records]) => [name, records.length]);
  return {ok: true, value: {recordCounts: Object.fromEntries(counts)}};
};
