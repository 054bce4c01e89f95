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
import {enterText, press} from '../../automation/controls';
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
  return press(page, /^Resume /);
}

function createBoardScene(
  name: string,
  getFields: (catalog: Catalog, now: Date) => GameOverrides,
): Scene {
  return {
    name: `play-board-${name}`,
    getData: (catalog, now) => ({activeGames: [buildPlayedGame(getFields(catalog, now))]}),
    async run({page, capture}) {
      await resumeGame(page);
      await capture('main');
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
    async run({page, capture}) {
      await capture('main');
      await press(page, 'New game');
      await capture('new-game');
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
    async run({page, capture}) {
      await waitForArt(page);
      await capture('main');
    },
  },
  {
    name: 'play-home-demo',
    getData: buildDemoData,
    async run({page, catalog, capture}) {
      await waitForArt(page);
      await capture('main');
      await resumeGame(page);
      await capture('board');
      await press(page, 'Home');
      await press(page, 'New game');
      await press(page, /^Use .* as Player 1$/);
      await capture('new-game');
      await press(page, 'Player 2 Legend');
      await capture('legend-picker');
      await press(page, searchLegends(catalog, '')[0].name);
      await press(page, 'Player 2 deck');
      await capture('deck-picker');
      await press(page, 'No deck', 'radio');
      await press(page, '2v2', 'radio');
      await capture('teams');
      await press(page, 'Round clock', 'switch');
      await capture('tournament');
    },
  },
  {
    name: 'play-prompts',
    getData: (catalog, now) => ({
      activeGames: [buildPlayedGame(buildGameFields(catalog, now, 4, 'art'))],
    }),
    async run({page, capture}) {
      await resumeGame(page);
      await press(page, 'Rename Theo');
      await enterText(page, 'Player name', 'Theodor');
      await capture('rename');
      await press(page, 'Save name');
      await page.getByLabel('Sam score: 6').click({delay: LONG_PRESS_MS, force: true});
      await capture('long-press');
      await press(page, 'Close Legend for Sam');
      await press(page, 'Menu for Ines');
      await press(page, 'Change Legend');
      await capture('rotated-legend-picker');
      await press(page, 'Cancel');
      await press(page, 'Menu for Sam');
      await press(page, 'Track XP');
      await capture('menu');
      await press(page, 'Turn right');
      await capture('quarter-turn');
      await press(page, 'End game');
      await capture('end-game');
      await press(page, 'Close End game');
      await press(page, 'Conquer for Mara');
      await capture('final-point');
      await press(page, 'No, draw a card');
      await capture('draw-a-card');
      await press(page, 'Conquer for Mara');
      await press(page, 'Yes, take the point');
      await capture('winner');
      await press(page, 'Keep playing');
      await press(page, 'Hold for Sam');
      await press(page, 'Hold for Sam');
      await capture('tied');
    },
  },
  {
    name: 'play-match',
    getData: (catalog, now) => buildMatchData(catalog, now, 40),
    async run({page, capture}) {
      await resumeGame(page);
      await capture('board');
      await press(page, /^Game options/);
      await capture('options');
      await press(page, 'Close Game options');
      await press(page, 'Hold for Mara');
      await press(page, 'Confirm winner');
      await capture('summary');
      await press(page, 'Close');
      await capture('home');
      await press(page, 'End match');
      await capture('end-match');
    },
  },
  {
    name: 'play-time',
    getData: (catalog, now) => buildMatchData(catalog, now, 61),
    async run({page, capture}) {
      await resumeGame(page);
      await capture('called');
      await press(page, 'Start extra turn 1');
      await capture('board');
      for (const label of ['Start extra turn 2', 'Start extra turn 3', 'End the last turn']) {
        await press(page, /^Extra turns/);
        await press(page, label);
      }
      await capture('result');
    },
  },
];
