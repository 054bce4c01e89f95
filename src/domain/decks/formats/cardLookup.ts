import {type Card, getCardCode, parseCardName} from '../../cards/card';
import {type Catalog, getBasePrinting} from '../../cards/catalog';
import {parseCollectorNo} from '../../cards/collectorNo';
import {memoizeByObject} from '../../common/memoize';
import {getNameKey} from '../../common/text';

const RUNE_NUMBER = /^r\d/;

const getLegendsByTitleKey = memoizeByObject((catalog: Catalog) => {
  const legends = catalog.cards.filter(card => card.type === 'Legend');
  return new Map(
    legends.map(legend => [
      getNameKey(parseCardName(legend.name).title ?? legend.name),
      getBasePrinting(catalog, legend),
    ]),
  );
});

/** A rune also has a key without a set, because "R01" is the same rune in every set. */
const getCardsByCodeKey = memoizeByObject((catalog: Catalog) => {
  const cardsByCodeKey = new Map<string, Card>();
  for (const card of catalog.cards) {
    const {number = '', variant = ''} = parseCollectorNo(card.collectorNo) ?? {};
    cardsByCodeKey.set(`${card.setCode}-${number}${variant}`, card);
    if (RUNE_NUMBER.test(number)) {
      cardsByCodeKey.set(number, card);
    }
  }
  return cardsByCodeKey;
});

/** Finds "OGN-007a". A printing that the catalog lacks resolves to the card's base printing. */
export function findCardByCode(catalog: Catalog, code: string): Card | undefined {
  // Most ids are the code in lower case, which avoids building the index.
  const cardWithId = catalog.cardsById.get(code.toLowerCase());
  if (cardWithId && getCardCode(cardWithId) === code) {
    return cardWithId;
  }
  const [setCode, collectorNo] = code.toUpperCase().split('-');
  const collectorNumber = parseCollectorNo(collectorNo);
  if (!collectorNumber) {
    return undefined;
  }
  const {number, variant} = collectorNumber;
  const cards = getCardsByCodeKey(catalog);
  const otherPrinting = cards.get(`${setCode}-${number}`) ?? cards.get(number);
  return (
    cards.get(`${setCode}-${number}${variant}`) ??
    (otherPrinting && getBasePrinting(catalog, otherPrinting))
  );
}

/** Also finds a name without "The" or with "Starter", a Legend's title, and a rune's color. */
export function findCardByNameKey(catalog: Catalog, nameKey: string): Card | undefined {
  const {printingsByNameKey} = catalog;
  const keyWithoutStarter = nameKey.replace(/starter$/, '');
  return (
    printingsByNameKey.get(nameKey)?.[0] ??
    printingsByNameKey.get(keyWithoutStarter)?.[0] ??
    printingsByNameKey.get(`the${nameKey}`)?.[0] ??
    printingsByNameKey.get(nameKey.replace(/(runes)?$/, 'rune'))?.[0] ??
    getLegendsByTitleKey(catalog).get(keyWithoutStarter)
  );
}
