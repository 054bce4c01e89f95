import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildCatalog} from '../cards/catalog';
import {searchLegends} from './legendChoices';

const CATALOG = buildCatalog(TEST_CARDS);

it('lists one printing of each Legend, by name', () => {
  expect(searchLegends(CATALOG, '').map(card => card.id)).toEqual([
    'ogn-003',
    'ogn-002',
    'ogn-001',
  ]);
});

it.each(['kel’zar', 'KELZAR', 'herald void', 'chaos'])('finds a Legend by %j', query => {
  expect(searchLegends(CATALOG, query).map(card => card.id)).toEqual(['ogn-003']);
});
