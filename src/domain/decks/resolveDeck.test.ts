import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {buildCatalog} from '../cards/catalog';
import {resolveDeck, sortDeckCards} from './resolveDeck';

it('sorts unknown cards first, then by cost and name', () => {
  const entries = ['sfd-001', 'sfd-003', 'ogn-108', 'ogn-999'].map(cardId => buildEntry(cardId));
  const {main} = resolveDeck(buildDeck({entries}), buildCatalog(TEST_CARDS));

  expect(sortDeckCards(main).map(({name}) => name)).toEqual([
    'Unknown card (ogn-999)',
    'Fury Unit 8',
    'Iron Compass',
    'Mind Spark',
  ]);
});
