import {buildCard} from '../../../test/fixtures/cards';
import {countActiveFilters, EMPTY_CARD_FILTERS, getFilterOptions} from './cardFilters';

it('offers only the values that occur, in display order', () => {
  const cards = [
    buildCard({id: 'ogn-001', colors: [], type: 'Gear', cost: 12, rarity: 'Epic'}),
    buildCard({id: 'sfd-001', colors: ['Void', 'Calm'], cost: 0}),
  ];

  expect(getFilterOptions(cards)).toEqual({
    colors: ['Calm', 'Void', 'Colorless'],
    rarities: ['Common', 'Epic'],
    types: ['Unit', 'Gear'],
    setCodes: ['OGN', 'SFD'],
    costs: [0, 7],
  });
});

it('counts each filter in use once', () => {
  const filters = {...EMPTY_CARD_FILTERS, colors: ['Fury', 'Calm'], ownership: 'owned'};

  expect(countActiveFilters(filters)).toBe(2);
});
