import {truncateText} from '../common/text';
import {createOutcome, endGame, NO_RESULT} from './ending';
import {MAX_NOTE_LENGTH, type Game} from './game';
import {createGame, normalizePlayerName, type GameSetup, type PlayerSetup} from './setup';
import {getSides, updateSide} from './sides';

/** The seat of the winner, or the result of a game without one. */
export type GameResult = number | 'draw' | 'noResult';

export function getGameResult(game: Game): GameResult {
  return game.status === 'finished' ? (game.winnerSeat ?? 'draw') : 'noResult';
}

function normalizeNote(note: string): string {
  return truncateText(note.trim(), MAX_NOTE_LENGTH);
}

export interface PastGameInput extends Pick<GameSetup, 'players' | 'isTeamGame' | 'targetScore'> {
  /** One per side, in the order of `getSides`. */
  scores: number[];
  result: Exclude<GameResult, 'noResult'>;
  firstSeat: number | null;
  playedAt: string;
  note: string;
}

/** The game at its final scores, before it has a result. Its points count as `other`. */
export function createScoredGame(input: Omit<PastGameInput, 'result'>, id: string): Game {
  const emptyGame = createGame({...input, matchId: null}, {id, at: input.playedAt});
  return getSides(emptyGame).reduce((current, {seat}, index) => {
    const score = input.scores[index];
    return updateSide(current, seat, {score, points: {conquer: 0, hold: 0, other: score}});
  }, emptyGame);
}

/** A finished game without events or duration. */
export function createPastGame(input: PastGameInput, id: string): Game {
  const game = createScoredGame(input, id);
  const outcome = createOutcome(game, input.result === 'draw' ? null : input.result);
  return {...endGame(game, outcome, input.playedAt), note: normalizeNote(input.note)};
}

/** An absent field is unchanged. */
export interface GameCorrection {
  result?: GameResult;
  /** Indexed by seat. */
  players?: PlayerSetup[];
  note?: string;
}

function correctResult(game: Game, result: GameResult): Game {
  if (result === getGameResult(game)) {
    return game;
  }
  if (result === 'noResult') {
    return {...game, ...NO_RESULT};
  }
  // Time ends the match whoever won, so the correction keeps that `endReason`.
  const endReason = game.endReason === 'time' ? 'time' : null;
  return {...game, ...createOutcome(game, result === 'draw' ? null : result, endReason)};
}

/** Corrects an ended game. Its scores and events stay as they were played. */
export function correctGame(game: Game, correction: GameCorrection): Game {
  const players = game.players.map(player => {
    const {name, legendId, legendName, deckId} = correction.players?.[player.seat] ?? player;
    return {...player, name: normalizePlayerName(name, player.seat), legendId, legendName, deckId};
  });
  const note = normalizeNote(correction.note ?? game.note);
  return correctResult({...game, players, note}, correction.result ?? getGameResult(game));
}
