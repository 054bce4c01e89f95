import {buildGame} from '../../../test/fixtures/games';
import {renamePlayer, setPlayerLegend, setPlayerXp, setSideRotation, setTargetScore} from './edits';

const PLAYER_WITH_DECK = {legendId: 'ogn-001', legendName: 'Vexa, Ember Queen', deckId: 'deck-1'};

it('trims a new name', () => {
  expect(renamePlayer(buildGame(), 1, '  Mara ').players[1].name).toBe('Mara');
});

it('keeps the name when the new one is blank', () => {
  expect(renamePlayer(buildGame({names: ['Sam']}), 0, ' ').players[0].name).toBe('Sam');
});

it('clears the deck when the Legend changes', () => {
  const legend = {legendId: 'ogn-002', legendName: 'Orrin, Tide Warden'};

  const game = setPlayerLegend(buildGame({players: [PLAYER_WITH_DECK]}), 0, legend);

  expect(game.players[0]).toMatchObject({legendId: 'ogn-002', deckId: null});
});

it('keeps the deck for another printing of its Legend', () => {
  const legend = {legendId: 'sfd-004', legendName: 'Vexa, Ember Queen'};

  const game = setPlayerLegend(buildGame({players: [PLAYER_WITH_DECK]}), 0, legend);

  expect(game.players[0].deckId).toBe('deck-1');
});

it('does not share XP with a teammate', () => {
  const game = setPlayerXp(buildGame({isTeamGame: true}), 1, 3);

  expect(game.players.map(player => player.xp)).toEqual([null, 3, null, null]);
});

it('keeps XP at 0 or above', () => {
  expect(setPlayerXp(buildGame(), 0, -1).players[0].xp).toBe(0);
});

it('stores a rotation per orientation', () => {
  const game = setSideRotation(
    setSideRotation(buildGame(), 0, 'portrait', 90),
    0,
    'landscape',
    270,
  );

  expect(game.players[0].rotation).toEqual({portrait: 90, landscape: 270});
});

it.each([
  [4, 5],
  [9, 9],
  [16, 15],
])('limits a target of %i to %i', (targetScore, expected) => {
  expect(setTargetScore(buildGame(), targetScore).targetScore).toBe(expected);
});
