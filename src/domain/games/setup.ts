import {MINUTE_MS} from '../common/dates';
import {getRandomIndex, type RandomSource} from '../common/random';
import {truncateText} from '../common/text';
import {MAX_PLAYER_NAME_LENGTH, type Game, type GamePlayer, type RecordStamp} from './game';
import type {Match} from './match';
import {startRoundClock} from './roundClock';

export const DEFAULT_TARGET_SCORE = 8;
export const TEAM_TARGET_SCORE = 11;

export type LegendChoice = Pick<GamePlayer, 'legendId' | 'legendName'>;

/** `name` is as typed: a blank one becomes "Player N". */
export type PlayerSetup = Pick<GamePlayer, 'name' | 'legendId' | 'legendName' | 'deckId'> &
  Partial<Pick<GamePlayer, 'rotation'>>;

export interface GameSetup {
  /** Indexed by seat. */
  players: PlayerSetup[];
  isTeamGame: boolean;
  targetScore: number;
  firstSeat: number | 'random' | null;
  winsRequired: Match['winsRequired'];
  /** `null` for a game without a round clock. */
  roundMinutes: number | null;
}

export const EMPTY_PLAYER_SETUP: PlayerSetup = {
  name: '',
  legendId: null,
  legendName: null,
  deckId: null,
};

export const DEFAULT_GAME_SETUP: GameSetup = {
  players: [EMPTY_PLAYER_SETUP, EMPTY_PLAYER_SETUP],
  isTeamGame: false,
  targetScore: DEFAULT_TARGET_SCORE,
  firstSeat: null,
  winsRequired: 1,
  roundMinutes: null,
};

export function getDefaultPlayerName(seat: number): string {
  return `Player ${seat + 1}`;
}

export function normalizePlayerName(name: string, seat: number): string {
  const singleLineName = name.replace(/\s+/g, ' ').trim();
  return truncateText(singleLineName, MAX_PLAYER_NAME_LENGTH).trim() || getDefaultPlayerName(seat);
}

/** A deck belongs to its Legend, so a different Legend clears `deckId`. */
export function applyLegendChoice<Player extends PlayerSetup>(
  player: Player,
  legend: LegendChoice,
): Player {
  const deckId = legend.legendName === player.legendName ? player.deckId : null;
  return {...player, ...legend, deckId};
}

function createPlayer(setup: PlayerSetup, seat: number): GamePlayer {
  return {
    seat,
    name: normalizePlayerName(setup.name, seat),
    legendId: setup.legendId,
    legendName: setup.legendName,
    deckId: setup.deckId,
    score: 0,
    points: {conquer: 0, hold: 0, other: 0},
    rotation: setup.rotation ?? {},
    xp: null,
  };
}

export function resolveFirstSeat(
  firstSeat: GameSetup['firstSeat'],
  playerCount: number,
  getRandomBytes: RandomSource,
): number | null {
  return firstSeat === 'random' ? getRandomIndex(playerCount, getRandomBytes) : firstSeat;
}

type GameFields = Pick<GameSetup, 'players' | 'isTeamGame' | 'targetScore'> &
  Pick<Game, 'firstSeat' | 'matchId'>;

export function createGame(fields: GameFields, {id, at}: RecordStamp): Game {
  return {
    id,
    playerCount: fields.players.length,
    targetScore: fields.targetScore,
    status: 'inProgress',
    startedAt: at,
    endedAt: null,
    winnerSeat: null,
    endReason: null,
    firstSeat: fields.firstSeat,
    note: '',
    matchId: fields.matchId,
    isTeamGame: fields.isTeamGame,
    players: fields.players.map(createPlayer),
  };
}

/** `null` for a single game without a clock, which needs no match. */
export function createMatch(setup: GameSetup, {id, at}: RecordStamp): Match | null {
  const {winsRequired, roundMinutes} = setup;
  const clock = roundMinutes === null ? null : startRoundClock(roundMinutes, at);
  return winsRequired === 1 && clock === null ? null : {id, winsRequired, clock};
}

/** The same players, seating and format as `game`, from the start. */
export function getRematchSetup(game: Game, match: Match | undefined): GameSetup {
  const clock = match?.clock;
  return {
    players: game.players,
    isTeamGame: game.isTeamGame,
    targetScore: game.initialTargetScore ?? game.targetScore,
    firstSeat: null,
    winsRequired: match?.winsRequired ?? 1,
    roundMinutes: clock ? (clock.initialDurationMs ?? clock.durationMs) / MINUTE_MS : null,
  };
}

export function createNextGame(
  previousGame: Game,
  firstSeat: number | null,
  stamp: RecordStamp,
): Game {
  const setup = getRematchSetup(previousGame, undefined);
  return createGame({...setup, firstSeat, matchId: previousGame.matchId}, stamp);
}
