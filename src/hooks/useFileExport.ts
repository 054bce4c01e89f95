import {useServices} from '../context/AppContext';
import {useNotice} from '../context/NoticeContext';
import type {OutputFile, ProgressListener} from '../services/AppServices';

/** Returns a function that saves a file where the player chooses, with a notice of the outcome. */
export function useFileExport(): (
  file: OutputFile,
  onProgress?: ProgressListener,
) => Promise<void> {
  const {files} = useServices();
  const showNotice = useNotice();
  return async (file, onProgress) => {
    try {
      if (await files.saveFile(file, onProgress)) {
        showNotice({message: `Saved ${file.name}`, kind: 'success'});
      }
    } catch {
      showNotice({message: 'Could not save the file. Check the free space.', kind: 'error'});
    }
  };
}
