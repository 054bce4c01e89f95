import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {groupBy} from '../domain/common/lists';
import {memoizeByObject} from '../domain/common/memoize';
import type {Game} from '../domain/games/game';
import type {Match} from '../domain/games/match';
import {getMatchResult, type MatchResult} from '../domain/games/matchResult';
import {useStoredSelector} from './useStoredRecords';

// Selectors run on every stored change, so none may scan the history.
const indexMatches = memoizeByObject(
  (matches: Match[]) => new Map(matches.map(match => [match.id, match])),
);
const groupByMatchId = memoizeByObject((games: Game[]) => groupBy(games, game => game.matchId));
const NO_GAMES: Game[] = [];

/** `undefined` while loading, and for a game outside a match. */
export function useMatch(matchId: string | null): Match | undefined {
  return useStoredSelector('matches', matches =>
    matchId === null ? undefined : matches && indexMatches(matches).get(matchId),
  );
}

/** Covers archived and active games. `undefined` while loading, and for a game outside a match. */
export function useMatchResult(matchId: string | null): MatchResult | undefined {
  const match = useMatch(matchId);
  const archivedGames = useStoredSelector(
    'games',
    games => match && games && (groupByMatchId(games).get(match.id) ?? NO_GAMES),
  );
  const unarchivedGames = useStoredSelector(
    'activeGames',
    useShallow(
      activeGames =>
        match && activeGames?.map(({game}) => game).filter(game => game.matchId === matchId),
    ),
  );
  return useMemo(
    () =>
      match &&
      archivedGames &&
      unarchivedGames &&
      getMatchResult(match, [...archivedGames, ...unarchivedGames]),
    [match, archivedGames, unarchivedGames],
  );
}
