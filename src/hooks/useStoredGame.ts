import {useMemo} from 'react';
import type {ActiveGame, Game, ScoreEvent} from '../domain/games/game';
import {selectGameEvents} from '../domain/games/timeline';
import {useStoredRecords, useStoredSelector} from './useStoredRecords';

/** `undefined` while loading, `null` if no record matches. */
function findRecord<Item>(
  records: Item[] | undefined,
  isMatch: (record: Item) => boolean,
): Item | null | undefined {
  return records && (records.find(isMatch) ?? null);
}

function useUnarchivedGame(gameId: string): ActiveGame | null | undefined {
  return useStoredSelector('activeGames', activeGames =>
    findRecord(activeGames, ({game}) => game.id === gameId),
  );
}

/** A game from `activeGames` or `games`: `undefined` while loading, `null` if it does not exist. */
export function useStoredGame(gameId: string): Game | null | undefined {
  const unarchivedGame = useUnarchivedGame(gameId);
  const games = useStoredRecords('games');
  const archivedGame = useMemo(() => findRecord(games, ({id}) => id === gameId), [games, gameId]);
  return unarchivedGame === null ? archivedGame : unarchivedGame?.game;
}

/** The events of a game, oldest first, or `undefined` until they have loaded. */
export function useGameEvents(gameId: string): ScoreEvent[] | undefined {
  const unarchivedGame = useUnarchivedGame(gameId);
  const events = useStoredRecords('events');
  return useMemo(
    () => unarchivedGame?.events ?? (events && selectGameEvents(events, gameId)),
    [unarchivedGame, events, gameId],
  );
}
