import type {Page} from 'playwright-core';
import {enterText, openTab, pressControl, scrollToHeading} from '../../automation/controls';
import {buildRecordedGames, type GameScript} from '../../demo/recordedGames';
import type {Scene} from '../scene';

const NAMES = ['Sam', 'Mara', 'Ines', 'Theo'];
const LONG_NAMES = ['Maximiliana Thornton', 'Bartholomew Wainwood', 'W'.repeat(20), 'Theo'];
const TWO_NAMES = NAMES.slice(0, 2);

const WIN: GameScript = {
  names: TWO_NAMES,
  moves: 'c0 c1 h0 h1 c1 c1 u p0 c0 h1 h0 c1 c0 h0 h1 c0 h0',
  result: 0,
};
const LOSS: GameScript = {names: TWO_NAMES, moves: 'c1 c0 h1 h1 c0 c1 h0 h1 c1 h1 h1', result: 1};
const DRAW: GameScript = {names: TWO_NAMES, moves: 'c0 c1 h0 h1 c1 c0 h0 h1', result: 'draw'};

const GAME_SCRIPTS: Record<string, GameScript> = {
  'two-players': {...WIN, note: 'Kept a slow hand and held the bridge from turn four.'},
  'three-players': {
    names: NAMES.slice(0, 3),
    moves: 'c0 c2 c1 h2 h0 c2 h1 h2 c0 c2 m0 h2',
    result: 2,
  },
  'four-long-names': {
    names: LONG_NAMES,
    moves: 'c0 c1 c2 c3 h1 h0 c1 h3 h1 c2 c1 h0 c3 h1 c1 c0 h1',
    result: 1,
  },
  teams: {
    names: NAMES,
    isTeamGame: true,
    moves: 'c0 c2 h0 h2 c2 h2 c0 c2 h0 h2 c0 h2 c2 h0 c2 h2 h2',
    result: 2,
  },
  'teams-long-names': {names: LONG_NAMES, isTeamGame: true, moves: 'c0 c2 h0 h0', result: 0},
  draw: DRAW,
  abandoned: {names: TWO_NAMES, moves: 'c0 c1 h1', result: 'noResult'},
  'no-art': {...WIN, hasLegends: false},
};

const MATCH_SCRIPTS: Record<string, GameScript[]> = {
  won: [WIN, LOSS, WIN],
  undecided: [WIN, LOSS],
};

const ONE_POINT_LEFT: GameScript = {
  ...WIN,
  moves: WIN.moves.replace(/ h0$/, ''),
  result: undefined,
};

const SUMMARY_SCRIPTS: Record<string, GameScript[]> = {
  game: [ONE_POINT_LEFT],
  'undecided-match': [LOSS, ONE_POINT_LEFT],
  'decided-match': [WIN, ONE_POINT_LEFT],
};

async function openHistory(page: Page): Promise<void> {
  await openTab(page, 'Stats');
  await pressControl(page, 'History', 'tab');
}

async function openGameDetail(page: Page): Promise<void> {
  await openHistory(page);
  await pressControl(page, /\d [AP]M$/);
}

function createScene(name: string, scripts: GameScript[], run: Scene['run']): Scene {
  return {
    name: `records-${name}`,
    getData: (catalog, now) => buildRecordedGames(scripts, catalog, now),
    run,
  };
}

const GAME_SCENES = Object.entries(GAME_SCRIPTS).map(([name, script]) =>
  createScene(`game-${name}`, [script], async ({page, captureState}) => {
    await openGameDetail(page);
    await captureState('result');
    await scrollToHeading(page, 'Score over time');
    await captureState('timeline');
  }),
);

const MATCH_SCENES = Object.entries(MATCH_SCRIPTS).map(([name, scripts]) =>
  createScene(`match-${name}`, scripts, async ({page, captureState}) => {
    await openHistory(page);
    await pressControl(page, /Best of 3$/);
    await captureState('summary');
  }),
);

const SUMMARY_SCENES = Object.entries(SUMMARY_SCRIPTS).map(([name, scripts]) =>
  createScene(`summary-${name}`, scripts, async ({page, captureState}) => {
    await pressControl(page, /^Resume /);
    await pressControl(page, 'Hold for Sam');
    await pressControl(page, 'Confirm winner');
    await captureState('result');
  }),
);

export const SCENES: Scene[] = [
  ...SUMMARY_SCENES,
  ...GAME_SCENES,
  ...MATCH_SCENES,
  createScene('edit', [WIN], async ({page, captureState}) => {
    await openGameDetail(page);
    await pressControl(page, 'Edit');
    await enterText(page, 'Note', 'Lost the bridge on turn three.');
    await captureState('form');
    await pressControl(page, 'Close');
    await captureState('discard');
  }),
  createScene('deleted', [WIN, WIN], async ({page, captureState}) => {
    await openHistory(page);
    await pressControl(page, /^Game 1/);
    await pressControl(page, /won the match/);
    await pressControl(page, 'Delete match');
    await captureState('match');
  }),
  createScene('log', [WIN], async ({page, captureState}) => {
    await openHistory(page);
    await pressControl(page, 'Log a game');
    await pressControl(page, 'Save');
    await captureState('no-result');
    await pressControl(page, 'Use Sam as Player 1');
    await pressControl(page, 'Use Mara as Player 2');
    await pressControl(page, 'Mara won', 'radio');
    await scrollToHeading(page, 'Result');
    await captureState('result');
    await pressControl(page, /^Date/);
    await captureState('date');
    await pressControl(page, 'Close Date played');
    await pressControl(page, 'Save');
    await pressControl(page, /^Mara.* won 8/);
    await captureState('game');
  }),
];
