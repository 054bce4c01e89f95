import type {Game, GamePlayer} from '../games/game';
import {matchesSelector, type PlayerSelector} from './gameQuery';
import {getGameOutcomes, type Outcome} from './outcomes';
import {createTally, type GetGroupKey, type Tally} from './tally';

/** The tally of each group against each group of opponents. */
export type MatchupTable<Key, OpponentKey> = Map<Key, Map<OpponentKey, Tally>>;

function addTally<Key, OpponentKey>(
  table: MatchupTable<Key, OpponentKey>,
  key: Key,
  opponentKey: OpponentKey,
): Tally {
  const tally = createTally();
  table.set(key, (table.get(key) ?? new Map<OpponentKey, Tally>()).set(opponentKey, tally));
  return tally;
}

/**
 * A finished game adds at most one of each outcome to a pair of groups. A group that faces itself
 * therefore gets one win and one loss.
 */
export function tallyMatchups<Key, OpponentKey>(
  games: readonly Game[],
  getKey: GetGroupKey<Key>,
  getOpponentKey: (opponent: GamePlayer) => OpponentKey,
): MatchupTable<Key, OpponentKey> {
  const table: MatchupTable<Key, OpponentKey> = new Map();
  games.forEach(game => {
    // A game of two players cannot repeat an outcome for a pair, except in a drawn mirror.
    const canRepeat = game.playerCount > 2 || game.winnerSeat === null;
    const countedTallies: Record<Outcome, Tally[]> | null = canRepeat
      ? {win: [], loss: [], draw: []}
      : null;
    getGameOutcomes(game).pairings.forEach(({seat, opponentSeat, outcome}) => {
      const key = getKey(game.players[seat], game);
      if (key === undefined) {
        return;
      }
      const opponentKey = getOpponentKey(game.players[opponentSeat]);
      const tally = table.get(key)?.get(opponentKey) ?? addTally(table, key, opponentKey);
      if (!countedTallies?.[outcome].includes(tally)) {
        countedTallies?.[outcome].push(tally);
        tally[outcome]++;
      }
    });
  });
  return table;
}

/** The tally of the players who match `subject` against each group of opponents. */
export function tallyOpponents<OpponentKey>(
  games: readonly Game[],
  subject: PlayerSelector,
  getOpponentKey: (opponent: GamePlayer) => OpponentKey,
): Map<OpponentKey, Tally> {
  const getKey: GetGroupKey<PlayerSelector> = player =>
    matchesSelector(player, subject) ? subject : undefined;
  return tallyMatchups(games, getKey, getOpponentKey).get(subject) ?? new Map();
}

/** The number of games behind the tally of a group against itself. */
export function getMirrorGameCount(tally: Tally): number {
  return tally.win + tally.draw;
}
