import {sumBy} from '../common/lists';
import type {BackupData} from './backup';

/** What a player would miss if the data were replaced. */
export interface DataSummary {
  gameCount: number;
  deckCount: number;
  ownedCopyCount: number;
}

export function summarizeData({
  games,
  activeGames,
  decks,
  owned,
}: Pick<BackupData, 'games' | 'activeGames' | 'decks' | 'owned'>): DataSummary {
  return {
    gameCount: games.length + activeGames.length,
    deckCount: decks.length,
    ownedCopyCount: sumBy(owned, ({count}) => count),
  };
}
