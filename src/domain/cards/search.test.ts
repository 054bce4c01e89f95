import fc from 'fast-check';
import {buildCard} from '../../../test/fixtures/cards';
import {EMPTY_CARD_FILTERS} from './cardFilters';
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

function createSearch(options = {}) {
  const scopeOptions = {
    filters: EMPTY_CARD_FILTERS,
    sort: 'set',
    isGroupedByName: false,
    ...options,
  };
  return createCardSearch(createSearchScope(catalog, new Map(), scopeOptions));
}

function searchIds(query, options) {
  return createSearch(options)(query).map(({id}) => id);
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
  expect(searchIds('ogn 39', {filters: {...EMPTY_CARD_FILTERS, types: ['Spell']}})).toEqual([]);
});

it('finds nothing for a query in another script', () => {
  expect(searchIds('卡莎')).toEqual([]);
});

it('gives the same results whatever was typed before', () => {
  const keys = fc.array(fc.constantFrom('v', 'o', 'a', 'd', 'r', ' ', 'Backspace'));
  const property = fc.property(keys, pressedKeys => {
    const search = createSearch();
    let query = '';
    for (const key of pressedKeys) {
      query = key === 'Backspace' ? query.slice(0, -1) : query + key;
      expect(search(query)).toEqual(createSearch()(query));
    }
  });

  fc.assert(property, {seed: 1, numRuns: 500});
});
