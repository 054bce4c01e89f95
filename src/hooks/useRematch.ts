import {useStores} from '../context/AppContext';
import type {Game} from '../domain/games/game';
import {getRematchSetup} from '../domain/games/setup';
import {useGameStart} from './useGameStart';

/** Returns a function that starts a game, or a match, with the players and format of `game`. */
export function useRematch(): (game: Game) => Promise<void> {
  const {database, game: gameStore} = useStores();
  const openGame = useGameStart();
  return game =>
    openGame(async () => {
      const {matches} = await database.load(['matches']);
      const match = matches.find(({id}) => id === game.matchId);
      return gameStore.startGame(getRematchSetup(game, match));
    });
}
