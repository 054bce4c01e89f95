import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildCatalog} from '../cards/catalog';
import {planImport} from './importPlan';

const catalog = buildCatalog(TEST_CARDS);

function createPlan(current, imported, mode) {
  const [currentCounts, importedCounts] = [current, imported].map(
    counts => new Map(Object.entries(counts)),
  );
  return planImport(catalog, currentCounts, importedCounts, mode);
}

it('adds to the current counts', () => {
  const {changes} = createPlan({'ogn-001': 1, 'ogn-002': 4}, {'ogn-001': 2}, 'add');

  expect(Object.fromEntries(changes)).toEqual({'ogn-001': 3});
});

it('clears the cards that a replacing file lacks', () => {
  const {changes} = createPlan({'ogn-001': 1, 'ogn-002': 4}, {'ogn-001': 2}, 'replace');

  expect(Object.fromEntries(changes)).toEqual({'ogn-001': 2, 'ogn-002': 0});
});

it('keeps the count of a card that the catalog no longer has', () => {
  expect(createPlan({'old-001': 2}, {}, 'replace').changes.size).toBe(0);
});

it('stops a count at 99 and names the card', () => {
  const {changes, cappedCards} = createPlan({'ogn-001': 60}, {'ogn-001': 40}, 'add');

  expect(changes.get('ogn-001')).toBe(99);
  expect(cappedCards).toMatchObject([{id: 'ogn-001'}]);
});
