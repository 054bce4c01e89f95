import {buildCard, TEST_CARDS} from '../../../test/fixtures/cards';
import type {Card} from '../cards/card';
import {isInCardPool} from './cardPool';
import type {DeckStep} from './steps';

const [vexa] = TEST_CARDS;

it.each<[string, DeckStep, Partial<Card>, boolean]>([
  ["offers a card in the Legend's colors", 'main', {colors: ['Mind']}, true],
  ['omits an off-color card', 'main', {colors: ['Calm']}, false],
  ['omits a rune from the main deck', 'main', {type: 'Rune'}, false],
  ["offers the Legend's Signature card", 'main', {isSignature: true, championTag: 'vexa'}, true],
  ["omits another's Signature card", 'main', {isSignature: true, championTag: 'orrin'}, false],
  ["offers another's Champion as a unit", 'main', {type: 'Champion', championTag: 'orrin'}, true],
  ["omits another's Champion as the Champion", 'champion', {type: 'Champion'}, false],
  ['offers a Legend of other colors', 'legend', {type: 'Legend', colors: ['Calm']}, true],
])('%s', (_title, step, overrides, expected) => {
  expect(isInCardPool(buildCard(overrides), step, vexa)).toBe(expected);
});

it('offers every color without a Legend', () => {
  expect(isInCardPool(buildCard({colors: ['Calm']}), 'main', undefined)).toBe(true);
});
