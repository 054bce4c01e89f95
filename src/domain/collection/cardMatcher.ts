import type {Card} from '../cards/card';
import {type Catalog, findCardByName, getBasePrinting, getPrintings} from '../cards/catalog';
import {parseCollectorNo} from '../cards/collectorNo';
import {getNameKey} from '../common/text';
import {findCardByNameKey} from '../decks/formats/cardLookup';
import {
  createSetCodeLookup,
  getPrintingKey,
  isToken,
  parseCode,
  parseNumber,
  type Printing,
} from './printing';

/** The cells of a row that identify a card. An absent cell is empty. */
export interface CardCells {
  code: string;
  name: string;
  set: string;
  number: string;
}

export type CardMatch =
  | {kind: 'exact'; card: Card}
  /** The catalog lacks the printing, and `card` is the base printing of the same name. */
  | {kind: 'basePrinting'; card: Card}
  /** `card` has the row's code, and the row's name is that of another card. */
  | {kind: 'nameMismatch'; card: Card}
  /** The row's number and name are two cards, as when "No" is a row counter. */
  | {kind: 'numberMismatch'}
  | {kind: 'token' | 'unknownCard'};

const NAME_SUFFIX = /\s*\(.*\)$/;

/** Returns a function that finds a card by its code, else its set and number, else its name. */
export function createCardMatcher(catalog: Catalog): (cells: CardCells) => CardMatch {
  const findSetCode = createSetCodeLookup(catalog);
  const cardsByPrintingKey = new Map<string, Card>();
  for (const card of catalog.cards) {
    const collectorNumber = parseCollectorNo(card.collectorNo);
    if (collectorNumber) {
      cardsByPrintingKey.set(getPrintingKey(card.setCode, collectorNumber), card);
    }
  }

  function findPrinting(printing: Printing, setCode = printing.setCode): Card | undefined {
    return printing.isPromo ? undefined : cardsByPrintingKey.get(getPrintingKey(setCode, printing));
  }

  function findByName(name: string): Card | undefined {
    return (
      findCardByName(catalog, name) ??
      findCardByNameKey(catalog, getNameKey(name.replace(NAME_SUFFIX, '')))
    );
  }

  function namesOtherCard(name: string, card: Card): boolean {
    const namedCard = name === '' || name === card.name ? card : findByName(name);
    return namedCard !== undefined && !getPrintings(catalog, card).includes(namedCard);
  }

  function matchMissingPrinting(printing: Printing, name: string): CardMatch {
    if (isToken(printing)) {
      return {kind: 'token'};
    }
    const card = findByName(name) ?? findPrinting({...printing, variant: '', isPromo: false});
    return card
      ? {kind: 'basePrinting', card: getBasePrinting(catalog, card)}
      : {kind: 'unknownCard'};
  }

  function matchCode(printing: Printing, name: string): CardMatch {
    const card = findPrinting(printing);
    return card
      ? {kind: namesOtherCard(name, card) ? 'nameMismatch' : 'exact', card}
      : matchMissingPrinting(printing, name);
  }

  /** Without a set, the number chooses among the printings of the name. */
  function findPrintingOfName(printing: Printing, name: string): Card | undefined {
    const namedCard = findByName(name);
    return (
      namedCard &&
      getPrintings(catalog, namedCard).find(card => findPrinting(printing, card.setCode) === card)
    );
  }

  function matchNumber(printing: Printing, name: string): CardMatch {
    const card = printing.setCode ? findPrinting(printing) : findPrintingOfName(printing, name);
    if (!card) {
      return matchMissingPrinting(printing, name);
    }
    return namesOtherCard(name, card) ? {kind: 'numberMismatch'} : {kind: 'exact', card};
  }

  function matchName(name: string, setCode: string): CardMatch {
    const card = findByName(name);
    if (!card) {
      // A column headed "Card" can hold codes.
      const printing = parseCode(name);
      return printing ? matchCode(printing, '') : {kind: 'unknownCard'};
    }
    return {
      // A suffix such as "(Alternate Art)" names a printing that cannot be identified.
      kind: NAME_SUFFIX.test(name) ? 'basePrinting' : 'exact',
      card: getPrintings(catalog, card).find(printing => printing.setCode === setCode) ?? card,
    };
  }

  return ({code, name, set, number}) => {
    const codePrinting = parseCode(code) ?? parseCode(number);
    if (codePrinting) {
      return matchCode(codePrinting, name);
    }
    const setCode = findSetCode(set);
    const numberPrinting = parseNumber(number, set, setCode);
    return numberPrinting ? matchNumber(numberPrinting, name) : matchName(name, setCode);
  };
}
