import {createRange} from '../common/lists';
import {MAX_PLAYER_COUNT} from './game';
import {DEFAULT_TARGET_SCORE, EMPTY_PLAYER_SETUP, type GameSetup, TEAM_TARGET_SCORE} from './setup';

/** A number of players who each play for themselves, or two teams. */
export type Seating = number | 'teams';

type SeatingFields = Pick<GameSetup, 'players' | 'isTeamGame' | 'targetScore'>;

export function getSeating({players, isTeamGame}: Omit<SeatingFields, 'targetScore'>): Seating {
  return isTeamGame ? 'teams' : players.length;
}

/** Keeps the players who still have a seat. Entering or leaving team play sets that mode's target. */
export function changeSeating(fields: SeatingFields, seating: Seating): SeatingFields {
  const isTeamGame = seating === 'teams';
  const players = createRange(isTeamGame ? MAX_PLAYER_COUNT : seating).map(
    seat => fields.players[seat] ?? EMPTY_PLAYER_SETUP,
  );
  const modeTargetScore = isTeamGame ? TEAM_TARGET_SCORE : DEFAULT_TARGET_SCORE;
  return {
    players,
    isTeamGame,
    targetScore: isTeamGame === fields.isTeamGame ? fields.targetScore : modeTargetScore,
  };
}

/** A best of three needs one loser to choose who goes first, so it needs exactly two sides. */
export function allowsBestOfThree(seating: Seating): boolean {
  return seating === 2 || seating === 'teams';
}

/** Also drops the options that `seating` rules out. */
export function changeSetupSeating(setup: GameSetup, seating: Seating): GameSetup {
  const fields = changeSeating(setup, seating);
  const isFirstSeatRemoved =
    typeof setup.firstSeat === 'number' && setup.firstSeat >= fields.players.length;
  return {
    ...setup,
    ...fields,
    firstSeat: isFirstSeatRemoved ? null : setup.firstSeat,
    winsRequired: allowsBestOfThree(seating) ? setup.winsRequired : 1,
  };
}
