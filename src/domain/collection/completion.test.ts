import {buildCard} from '../../../test/fixtures/cards';
import {getCompletion, getCompletionByRarity} from './completion';

const cards = [
  buildCard({id: 'ogn-001', rarity: 'Epic'}),
  buildCard({id: 'ogn-002'}),
  buildCard({id: 'ogn-003'}),
];
const counts = new Map([
  ['ogn-001', 2],
  ['ogn-002', 3],
  ['sfd-001', 9],
]);

it('counts the copies, singles and playsets of the given cards', () => {
  expect(getCompletion(cards, counts)).toEqual({
    cardCount: 3,
    copyCount: 5,
    singleCount: 2,
    playsetCount: 1,
  });
});

it('lists the rarities that occur, from Common up', () => {
  expect(getCompletionByRarity(cards, counts)).toMatchObject([
    {rarity: 'Common', cardCount: 2, singleCount: 1},
    {rarity: 'Epic', cardCount: 1, singleCount: 1},
  ]);
});
