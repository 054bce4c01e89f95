import {
  buildFinishedGame,
  buildMatch,
  buildMatchGames,
  getTimeAfter,
  type GameOverrides,
} from '../../../test/fixtures/games';
import type {Game} from '../games/game';
import {
  buildPlayerRows,
  tallyHeadToHead,
  tallyOpposingLegends,
  tallyPlayerDecks,
  tallyPlayerLegends,
  tallyPlayerMatches,
  tallyPlayerMonths,
} from './playerStats';
import {formatTally} from './tally';

const NAMES = ['Sam', 'Mara'];

function buildGames(...overrides: GameOverrides[]) {
  return overrides.map((fields, index) =>
    buildFinishedGame({names: NAMES, startedAt: getTimeAfter(index * 30), ...fields}),
  );
}

function getRowOfSam(games: Game[]) {
  return buildPlayerRows(games).find(row => row.playerKey === 'sam')!;
}

describe('buildPlayerRows', () => {
  it('keeps the latest Legend through a game without one', () => {
    const games = buildGames({legendNames: ['A']}, {legendNames: ['B']}, {legendNames: [null]});

    expect(getRowOfSam(games).legend.legendName).toBe('B');
  });

  it('merges names that differ in case', () => {
    const games = buildGames({names: ['sam', 'Mara']}, {names: ['Ines', 'SAM']});

    expect(buildPlayerRows(games).map(row => [row.playerKey, formatTally(row.tally)])).toEqual([
      ['sam', '1–1'],
      ['mara', '0–1'],
      ['ines', '1–0'],
    ]);
  });

  it('uses the spelling of the latest game', () => {
    const games = buildGames({names: ['sam']}, {names: ['SAM']}).reverse();

    expect(getRowOfSam(games).name).toBe('SAM');
  });

  it('lists the last five outcomes, oldest first', () => {
    const games = buildGames(...[1, 0, 0, null, 1, 0].map(winnerSeat => ({winnerSeat})));

    expect(getRowOfSam(games).recentForm).toEqual(['win', 'win', 'draw', 'loss', 'win']);
  });

  it('has no row for a player with abandoned games only', () => {
    expect(buildPlayerRows(buildGames({status: 'abandoned', winnerSeat: null}))).toEqual([]);
  });
});

describe('Legends', () => {
  const games = buildGames(
    {legendNames: ['Jinx', 'Ahri']},
    {legendNames: ['Ahri', 'Jinx'], winnerSeat: 1},
  );

  it("leaves the opponent's Jinx out of the player's Legends", () => {
    expect(tallyPlayerLegends(getRowOfSam(games))).toContainEqual({
      legendName: 'Jinx',
      tally: {win: 1, loss: 0, draw: 0},
    });
  });

  it("leaves the player's Jinx out of the opposing Legends", () => {
    expect(tallyOpposingLegends(getRowOfSam(games))).toContainEqual({
      legendName: 'Jinx',
      tally: {win: 0, loss: 1, draw: 0},
    });
  });
});

it("tallies the player's own decks", () => {
  const games = buildGames({players: [{deckId: 'deck-1'}, {deckId: 'deck-2'}]}, {});

  expect(tallyPlayerDecks(getRowOfSam(games))).toEqual([
    {deckId: 'deck-1', tally: {win: 1, loss: 0, draw: 0}},
  ]);
});

it('leaves a teammate out of head to head', () => {
  const games = buildGames({names: ['Sam', 'Mara', 'Ines', 'Theo'], isTeamGame: true});

  expect(
    tallyHeadToHead(getRowOfSam(games), buildPlayerRows(games)).map(row => row.opponent.playerKey),
  ).toEqual(['ines', 'theo']);
});

describe('tallyPlayerMonths', () => {
  function getMonths(...dates: Date[]) {
    const games = buildGames(...dates.map(date => ({startedAt: date.toISOString()})));
    return tallyPlayerMonths(getRowOfSam(games)).map(({startDate, tally}) => [
      startDate.getMonth(),
      tally.win,
    ]);
  }

  it('includes a local month without games', () => {
    expect(getMonths(new Date(2026, 0, 31, 23, 55), new Date(2026, 2, 1))).toEqual([
      [0, 1],
      [1, 0],
      [2, 1],
    ]);
  });

  it('keeps the last 12 months', () => {
    const months = getMonths(new Date(2024, 0, 5), new Date(2026, 2, 5));

    expect([months.length, months[0]]).toEqual([12, [3, 0]]);
  });
});

describe('tallyPlayerMatches', () => {
  it.each([
    ['won 2–1', [0, 1, 0], '1–0'],
    ['lost 0–2', [1, 1], '0–1'],
    ['that is unfinished', [0, 1], '0–0'],
  ])('counts a match %s', (_, winnerSeats, expectedRecord) => {
    const games = buildMatchGames(winnerSeats, {names: NAMES});

    expect(formatTally(tallyPlayerMatches('sam', games, [buildMatch()]))).toBe(expectedRecord);
  });

  it('counts a match that is level at time as a draw', () => {
    const games = buildMatchGames([0, 1], {names: NAMES, endReason: 'time'});

    expect(formatTally(tallyPlayerMatches('sam', games, [buildMatch()]))).toBe('0–0–1');
  });

  it('counts a match whose player was named after game 1', () => {
    const [firstGame] = buildMatchGames([0]);
    const games = [firstGame, ...buildMatchGames([0, 1, 0], {names: NAMES}).slice(1)];

    expect(formatTally(tallyPlayerMatches('sam', games, [buildMatch()]))).toBe('1–0');
  });

  it('does not count a single game on the clock', () => {
    const games = buildMatchGames([0], {names: NAMES});

    expect(formatTally(tallyPlayerMatches('sam', games, [buildMatch({winsRequired: 1})]))).toBe(
      '0–0',
    );
  });
});
