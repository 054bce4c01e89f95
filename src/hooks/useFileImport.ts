import {useServices} from '../context/AppContext';
import {decodeText} from '../domain/common/decodeText';
import {getSizeLimitMessage, type ImportFileType} from '../domain/common/importLimits';
import type {Result} from '../domain/common/result';
import type {ProgressListener} from '../services/AppServices';

export interface TextFile {
  name: string;
  text: string;
}

/** Returns a function that lets the player pick a text file. It resolves to `null` on cancel. */
export function useFileImport(
  fileType: ImportFileType,
): (onProgress?: ProgressListener) => Promise<Result<TextFile> | null> {
  const {files} = useServices();
  return async onProgress => {
    try {
      const file = await files.pickFile();
      if (!file) {
        return null;
      }
      const limitMessage = getSizeLimitMessage(fileType, file.byteCount);
      if (limitMessage !== null) {
        return {ok: false, message: limitMessage};
      }
      onProgress?.(0);
      return {
        ok: true,
        value: {name: file.name, text: decodeText(await file.readBytes(onProgress))},
      };
    } catch {
      return {ok: false, message: 'The file could not be read. Download it to this device first.'};
    }
  };
}
