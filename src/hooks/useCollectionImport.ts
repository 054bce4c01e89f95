import {useState} from 'react';
import {useServices, useStores} from '../context/AppContext';
import type {Catalog} from '../domain/cards/catalog';
import {type CollectionImport, parseCollectionCsv} from '../domain/collection/csvImport';
import type {ImportPlan} from '../domain/collection/importPlan';
import {yieldToEventLoop} from '../domain/common/batches';
import {decodeText} from '../domain/common/decodeText';
import {getSizeLimitMessage} from '../domain/common/importLimits';
import type {PickedFile} from '../services/AppServices';

interface ParsedFile {
  fileName: string;
  collectionImport: CollectionImport;
}

type ImportStep =
  | {name: 'start'}
  | {name: 'reading'; fraction: number}
  | {name: 'failed'; message: string}
  | {name: 'preview'; file: ParsedFile}
  | {name: 'imported'; file: ParsedFile; plan: ImportPlan};

interface CollectionImportFlow {
  step: ImportStep;
  chooseFile(): Promise<void>;
  confirmImport(plan: ImportPlan): void;
  /** Restores the counts, and returns to the preview. */
  undoImport(): void;
}

// Reading the bytes and parsing them each take about half of the time.
const READ_SHARE = 0.5;

export function useCollectionImport(catalog: Catalog): CollectionImportFlow {
  const {files} = useServices();
  const {setOwnedCounts} = useStores().collection;
  const [step, setStep] = useState<ImportStep>({name: 'start'});

  async function readFile(file: PickedFile): Promise<ImportStep> {
    const limitMessage = getSizeLimitMessage('collection', file.byteCount);
    if (limitMessage !== null) {
      return {name: 'failed', message: limitMessage};
    }
    const showProgress = (fraction: number): void => setStep({name: 'reading', fraction});
    showProgress(0);
    const bytes = await file.readBytes(fraction => showProgress(fraction * READ_SHARE));
    const result = await parseCollectionCsv(decodeText(bytes), catalog, fraction => {
      showProgress(READ_SHARE + fraction * (1 - READ_SHARE));
      return yieldToEventLoop();
    });
    return result.ok
      ? {name: 'preview', file: {fileName: file.name, collectionImport: result.value}}
      : {name: 'failed', message: result.message};
  }

  return {
    step,

    async chooseFile() {
      try {
        const file = await files.pickFile();
        if (file) {
          setStep(await readFile(file));
        }
      } catch {
        setStep({name: 'failed', message: 'The file could not be opened.'});
      }
    },

    confirmImport(plan) {
      if (step.name === 'preview') {
        void setOwnedCounts(plan.changes);
        setStep({name: 'imported', file: step.file, plan});
      }
    },

    undoImport() {
      if (step.name === 'imported') {
        void setOwnedCounts(step.plan.previousCounts);
        setStep({name: 'preview', file: step.file});
      }
    },
  };
}
