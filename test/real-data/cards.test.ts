import {getCardCode} from '../../src/domain/cards/card';
import {EMPTY_CARD_FILTERS} from '../../src/domain/cards/cardFilters';
import {describeRulesTokens, tokenizeRulesText} from '../../src/domain/cards/rulesText';
import {createCardSearch} from '../../src/domain/cards/search';
import {createSearchScope} from '../../src/domain/cards/searchScope';
import {loadRealCatalog} from './realCatalog';

const catalog = loadRealCatalog();
const searchCards = createCardSearch(
  createSearchScope(catalog, new Map(), {
    filters: EMPTY_CARD_FILTERS,
    sort: 'set',
    isGroupedByName: false,
  }),
);

it('finds every card by its name', () => {
  expect(catalog.cards.filter(card => !searchCards(card.name).includes(card))).toEqual([]);
});

it('lists every card first for its code', () => {
  expect(catalog.cards.filter(card => searchCards(getCardCode(card))[0] !== card)).toEqual([]);
});

it('leaves no raw token in any rules text', () => {
  const paragraphs = catalog.cards.flatMap(card => tokenizeRulesText(card.text));

  expect(paragraphs.map(describeRulesTokens).filter(text => /[[\]{}]|:rb_/.test(text))).toEqual([]);
});
