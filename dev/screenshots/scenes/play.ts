import {subMinutes} from 'date-fns/subMinutes';
import type {Page} from 'playwright-core';
import type {Catalog} from '../../../src/domain/cards/catalog';
import type {ActiveGame} from '../../../src/domain/games/game';
import {searchLegends, toLegendChoice} from '../../../src/domain/games/legendChoices';
import type {StoredData} from '../../../src/domain/storedData/collections';
import {
  buildActiveGame,
  buildFinishedGame,
  buildMatch,
  buildRoundClock,
  type GameOverrides,
} from '../../../test/fixtures/games';
import {enterText, pressControl} from '../../automation/controls';
import {buildDemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

const NAMES = ['Sam', 'Mara', 'Theo', 'Ines'];
const LONG_NAMES = [
  'Wolfgang Maximiliano',
  'Anna-Magdalena Womma',
  'Christopher Mowbrays',
  'Gwendolyn Hammersmit',
];
const LONG_PRESS_MS = 900;
const SCORES = [6, 7, 3, 2];
const SCORE_KINDS = [
  'conquer',
  'conquer',
  'hold',
  'conquer',
  'manualPlus',
  'hold',
  'hold',
] as const;

type BoardVariant = 'art' | 'plain' | 'long-names';

function buildGameFields(
  catalog: Catalog,
  now: Date,
  playerCount: number,
  variant: BoardVariant,
): GameOverrides {
  const legends = searchLegends(catalog, '');
  const players = SCORES.slice(0, playerCount).map((score, seat) => ({
    score,
    ...(variant !== 'plain' && {
      name: (variant === 'art' ? NAMES : LONG_NAMES)[seat],
      ...toLegendChoice(legends[(seat * 7 + 1) % legends.length]),
    }),
    ...(variant === 'long-names' && {xp: 12, score: score + 6}),
  }));
  const targetScore = variant === 'long-names' ? 15 : 8;
  return {players, targetScore, firstSeat: 0, startedAt: subMinutes(now, 18).toISOString()};
}

/** Varies the event kinds, from which the point tracks are drawn. */
function buildPlayedGame(fields: GameOverrides): ActiveGame {
  const activeGame = buildActiveGame(fields);
  const events = activeGame.events.map((event, index) => ({
    ...event,
    kind: SCORE_KINDS[index % SCORE_KINDS.length],
  }));
  return {...activeGame, events};
}

function buildTeamFields(catalog: Catalog, now: Date, variant: BoardVariant): GameOverrides {
  const fields = buildGameFields(catalog, now, 4, variant);
  const players = fields.players?.map((player, seat) => ({...player, score: seat < 2 ? 9 : 4}));
  return {...fields, players, isTeamGame: true, targetScore: 11};
}

/** Game 2 of a best of three that seat 0 leads. */
function buildMatchData(catalog: Catalog, now: Date, elapsedMinutes: number): Partial<StoredData> {
  const fields = {...buildGameFields(catalog, now, 2, 'art'), matchId: 'match-1'};
  const startedAt = subMinutes(now, elapsedMinutes).toISOString();
  return {
    matches: [buildMatch({clock: buildRoundClock({startedAt})})],
    games: [buildFinishedGame({...fields, startedAt, endReason: 'concession'})],
    activeGames: [buildPlayedGame({...fields, id: 'game-2'})],
  };
}

/** Home appears before the first download of the cards has finished. */
function waitForArt(page: Page): Promise<void> {
  return page.locator('[style*="url("]').first().waitFor();
}

function resumeGame(page: Page): Promise<void> {
  return pressControl(page, /^Resume /);
}

function createBoardScene(
  name: string,
  getFields: (catalog: Catalog, now: Date) => GameOverrides,
): Scene {
  return {
    name: `play-board-${name}`,
    getData: (catalog, now) => ({activeGames: [buildPlayedGame(getFields(catalog, now))]}),
    async run({page, captureState}) {
      await resumeGame(page);
      await captureState('main');
    },
  };
}

const BOARD_SCENES = (['art', 'plain', 'long-names'] as const).flatMap(variant => [
  ...[2, 3, 4].map(playerCount =>
    createBoardScene(`${variant}-${playerCount}`, (catalog, now) =>
      buildGameFields(catalog, now, playerCount, variant),
    ),
  ),
  createBoardScene(`${variant}-teams`, (catalog, now) => buildTeamFields(catalog, now, variant)),
]);

export const SCENES: Scene[] = [
  ...BOARD_SCENES,
  {
    name: 'play-home-empty',
    async run({page, captureState}) {
      await captureState('main');
      await pressControl(page, 'New game');
      await captureState('new-game');
    },
  },
  {
    name: 'play-home-several',
    getData: (catalog, now) => ({
      activeGames: [
        buildPlayedGame({...buildTeamFields(catalog, now, 'long-names'), id: 'teams'}),
        buildPlayedGame(buildGameFields(catalog, now, 4, 'art')),
      ],
    }),
    async run({page, captureState}) {
      await waitForArt(page);
      await captureState('main');
    },
  },
  {
    name: 'play-home-demo',
    getData: buildDemoData,
    async run({page, catalog, captureState}) {
      await waitForArt(page);
      await captureState('main');
      await resumeGame(page);
      await captureState('board');
      await pressControl(page, 'Home');
      await pressControl(page, 'New game');
      await pressControl(page, /^Use .* as Player 1$/);
      await captureState('new-game');
      await pressControl(page, 'Player 2 Legend');
      await captureState('legend-picker');
      await pressControl(page, searchLegends(catalog, '')[0].name);
      await pressControl(page, 'Player 2 deck');
      await captureState('deck-picker');
      await pressControl(page, 'No deck', 'radio');
      await pressControl(page, '2v2', 'radio');
      await captureState('teams');
      await pressControl(page, 'Round clock', 'switch');
      await captureState('tournament');
    },
  },
  {
    name: 'play-prompts',
    getData: (catalog, now) => ({
      activeGames: [buildPlayedGame(buildGameFields(catalog, now, 4, 'art'))],
    }),
    async run({page, captureState}) {
      await resumeGame(page);
      await pressControl(page, 'Rename Theo');
      await enterText(page, 'Player name', 'Theodor');
      await captureState('rename');
      await pressControl(page, 'Save name');
      await page.getByLabel('Sam score: 6').click({delay: LONG_PRESS_MS, force: true});
      await captureState('long-press');
      await pressControl(page, 'Close Legend for Sam');
      await pressControl(page, 'Menu for Ines');
      await pressControl(page, 'Change Legend');
      await captureState('rotated-legend-picker');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Menu for Sam');
      await pressControl(page, 'Track XP');
      await captureState('menu');
      await pressControl(page, 'Turn right');
      await captureState('quarter-turn');
      await pressControl(page, 'End game');
      await captureState('end-game');
      await pressControl(page, 'Close End game');
      await pressControl(page, 'Conquer for Mara');
      await captureState('final-point');
      await pressControl(page, 'No, draw a card');
      await captureState('draw-a-card');
      await pressControl(page, 'Conquer for Mara');
      await pressControl(page, 'Yes, take the point');
      await captureState('winner');
      await pressControl(page, 'Keep playing');
      await pressControl(page, 'Hold for Sam');
      await pressControl(page, 'Hold for Sam');
      await captureState('tied');
    },
  },
  {
    name: 'play-match',
    getData: (catalog, now) => buildMatchData(catalog, now, 40),
    async run({page, captureState}) {
      await resumeGame(page);
      await captureState('board');
      await pressControl(page, /^Game options/);
      await captureState('options');
      await pressControl(page, 'Close Game options');
      await pressControl(page, 'Hold for Mara');
      await pressControl(page, 'Confirm winner');
      await captureState('summary');
      await pressControl(page, 'Close');
      await captureState('home');
      await pressControl(page, 'End match');
      await captureState('end-match');
    },
  },
  {
    name: 'play-time',
    getData: (catalog, now) => buildMatchData(catalog, now, 61),
    async run({page, captureState}) {
      await resumeGame(page);
      await captureState('called');
      await pressControl(page, 'Start extra turn 1');
      await captureState('board');
      for (const label of ['Start extra turn 2', 'Start extra turn 3', 'End the last turn']) {
        await pressControl(page, /^Extra turns/);
        await pressControl(page, label);
      }
      await captureState('result');
    },
  },
];
