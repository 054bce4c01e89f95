import {buildCard} from '../../../test/fixtures/cards';
import {buildCatalog} from '../cards/catalog';
import {getNumberIndex} from '../cards/collectorNo';
import {findPrintingsByNumber, isNumberComplete} from './numberEntry';

const ids = ['ogn-001', 'ogn-012', 'ogn-039', 'ogn-039a', 'ogn-125', 'ogn-R01'];
const index = getNumberIndex(buildCatalog(ids.map(id => buildCard({id}))).sets[0]);

it.each([
  ['39', ['ogn-039', 'ogn-039a']],
  ['039', ['ogn-039', 'ogn-039a']],
  ['1', ['ogn-001']],
  ['40', []],
])('finds the printings of number %s', (digits, expectedIds) => {
  expect(findPrintingsByNumber(index, digits).map(card => card.id)).toEqual(expectedIds);
});

it.each(['39', '012', '125', '9'])('treats %s as complete', digits => {
  expect(isNumberComplete(index, digits)).toBe(true);
});

it.each(['0', '00', '1', '12', '3'])('waits for another digit after %s', digits => {
  expect(isNumberComplete(index, digits)).toBe(false);
});
