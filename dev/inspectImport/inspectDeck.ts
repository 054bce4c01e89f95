import type {Catalog} from '../../src/domain/cards/catalog';
import type {DeckList} from '../../src/domain/decks/deck';
import {exportDeckCode, exportSimulatorLine} from '../../src/domain/decks/formats/exportDeck';
import {importDeck} from '../../src/domain/decks/formats/importDeck';
import {mergePrintings, resolveDeck} from '../../src/domain/decks/resolveDeck';
import {DECK_STEPS} from '../../src/domain/decks/steps';
import {validateDeck} from '../../src/domain/decks/validation/validateDeck';
import type {FileInspector} from './fileInspector';

/** The quantity of each card name, by step. */
export function summarizeSections(
  deckList: DeckList,
  catalog: Catalog,
): Record<string, Record<string, number>> {
  const deck = resolveDeck(deckList, catalog);
  return Object.fromEntries(
    DECK_STEPS.map(step => [
      step,
      Object.fromEntries(mergePrintings(deck[step]).map(({name, qty}) => [name, qty])),
    ]),
  );
}

export const inspectDeck: FileInspector = (text, catalog) => {
  const result = importDeck(text, catalog);
  if (!result.ok) {
    return result;
  }
  const {deckList, unmatchedLines} = result.value;
  const violations = validateDeck({...deckList, format: 'tournament'}, catalog);
  const deckCode = exportDeckCode(deckList, catalog);
  return {
    ok: true,
    value: {
      sections: summarizeSections(deckList, catalog),
      unmatchedLines: unmatchedLines.map(line => line.text),
      isValidInTournament: violations.length === 0,
      errors: violations.map(({message}) => message),
      simulatorExport: exportSimulatorLine(deckList, catalog),
      deckCode: deckCode.ok ? deckCode.value : null,
    },
  };
};
