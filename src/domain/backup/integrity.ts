import {type Game, isEventOfGame} from '../games/game';
import {listAllGames} from '../games/history';
import type {BackupData} from './backup';

/** Returns the first fault that it finds, or `undefined`. */
type IntegrityCheck = (data: BackupData) => string | undefined;

function indexGames(games: Game[]): Map<string, Game> {
  return new Map(games.map(game => [game.id, game]));
}

function createMatchCheck({matches}: BackupData): (game: Game) => boolean {
  const matchIds = new Set(matches.map(({id}) => id));
  return ({matchId}) => matchId === null || matchIds.has(matchId);
}

function findDuplicate(ids: string[]): string | undefined {
  const seenIds = new Set<string>();
  for (const id of ids) {
    if (seenIds.has(id)) {
      return id;
    }
    seenIds.add(id);
  }
  return undefined;
}

const checkUniqueIds: IntegrityCheck = data => {
  const {cards, decks, deckDrafts, matches, rolls, feedback} = data;
  const recordsByName = {
    cards,
    decks,
    deckDrafts,
    matches,
    rolls,
    feedback,
    owned: data.owned.map(({cardId}) => ({id: cardId})),
    games: listAllGames(data),
    events: data.events.concat(data.activeGames.flatMap(({events}) => events)),
  };
  for (const [name, records] of Object.entries(recordsByName)) {
    const duplicateId = findDuplicate(records.map(({id}) => id));
    if (duplicateId !== undefined) {
      return `${name}: id "${duplicateId}" occurs twice`;
    }
  }
  return undefined;
};

const checkSingleRecords: IntegrityCheck = data => {
  const name = (['settings', 'cardMeta'] as const).find(key => data[key].length > 1);
  return name && `${name}: has ${data[name].length} records, expected at most 1`;
};

const checkHistoryHasEnded: IntegrityCheck = ({games}) => {
  const game = games.find(({status}) => status === 'inProgress');
  return game && `games: "${game.id}" has status inProgress`;
};

const checkEventReferences: IntegrityCheck = ({games, events}) => {
  const gamesById = indexGames(games);
  const orphan = events.find(event => !isEventOfGame(event, gamesById.get(event.gameId)));
  return orphan && `events: "${orphan.id}" refers to a missing game or seat`;
};

const checkMatchReferences: IntegrityCheck = data => {
  const hasValidMatch = createMatchCheck(data);
  const orphan = listAllGames(data).find(game => !hasValidMatch(game));
  return orphan && `games: "${orphan.id}" refers to the missing match "${orphan.matchId}"`;
};

const INTEGRITY_CHECKS = [
  checkSingleRecords,
  checkUniqueIds,
  checkHistoryHasEnded,
  checkEventReferences,
  checkMatchReferences,
];

/** Ids of cards and decks are not checked: a removed card and a deleted deck are valid. */
export function findIntegrityFault(data: BackupData): string | undefined {
  return INTEGRITY_CHECKS.map(check => check(data)).find(Boolean);
}

/** Removes the references that a corrupt page leaves behind, so that every export imports. */
export function removeBrokenReferences(data: BackupData): BackupData {
  const gamesById = indexGames(data.games);
  const hasValidMatch = createMatchCheck(data);
  const repairGame = (game: Game): Game => (hasValidMatch(game) ? game : {...game, matchId: null});
  return {
    ...data,
    games: data.games.map(repairGame),
    activeGames: data.activeGames.map(({game, events}) => ({game: repairGame(game), events})),
    events: data.events.filter(event => isEventOfGame(event, gamesById.get(event.gameId))),
  };
}
