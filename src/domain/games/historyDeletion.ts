import {type GameRecords, listAllGames} from './history';
import type {Match} from './match';
import {getMatchResult} from './matchResult';

interface Deletion {
  remaining: GameRecords;
  /** What `restoreGames` needs to reverse the deletion. */
  deleted: GameRecords;
}

/** Returns `items` itself as the remainder when none is deleted, so that it is not rewritten. */
function splitItems<Item>(items: Item[], isDeleted: (item: Item) => boolean): [Item[], Item[]] {
  const deletedItems = items.filter(isDeleted);
  if (deletedItems.length === 0) {
    return [items, deletedItems];
  }
  // A game's events are adjacent, so nearly all items are copied without a second test.
  const startIndex = items.indexOf(deletedItems[0]);
  const endIndex = items.indexOf(deletedItems[deletedItems.length - 1], startIndex) + 1;
  const itemsBetween = items.slice(startIndex, endIndex).filter(item => !isDeleted(item));
  return [items.slice(0, startIndex).concat(itemsBetween, items.slice(endIndex)), deletedItems];
}

function listMatchIds(records: Pick<GameRecords, 'activeGames' | 'games'>): Set<string | null> {
  return new Set(listAllGames(records).map(game => game.matchId));
}

/** Keeps a finished match from waiting for a next game once one of its games is missing. */
function closeFinishedMatch(match: Match, records: GameRecords): Match {
  const {status} = getMatchResult(match, listAllGames(records));
  return status === 'finished' ? {...match, isClosed: true} : match;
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
  const affectedMatchIds = listMatchIds({activeGames: deletedActiveGames, games: deletedGames});
  const matches = records.matches
    .filter(({id}) => remainingMatchIds.has(id))
    .map(match => (affectedMatchIds.has(match.id) ? closeFinishedMatch(match, records) : match));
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
