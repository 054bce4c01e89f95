import type {Card} from '../cards/card';
import {type Catalog, findCardByName, getBasePrinting} from '../cards/catalog';
import {type CollectorNumber, parseCollectorNo} from '../cards/collectorNo';
import {getNameKey} from '../common/text';

/** The cells of a row that identify a card. An absent cell is empty. */
export interface CardReference {
  code: string;
  name: string;
  set: string;
  number: string;
}

export type CardMatch =
  | {kind: 'exact'; card: Card}
  /** The catalog lacks the printing, and `card` is the base printing of the same name. */
  | {kind: 'basePrinting'; card: Card}
  | {kind: 'token' | 'unknownCard'};

interface Printing extends CollectorNumber {
  setCode: string;
  isPromo: boolean;
}

const CARD_CODE = /^([a-z]{3})[\s_\-–—]*([a-z]{0,2}\d+[a-z*]?)(?:\/\d+)?(?:[\s_\-–—]+(.+))?$/i;
const PROMO = /promo/i;
const SET_NAME_SUFFIX = /\s[-–—]\s.*$/;
const NAME_SUFFIX = /\s*(\(.*\)|[-–—] starter)$/i;
const TOKEN_NUMBER = /^t\d/;
// Origins numbers its tokens like other cards; later sets use "T01".
const ORIGINS_TOKEN_KEYS = ['ogn-271', 'ogn-272', 'ogn-273', 'ogn-274'];

function getPrintingKey(setCode: string, {number, variant}: CollectorNumber): string {
  return `${setCode}-${number}${variant}`;
}

function isToken(printing: Printing): boolean {
  return (
    TOKEN_NUMBER.test(printing.number) ||
    ORIGINS_TOKEN_KEYS.includes(getPrintingKey(printing.setCode, printing))
  );
}

function parseCode(code: string): Printing | null {
  const [, setCode, collectorNo = '', suffix] = CARD_CODE.exec(code) ?? [];
  const collectorNumber = parseCollectorNo(collectorNo);
  return collectorNumber && {...collectorNumber, setCode: setCode.toLowerCase(), isPromo: !!suffix};
}

/** Returns a function that finds a card by its code, else its set and number, else its name. */
export function createCardMatcher(catalog: Catalog): (reference: CardReference) => CardMatch {
  const cardsByPrintingKey = new Map<string, Card>();
  const setCodesByNameKey = new Map<string, string>();
  for (const set of catalog.sets) {
    const setCode = set.code.toLowerCase();
    setCodesByNameKey.set(setCode, setCode).set(getNameKey(set.name), setCode);
    for (const card of set.cards) {
      const collectorNumber = parseCollectorNo(card.collectorNo);
      if (collectorNumber) {
        cardsByPrintingKey.set(getPrintingKey(setCode, collectorNumber), card);
      }
    }
  }

  function parseSetAndNumber({set, number}: CardReference): Printing | null {
    const collectorNumber = parseCollectorNo(number.split('/')[0].replace('#', '').trim());
    if (!collectorNumber) {
      return null;
    }
    const setCode = setCodesByNameKey.get(getNameKey(set.replace(SET_NAME_SUFFIX, ''))) ?? '';
    return {...collectorNumber, setCode, isPromo: PROMO.test(set)};
  }

  function findByName({name, set}: CardReference): Card | undefined {
    const card =
      findCardByName(catalog, name) ?? findCardByName(catalog, name.replace(NAME_SUFFIX, ''));
    const setCode = setCodesByNameKey.get(getNameKey(set));
    const printings = card && catalog.printingsById.get(card.id);
    return printings?.find(printing => printing.setCode.toLowerCase() === setCode) ?? card;
  }

  return reference => {
    const printing =
      parseCode(reference.code) ?? parseCode(reference.number) ?? parseSetAndNumber(reference);
    if (!printing) {
      const card = findByName(reference);
      // A suffix such as "(Alternate Art)" names a printing that cannot be identified.
      const kind = findCardByName(catalog, reference.name) ? 'exact' : 'basePrinting';
      return card ? {kind, card} : {kind: 'unknownCard'};
    }
    const exactCard = cardsByPrintingKey.get(getPrintingKey(printing.setCode, printing));
    if (exactCard && !printing.isPromo) {
      return {kind: 'exact', card: exactCard};
    }
    if (isToken(printing)) {
      return {kind: 'token'};
    }
    const card =
      findByName(reference) ??
      cardsByPrintingKey.get(getPrintingKey(printing.setCode, {...printing, variant: ''}));
    return card
      ? {kind: 'basePrinting', card: getBasePrinting(catalog, card)}
      : {kind: 'unknownCard'};
  };
}
