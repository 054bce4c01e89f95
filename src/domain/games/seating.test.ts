import {changeSetupSeating} from './seating';
import {DEFAULT_GAME_SETUP, EMPTY_PLAYER_SETUP} from './setup';

it('keeps the seated players when a seat is added', () => {
  const players = [{...EMPTY_PLAYER_SETUP, name: 'Sam'}, EMPTY_PLAYER_SETUP];

  const setup = changeSetupSeating({...DEFAULT_GAME_SETUP, players}, 3);

  expect(setup.players.map(player => player.name)).toEqual(['Sam', '', '']);
});

it('sets the target of team play', () => {
  expect(changeSetupSeating(DEFAULT_GAME_SETUP, 'teams').targetScore).toBe(11);
});

it('keeps a chosen target when only the player count changes', () => {
  expect(changeSetupSeating({...DEFAULT_GAME_SETUP, targetScore: 6}, 4).targetScore).toBe(6);
});

it('drops a first player who has no seat', () => {
  const setup = {...changeSetupSeating(DEFAULT_GAME_SETUP, 4), firstSeat: 3};

  expect(changeSetupSeating(setup, 3).firstSeat).toBeNull();
});

it('drops best of three for three players', () => {
  expect(changeSetupSeating({...DEFAULT_GAME_SETUP, winsRequired: 2}, 3).winsRequired).toBe(1);
});
