import fc from 'fast-check';
import {buildCard} from '../../../test/fixtures/cards';
import {createRange} from '../common/lists';
import {EMPTY_FILTERS} from './cardFilters';
import {buildCatalog} from './catalog';
import {createCardSearch} from './search';
import {createSearchScope} from './searchScope';

const catalog = buildCatalog([
  buildCard({id: 'ogn-003', name: 'Scout', text: 'Discard a Void token. Gain {rune:fury}.'}),
  buildCard({id: 'ogn-030', name: 'Call of the Void', tags: ['Shurima']}),
  buildCard({id: 'ogn-039', name: "Kai'Sa, Survivor", text: 'When I conquer, draw 1.'}),
  buildCard({id: 'ogn-039a', name: "Kai'Sa, Survivor", rarity: 'Showcase'}),
  buildCard({id: 'ogn-139', name: 'Void Seeker', type: 'Spell'}),
  buildCard({id: 'ogn-139s', name: 'Signed Relic', collectorNo: '139*'}),
  buildCard({id: 'sfd-039', name: 'Dr. Mundo, Vengeful', championTag: 'drmundo'}),
  buildCard({id: 'ven-R01', name: 'Éclair Rune'}),
]);

function searchIds(query, options = {}, searchedCatalog = catalog) {
  const scopeOptions = {filters: EMPTY_FILTERS, sort: 'set', isGroupedByName: false, ...options};
  const scope = createSearchScope(searchedCatalog, new Map(), scopeOptions);
  return createCardSearch(scope)(query).map(({id}) => id);
}

it('lists every card for a blank query', () => {
  expect(searchIds('  ')).toHaveLength(8);
});

it.each(['kaisa', 'Kai’Sa', 'KAI SA', "survivor kai'sa", 'Kai’Sa - Survivor'])(
  'finds a name typed as %s',
  query => {
    expect(searchIds(query)).toEqual(['ogn-039', 'ogn-039a']);
  },
);

it.each([
  ['a name without its accent', 'eclair', 'ven-R01'],
  ['a champion without spaces', 'drmundo', 'sfd-039'],
  ['rules text with the words in any order', 'DRAW conquer', 'ogn-039'],
  ['words from both name and rules text', 'scout discard', 'ogn-003'],
  ['a symbol by its words', 'fury rune', 'ogn-003'],
  ['a tag', 'shurima', 'ogn-030'],
])('finds %s', (_description, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it('ranks a name prefix, then a name match, then rules text', () => {
  expect(searchIds('void')).toEqual(['ogn-139', 'ogn-030', 'ogn-003']);
});

it.each(['OGN-039', 'ogn 39', 'ogn39'])('finds the printings of code %s', query => {
  expect(searchIds(query)).toEqual(['ogn-039', 'ogn-039a']);
});

it('finds a signed printing by its star', () => {
  expect(searchIds('OGN-139*')).toEqual(['ogn-139s']);
});

it('finds a code with a letter prefix', () => {
  expect(searchIds('ven r1')).toEqual(['ven-R01']);
});

it('lists the candidates of a half-typed code', () => {
  expect(searchIds('OGN-0')).toEqual(['ogn-003', 'ogn-030', 'ogn-039', 'ogn-039a']);
});

it('lists word matches before the set of a bare set code', () => {
  expect(searchIds('ven')).toEqual(['sfd-039', 'ven-R01']);
});

it('finds an alternate printing by its code when names are grouped', () => {
  expect(searchIds('ogn-039A', {isGroupedByName: true})).toEqual(['ogn-039a']);
});

it('applies the filters to a code', () => {
  expect(searchIds('ogn 39', {filters: {...EMPTY_FILTERS, types: ['Spell']}})).toEqual([]);
});

it('finds nothing for a query in another script', () => {
  expect(searchIds('卡莎')).toEqual([]);
});

it('keeps the sort order within a rank', () => {
  expect(searchIds('un', {sort: 'name'})).toEqual(['sfd-039', 'ven-R01', 'ogn-003']);
});

it('finds the cards that a scan for every term finds', () => {
  const text = fc.string({unit: fc.constantFrom('a', 'b', 'c', ' '), maxLength: 12});
  const query = text.filter(value => value.trim() !== '');
  const property = fc.property(
    fc.array(text, {maxLength: 40, size: 'max'}),
    query,
    (texts, typedQuery) => {
      const cards = createRange(texts.length).map(index =>
        buildCard({id: `ogn-${index}`, name: 'X', text: texts[index]}),
      );
      const terms = typedQuery.split(' ');
      const expectedCards = cards.filter(card => terms.every(term => card.text.includes(term)));

      expect(searchIds(typedQuery, {}, buildCatalog(cards))).toEqual(
        expectedCards.map(({id}) => id),
      );
    },
  );

  fc.assert(property, {seed: 1, numRuns: 500});
});
