import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useStores} from '../context/AppContext';
import {sortBy} from '../domain/common/lists';
import type {ActiveGame} from '../domain/games/game';
import {hasEnded} from '../domain/games/history';
import {useStoredSelector} from './useStoredRecords';

function selectUnfinishedGameIds(activeGames: ActiveGame[] = []): string[] {
  const games = activeGames.filter(activeGame => !hasEnded(activeGame)).map(({game}) => game);
  return sortBy(games, game => game.startedAt, 'descending').map(game => game.id);
}

/** Newest first. Returns ids, so that a score tap does not re-render the caller. */
export function useUnfinishedGameIds(): string[] {
  const gameIds = useStoredSelector('activeGames', useShallow(selectUnfinishedGameIds));
  const {deletingIds} = useStore(useStores().history.state);
  return gameIds.filter(gameId => !deletingIds.includes(gameId));
}
