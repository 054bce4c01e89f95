import {useState} from 'react';
import {useStores} from '../context/AppContext';
import type {Catalog} from '../domain/cards/catalog';
import {type CollectionImport, parseCollectionCsv} from '../domain/collection/csvImport';
import type {ImportPlan} from '../domain/collection/importPlan';
import {yieldToEventLoop} from '../domain/common/batches';
import {type TextFile, useFileImport} from './useFileImport';

interface ParsedFile {
  fileName: string;
  collectionImport: CollectionImport;
}

type ImportStep =
  | {name: 'start'}
  | {name: 'reading'; fraction: number}
  | {name: 'failed'; message: string}
  | {name: 'preview' | 'imported'; file: ParsedFile};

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
  const pickFile = useFileImport('collection');
  const {collection} = useStores();
  const [step, setStep] = useState<ImportStep>({name: 'start'});
  const showProgress = (fraction: number): void => setStep({name: 'reading', fraction});

  async function parseFile({name, text}: TextFile): Promise<ImportStep> {
    const result = await parseCollectionCsv(text, catalog, fraction => {
      showProgress(READ_SHARE + fraction * (1 - READ_SHARE));
      return yieldToEventLoop();
    });
    return result.ok
      ? {name: 'preview', file: {fileName: name, collectionImport: result.value}}
      : {name: 'failed', message: result.message};
  }

  return {
    step,

    async chooseFile() {
      const file = await pickFile(fraction => showProgress(fraction * READ_SHARE));
      if (file) {
        setStep(file.ok ? await parseFile(file.value) : {name: 'failed', message: file.message});
      }
    },

    confirmImport(plan) {
      if (step.name === 'preview') {
        void collection.importCounts(plan.changes);
        setStep({name: 'imported', file: step.file});
      }
    },

    undoImport() {
      if (step.name === 'imported') {
        void collection.undoImport();
        setStep({name: 'preview', file: step.file});
      }
    },
  };
}
