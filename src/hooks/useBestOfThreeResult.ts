import type {MatchResult} from '../domain/games/matchResult';
import {useMatch, useMatchResult} from './useMatch';

/** Also `undefined` for a match that only holds the round clock of a single game. */
export function useBestOfThreeResult(matchId: string | null): MatchResult | undefined {
  return useMatchResult(useMatch(matchId)?.winsRequired === 2 ? matchId : null);
}
