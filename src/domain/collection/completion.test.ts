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

it.each([
  [{type: 'Legend'}, 1],
  [{type: 'Battlefield'}, 1],
  [{type: 'Rune'}, 12],
  [{copyLimit: 1}, 1],
  [{copyLimit: null}, 3],
])('completes a playset of %j at %i copies', (fields, playsetSize) => {
  const countPlaysets = count =>
    getCompletion([buildCard(fields)], new Map([['ogn-001', count]])).playsetCount;

  expect([countPlaysets(playsetSize - 1), countPlaysets(playsetSize)]).toEqual([0, 1]);
});

it('lists the rarities that occur, from Common up', () => {
  expect(getCompletionByRarity(cards, counts)).toMatchObject([
    {rarity: 'Common', cardCount: 2, singleCount: 1},
    {rarity: 'Epic', cardCount: 1, singleCount: 1},
  ]);
});
