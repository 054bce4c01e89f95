import {addSeconds} from 'date-fns/addSeconds';
import {subMinutes} from 'date-fns/subMinutes';
import type {Card} from '../../src/domain/cards/card';
import type {Catalog} from '../../src/domain/cards/catalog';
import {createOutcome, endGame, NO_RESULT} from '../../src/domain/games/ending';
import type {ActiveGame, RecordStamp} from '../../src/domain/games/game';
import {archiveEndedGames, type GameRecords} from '../../src/domain/games/history';
import type {GameResult} from '../../src/domain/games/historyEdits';
import {applyScoreEvent, undoLastEvent, type ScoreKind} from '../../src/domain/games/scoring';
import {createGame, DEFAULT_TARGET_SCORE, TEAM_TARGET_SCORE} from '../../src/domain/games/setup';
import {listBasePrintings} from './demoDecks';

const MATCH_ID = 'recorded-match';
const GAME_INTERVAL_MINUTES = 25;
const MOVE_INTERVAL_SECONDS = 77;
const SCORE_KINDS: Record<string, ScoreKind> = {
  c: 'conquer',
  h: 'hold',
  p: 'manualPlus',
  m: 'manualMinus',
};

export interface GameScript {
  names: string[];
  /** Each move is a key of SCORE_KINDS and a seat, or "u" for undo: "c0 h1 u". */
  moves: string;
  /** Absent for a game in progress. */
  result?: GameResult;
  firstSeat?: number;
  isTeamGame?: boolean;
  hasLegends?: boolean;
  note?: string;
}

export function playScript(
  {
    names,
    moves,
    result,
    firstSeat = 1,
    isTeamGame = false,
    hasLegends = true,
    note = '',
  }: GameScript,
  legends: Card[],
  matchId: string | null,
  start: RecordStamp,
): ActiveGame {
  const getStamp = (moveIndex: number): RecordStamp => ({
    id: `${start.id}-event-${moveIndex}`,
    at: addSeconds(start.at, (moveIndex + 1) * MOVE_INTERVAL_SECONDS).toISOString(),
  });
  const players = names.map((name, seat) => ({
    name,
    legendId: hasLegends ? legends[seat].id : null,
    legendName: hasLegends ? legends[seat].name : null,
    deckId: null,
  }));
  const targetScore = isTeamGame ? TEAM_TARGET_SCORE : DEFAULT_TARGET_SCORE;
  const newGame = createGame({players, isTeamGame, targetScore, firstSeat, matchId}, start);
  const {game, events} = moves
    .split(' ')
    .reduce<ActiveGame>(
      (activeGame, [key, seat], index) =>
        key === 'u'
          ? undoLastEvent(activeGame, getStamp(index))
          : applyScoreEvent(
              activeGame,
              {kind: SCORE_KINDS[key], seat: Number(seat)},
              getStamp(index),
            ),
      {game: {...newGame, note}, events: []},
    );
  if (result === undefined) {
    return {game, events};
  }
  const outcome =
    result === 'noResult' ? NO_RESULT : createOutcome(game, result === 'draw' ? null : result);
  return {game: endGame(game, outcome, getStamp(events.length).at), events};
}

/** Plays `scripts` just before `now`. Several scripts form a best of three. */
export function buildRecordedGames(
  scripts: GameScript[],
  catalog: Catalog,
  now: Date,
): GameRecords {
  const legends = listBasePrintings(catalog).filter(card => card.type === 'Legend');
  const matchId = scripts.length > 1 ? MATCH_ID : null;
  const activeGames = scripts.map((script, index) =>
    playScript(script, legends, matchId, {
      id: `recorded-game-${index + 1}`,
      at: subMinutes(now, (scripts.length - index) * GAME_INTERVAL_MINUTES).toISOString(),
    }),
  );
  return {
    ...archiveEndedGames({activeGames, games: [], events: []}),
    matches: matchId ? [{id: matchId, winsRequired: 2, clock: null}] : [],
  };
}
