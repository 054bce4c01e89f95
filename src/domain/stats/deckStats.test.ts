import {buildFinishedGame} from '../../../test/fixtures/games';
import {buildDeckStats} from './deckStats';

const GAMES = [
  buildFinishedGame({legendNames: ['A', 'B'], players: [{deckId: 'deck-1'}]}),
  buildFinishedGame({legendNames: ['C', 'A', 'B'], players: [{}, {deckId: 'deck-1'}]}),
  buildFinishedGame({legendNames: ['A', 'B'], players: [{deckId: 'deck-2'}]}),
];

it('counts only the games of the deck', () => {
  expect(buildDeckStats(GAMES, 'deck-1').tally).toEqual({win: 1, loss: 1, draw: 0});
});

it('tallies the deck against each opposing Legend', () => {
  expect(buildDeckStats(GAMES, 'deck-1').matchups).toEqual([
    {legendName: 'B', tally: {win: 1, loss: 0, draw: 0}},
    {legendName: 'C', tally: {win: 0, loss: 1, draw: 0}},
  ]);
});

it('has no matchups for an unplayed deck', () => {
  expect(buildDeckStats(GAMES, 'deck-3')).toEqual({
    tally: {win: 0, loss: 0, draw: 0},
    matchups: [],
  });
});
