import {buildGame, getTimeAfter} from '../../../test/fixtures/games';
import {getLatestGames, getRecentPlayers, suggestPlayers} from './recent';
import {EMPTY_PLAYER_SETUP} from './setup';

it('finds the latest games in an unordered list', () => {
  const games = [3, 9, 1, 7, 5].map(minute =>
    buildGame({id: `game-${minute}`, startedAt: getTimeAfter(minute)}),
  );

  expect(getLatestGames(games, 3).map(game => game.id)).toEqual(['game-9', 'game-7', 'game-5']);
});

describe('getRecentPlayers', () => {
  const olderGame = buildGame({names: ['sam', 'Mara'], legendNames: ['Vexa', 'Orrin']});

  it('lists each name once, newest first, with its last Legend', () => {
    const newerGame = buildGame({
      names: ['Ines', 'Sam'],
      legendNames: [null, 'Kel'],
      startedAt: getTimeAfter(30),
    });

    expect(
      getRecentPlayers([olderGame, newerGame]).map(player => [player.name, player.legendName]),
    ).toEqual([
      ['Ines', null],
      ['Sam', 'Kel'],
      ['Mara', 'Orrin'],
    ]);
  });

  it('skips a game without a Legend', () => {
    const newerGame = buildGame({names: ['Sam'], startedAt: getTimeAfter(30)});

    expect(getRecentPlayers([olderGame, newerGame])[0]).toMatchObject({
      name: 'Sam',
      legendName: 'Vexa',
    });
  });

  it('leaves out default names', () => {
    expect(getRecentPlayers([buildGame()])).toEqual([]);
  });
});

it('suggests the names that start with the typed text and are unused', () => {
  const recentPlayers = ['Mara', 'Max', 'Sam'].map(name => ({...EMPTY_PLAYER_SETUP, name}));

  expect(suggestPlayers(recentPlayers, 'ma', ['max']).map(player => player.name)).toEqual(['Mara']);
});
