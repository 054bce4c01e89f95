import {buildCard} from '../../../test/fixtures/cards';
import {EMPTY_CARD_FILTERS} from './cardFilters';
import {buildCatalog} from './catalog';
import {createSearchScope} from './searchScope';

const catalog = buildCatalog([
  buildCard({id: 'ogn-001', name: 'Vi, Brawler', cost: 9, rarity: 'Epic'}),
  buildCard({id: 'ogn-001a', name: 'Vi, Brawler', cost: 9, rarity: 'Showcase'}),
  buildCard({id: 'ogn-002', name: 'Arena', type: 'Battlefield', colors: [], cost: null}),
  buildCard({id: 'sfd-001', name: 'Vile Mist', type: 'Spell', colors: ['Calm', 'Mind'], cost: 0}),
]);
const counts = new Map([['ogn-001a', 1]]);

function getScopeIds({filters = {}, ...options}) {
  const scope = createSearchScope(catalog, counts, {
    filters: {...EMPTY_CARD_FILTERS, ...filters},
    sort: 'set',
    isGroupedByName: false,
    ...options,
  });
  return scope.entries.map(({card}) => card.id);
}

it.each([
  [{colors: ['Mind']}, ['sfd-001']],
  [{colors: ['Colorless', 'Calm']}, ['ogn-002', 'sfd-001']],
  [{rarities: ['Epic']}, ['ogn-001']],
  [{types: ['Battlefield']}, ['ogn-002']],
  [{setCodes: ['SFD']}, ['sfd-001']],
  [{costs: [0]}, ['sfd-001']],
  [{costs: [7]}, ['ogn-001', 'ogn-001a']],
  [{ownership: 'owned'}, ['ogn-001a']],
  [{ownership: 'missing'}, ['ogn-001', 'ogn-002', 'sfd-001']],
  [{setCodes: ['OGN'], rarities: ['Common']}, ['ogn-002']],
])('filters by %j', (filters, expectedIds) => {
  expect(getScopeIds({filters})).toEqual(expectedIds);
});

it.each([
  ['name', ['ogn-002', 'ogn-001', 'ogn-001a', 'sfd-001']],
  ['cost', ['sfd-001', 'ogn-001', 'ogn-001a', 'ogn-002']],
  ['rarity', ['ogn-002', 'sfd-001', 'ogn-001', 'ogn-001a']],
])('sorts by %s, then by set order', (sort, expectedIds) => {
  expect(getScopeIds({sort})).toEqual(expectedIds);
});

it('leaves out cards that are not eligible', () => {
  expect(getScopeIds({isEligible: card => card.type === 'Spell'})).toEqual(['sfd-001']);
});

describe('grouped by name', () => {
  it('shows the base printing', () => {
    expect(getScopeIds({isGroupedByName: true})).toEqual(['ogn-001', 'ogn-002', 'sfd-001']);
  });

  it('shows another printing when only that one passes the filters', () => {
    const filters = {rarities: ['Showcase']};

    expect(getScopeIds({isGroupedByName: true, filters})).toEqual(['ogn-001a']);
  });

  it('counts a name as owned through any printing', () => {
    const filters = {ownership: 'missing'};

    expect(getScopeIds({isGroupedByName: true, filters})).toEqual(['ogn-002', 'sfd-001']);
  });
});
