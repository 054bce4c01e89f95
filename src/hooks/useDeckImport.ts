import {useState} from 'react';
import {useServices} from '../context/AppContext';
import type {Catalog} from '../domain/cards/catalog';
import type {DeckSettings} from '../domain/decks/deck';
import {
  type DeckImport,
  importDeck,
  type NameCorrections,
  type NameSuggestion,
} from '../domain/decks/formats/importDeck';
import {useFileImport} from './useFileImport';

interface DeckImportState {
  text: string;
  /** The player typed some of `text`, so that it exists nowhere else. */
  isTyped: boolean;
  corrections: NameCorrections;
  settings: Partial<DeckSettings>;
  errorMessage: string | null;
  /** Set while the preview shows. */
  deckImport: DeckImport | null;
}

interface DeckImportActions {
  changeText(text: string): void;
  changeSettings(settings: Partial<DeckSettings>): void;
  pasteText(): Promise<void>;
  openFile(): Promise<void>;
  openPreview(): void;
  closePreview(): void;
  applyFix(suggestion: NameSuggestion): void;
}

const INITIAL_STATE: DeckImportState = {
  text: '',
  isTyped: false,
  corrections: new Map(),
  settings: {},
  errorMessage: null,
  deckImport: null,
};

/** The text of an import, and its preview. Stores nothing. */
export function useDeckImport(catalog: Catalog): DeckImportState & DeckImportActions {
  const {clipboard} = useServices();
  const pickFile = useFileImport('deck');
  const [state, setState] = useState(INITIAL_STATE);

  function updateState(changes: Partial<DeckImportState>): void {
    setState(currentState => ({...currentState, ...changes}));
  }

  /** Refused input leaves the text box as it is. */
  function showPreview(input: DeckImportState): void {
    const result = importDeck(input.text, catalog, input.corrections);
    if (result.ok) {
      setState({...input, deckImport: result.value, errorMessage: null});
    } else {
      updateState({errorMessage: result.message});
    }
  }

  return {
    ...state,
    changeText: text =>
      text === ''
        ? setState(INITIAL_STATE)
        : updateState({text, isTyped: true, errorMessage: null}),
    changeSettings: settings => updateState({settings}),
    openPreview: () => showPreview(state),
    closePreview: () => updateState({deckImport: null}),
    applyFix: ({nameKey, card}) =>
      showPreview({...state, corrections: new Map(state.corrections).set(nameKey, card)}),

    async pasteText() {
      const text = await clipboard.getText().catch(() => '');
      if (text.trim() === '') {
        updateState({
          errorMessage:
            'Nothing to paste. Copy a deck first, and allow pasting if your phone asks.',
        });
      } else {
        showPreview({...INITIAL_STATE, text});
      }
    },

    async openFile() {
      const result = await pickFile();
      if (result?.ok) {
        showPreview({...INITIAL_STATE, text: result.value.text});
      } else if (result) {
        updateState({errorMessage: result.message});
      }
    },
  };
}
