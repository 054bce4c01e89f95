import type {Catalog} from '../cards/catalog';
import {truncateText} from '../common/text';
import {type DeckDraft, type DeckList, MAX_DECK_NAME_LENGTH} from './deck';
import {findLegend} from './resolveDeck';

const NAME_WITHOUT_LEGEND = 'New deck';
const COPY_SUFFIX = / copy( \d+)?$/;

/** One trimmed line within the length limit. Empty when `text` is blank. */
export function normalizeDeckName(text: string): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), MAX_DECK_NAME_LENGTH).trimEnd();
}

export function getDefaultDeckName(deckList: DeckList, catalog: Catalog): string {
  return normalizeDeckName(findLegend(deckList, catalog)?.name ?? NAME_WITHOUT_LEGEND);
}

/** The name that `draft` is saved under: a blank one becomes the Legend's. */
export function getDraftName(draft: Omit<DeckDraft, 'id'>, catalog: Catalog): string {
  return normalizeDeckName(draft.name) || getDefaultDeckName(draft, catalog);
}

function appendSuffix(name: string, suffix: string): string {
  return truncateText(name, MAX_DECK_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}

/** `name` with `suffix`, followed by the lowest number that makes it differ from `existingNames`. */
export function getUniqueDeckName(
  name: string,
  existingNames: readonly string[],
  suffix = '',
): string {
  const usedNames = new Set(existingNames);
  let uniqueName = appendSuffix(name, suffix);
  for (let number = 2; usedNames.has(uniqueName); number++) {
    uniqueName = appendSuffix(name, `${suffix} ${number}`);
  }
  return uniqueName;
}

export function getDuplicateDeckName(name: string, existingNames: readonly string[]): string {
  return getUniqueDeckName(name.replace(COPY_SUFFIX, ''), existingNames, ' copy');
}
