import type {GameRecords} from './history';

export interface Deletion {
  remaining: GameRecords;
  /** What `restoreGames` needs to reverse the deletion. */
  deleted: GameRecords;
}

/** Returns `items` itself as the remainder when none is deleted, so that it is not rewritten. */
function splitItems<Item>(items: Item[], isDeleted: (item: Item) => boolean): [Item[], Item[]] {
  const remainingItems: Item[] = [];
  const deletedItems: Item[] = [];
  for (const item of items) {
    (isDeleted(item) ? deletedItems : remainingItems).push(item);
  }
  return [deletedItems.length === 0 ? items : remainingItems, deletedItems];
}

function listMatchIds({
  activeGames,
  games,
}: Pick<GameRecords, 'activeGames' | 'games'>): Set<string | null> {
  return new Set(games.concat(activeGames.map(({game}) => game)).map(game => game.matchId));
}

/** Deletes the games with their events, and each match that has no game left. */
export function deleteGames(records: GameRecords, gameIds: readonly string[]): Deletion {
  const ids = new Set(gameIds);
  const [activeGames, deletedActiveGames] = splitItems(records.activeGames, ({game}) =>
    ids.has(game.id),
  );
  const [games, deletedGames] = splitItems(records.games, game => ids.has(game.id));
  const [events, deletedEvents] = splitItems(records.events, event => ids.has(event.gameId));
  const remainingMatchIds = listMatchIds({activeGames, games});
  const [matches] = splitItems(records.matches, ({id}) => !remainingMatchIds.has(id));
  const affectedMatchIds = listMatchIds({activeGames: deletedActiveGames, games: deletedGames});
  return {
    remaining: {activeGames, games, events, matches},
    deleted: {
      activeGames: deletedActiveGames,
      games: deletedGames,
      events: deletedEvents,
      // Includes a match that remains: a later deletion can remove it before this one is reversed.
      matches: records.matches.filter(({id}) => affectedMatchIds.has(id)),
    },
  };
}

function appendItems<Item>(items: Item[], addedItems: Item[]): Item[] {
  return addedItems.length === 0 ? items : items.concat(addedItems);
}

/** Reverses `deleteGames`. A game or match that exists again is not added twice. */
export function restoreGames(records: GameRecords, deleted: GameRecords): GameRecords {
  const isMissing = (gameId: string): boolean =>
    !records.games.some(({id}) => id === gameId) &&
    !records.activeGames.some(({game}) => game.id === gameId);
  const games = deleted.games.filter(({id}) => isMissing(id));
  const events = deleted.events.filter(({gameId}) => games.some(({id}) => id === gameId));
  const activeGames = deleted.activeGames.filter(({game}) => isMissing(game.id));
  const matches = deleted.matches.filter(match => !records.matches.some(({id}) => id === match.id));
  return {
    activeGames: appendItems(records.activeGames, activeGames),
    games: appendItems(records.games, games),
    events: appendItems(records.events, events),
    matches: appendItems(records.matches, matches),
  };
}
