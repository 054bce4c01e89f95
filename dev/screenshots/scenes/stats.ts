import type {Page} from 'playwright-core';
import {generateGameHistory} from '../../../test/fixtures/gameHistory';
import {buildFinishedGame, buildMatch, type GameOverrides} from '../../../test/fixtures/games';
import {findControl, openTab, pressControl, scrollToHeading} from '../../automation/controls';
import {buildDemoData} from '../../demo/demoData';
import {listBasePrintings} from '../../demo/demoDecks';
import type {Scene, SceneContext} from '../scene';

const LEADERBOARD_ROW = /: \d+ games?, /;
const LONG_NAMES = ['Maximiliana Wolfhart', 'Bartholomew Winchell', 'Ines', 'Theo'];

const UNUSUAL_GAMES: GameOverrides[] = [
  {scores: [8, 6], matchId: 'match-1'},
  {scores: [5, 8], matchId: 'match-1', winnerSeat: 1},
  {scores: [8, 7], matchId: 'match-1'},
  {scores: [6, 6], winnerSeat: null},
  {scores: [3, 1], winnerSeat: null, status: 'abandoned'},
  {scores: [4, 8, 7], winnerSeat: 1},
  {scores: [12, 10, 15, 11], winnerSeat: 2},
  {scores: [11, 11, 9, 9], isTeamGame: true},
];

/** Drags the first finished game to the left, and leaves the pointer down. */
async function dragFirstGame(page: Page): Promise<void> {
  await findControl(page, / won /, 'button').hover({position: {x: 300, y: 30}});
  await page.mouse.down();
  await page.mouse.move(120, 300, {steps: 10});
}

async function captureViews({page, captureState}: SceneContext): Promise<void> {
  await openTab(page, 'Stats');
  await captureState('history');
  await openTab(page, 'Players');
  await captureState('players');
  await openTab(page, 'Leaderboard');
  await captureState('leaderboard');
}

async function captureViewsAndMatchups(context: SceneContext): Promise<void> {
  await captureViews(context);
  await pressControl(context.page, LEADERBOARD_ROW);
  await findControl(context.page, 'See all games', 'button').waitFor();
  await context.captureState('matchups');
}

export const SCENES: Scene[] = [
  {name: 'stats-0-games', run: captureViews},
  {name: 'stats-demo', getData: buildDemoData, run: captureViewsAndMatchups},
  {
    name: 'stats-3-games',
    getData: (catalog, now) => buildDemoData(catalog, now, 3),
    run: captureViewsAndMatchups,
  },
  {
    name: 'stats-500-games',
    getData: (catalog, now) => buildDemoData(catalog, now, 500),
    async run(context) {
      const {page, captureState} = context;
      await captureViewsAndMatchups(context);
      await scrollToHeading(page, /^How .* scores$/);
      await captureState('matchups-scoring');
      await pressControl(page, / against .*: \d+–/);
      await captureState('game-list');
      await pressControl(page, 'Go back');
      await pressControl(page, 'Go back');
      await openTab(page, 'Players');
      await pressControl(page, /^Sam: /);
      await captureState('player');
      await scrollToHeading(page, 'Playing against');
      await captureState('player-decks');
    },
  },
  {
    name: 'stats-all-legends',
    getData: (catalog, now) =>
      generateGameHistory({
        gameCount: 2000,
        legends: listBasePrintings(catalog).filter(card => card.type === 'Legend'),
        endDate: now,
      }),
    async run({page, captureState}) {
      await openTab(page, 'Stats');
      await dragFirstGame(page);
      await captureState('swiping');
      await page.mouse.up();
      await pressControl(page, 'Undo');
      await captureState('restored');
      await pressControl(page, 'Legend: All Legends');
      await captureState('legend-filter');
      await pressControl(page, 'Close Legend');
      await openTab(page, 'Players');
      await pressControl(page, /^Sam: /);
      await captureState('player');
      await pressControl(page, 'Go back');
      await openTab(page, 'Leaderboard');
      await pressControl(page, 'Sort by Games');
      await pressControl(page, LEADERBOARD_ROW);
      await page.getByLabel('Matchup rows').evaluate(rows => (rows.scrollTop = 500));
      await page.getByLabel('Matchup columns').evaluate(columns => (columns.scrollLeft = 700));
      await captureState('matchups-scrolled');
    },
  },
  {
    name: 'stats-without-art',
    getData: (_, now) => ({
      matches: [buildMatch()],
      games: UNUSUAL_GAMES.map((overrides, index) =>
        buildFinishedGame({
          id: `game-${index}`,
          startedAt: new Date(now.getTime() - (index + 1) * 1_200_000).toISOString(),
          names: LONG_NAMES.slice(0, overrides.scores?.length),
          legendNames: ['Heimerdinger Prime, Inventor of Everything', 'Vexa, Ember Queen'],
          ...overrides,
        }),
      ),
    }),
    async run(context) {
      const {page, captureState} = context;
      await captureViewsAndMatchups(context);
      await pressControl(page, 'Go back');
      await pressControl(page, 'Period: All time');
      await captureState('period');
      await pressControl(page, 'Last 7 days', 'radio');
      await openTab(page, 'History');
      await pressControl(page, 'Edit list');
      await captureState('editing');
      await pressControl(page, 'Players: All games');
      await pressControl(page, '3 players', 'radio');
      await pressControl(page, /^Delete game/);
      await captureState('no-results');
    },
  },
];
