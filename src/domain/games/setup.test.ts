import {
  buildFinishedGame,
  buildGame,
  buildMatch,
  buildRoundClock,
  START_TIME,
} from '../../../test/fixtures/games';
import {setTargetScore} from './edits';
import {setRoundLength} from './roundClock';
import {
  createGame,
  createMatch,
  createNextGame,
  DEFAULT_GAME_SETUP,
  getRematchSetup,
  normalizePlayerName,
  resolveFirstSeat,
} from './setup';

const STAMP = {id: 'game-1', at: START_TIME};

it('creates a two-player game to 8 by default', () => {
  expect(createGame({...DEFAULT_GAME_SETUP, firstSeat: null, matchId: null}, STAMP)).toEqual(
    buildGame(),
  );
});

it.each([
  ['', 'Player 2'],
  [' Sam \n Lee ', 'Sam Lee'],
  ['😀'.repeat(21), '😀'.repeat(20)],
  ['Nineteen characters and more', 'Nineteen characters'],
])('normalizes the name %j to %j', (name, expected) => {
  expect(normalizePlayerName(name, 1)).toBe(expected);
});

it('draws a random first seat from the byte source', () => {
  expect(resolveFirstSeat('random', 4, () => Uint8Array.of(0, 0, 0, 7))).toBe(3);
});

it('creates no match for a single game without a clock', () => {
  expect(createMatch(DEFAULT_GAME_SETUP, STAMP)).toBeNull();
});

it('creates a match for a single game on the clock', () => {
  const match = createMatch(
    {...DEFAULT_GAME_SETUP, roundMinutes: 60},
    {id: 'match-1', at: START_TIME},
  );

  expect(match).toEqual(buildMatch({winsRequired: 1, clock: buildRoundClock()}));
});

it('repeats the format of a match in a rematch', () => {
  const match = buildMatch({clock: buildRoundClock({durationMs: 3_000_000})});

  expect(getRematchSetup(buildFinishedGame(), match)).toMatchObject({
    winsRequired: 2,
    roundMinutes: 50,
  });
});

it('starts a rematch with the round length from before an extension', () => {
  const clock = setRoundLength(setRoundLength(buildRoundClock(), 61, START_TIME), 62, START_TIME);

  expect(getRematchSetup(buildFinishedGame(), buildMatch({clock})).roundMinutes).toBe(60);
});

describe('createNextGame', () => {
  it('keeps names, Legends and rotations, and resets score and XP', () => {
    const player = {
      name: 'Sam',
      legendName: 'Vexa, Ember Queen',
      rotation: {portrait: 90},
    } as const;
    const previousGame = buildFinishedGame({players: [{...player, score: 8, xp: 4}]});

    expect(createNextGame(previousGame, 1, STAMP).players[0]).toMatchObject({
      ...player,
      score: 0,
      xp: null,
    });
  });

  it('stays in the match', () => {
    expect(createNextGame(buildFinishedGame({matchId: 'match-1'}), 1, STAMP).matchId).toBe(
      'match-1',
    );
  });

  it('returns to the target that the previous game started with', () => {
    const previousGame = setTargetScore(setTargetScore(buildGame(), 9), 10);

    expect(createNextGame(previousGame, null, STAMP).targetScore).toBe(8);
  });
});
