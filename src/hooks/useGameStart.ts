import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import type {Game} from '../domain/games/game';
import {useAppNavigation} from './useAppNavigation';

/**
 * Returns a function that creates a game and opens its Scoreboard, which replaces a pushed screen.
 * It runs once per visit to the screen, so that a double tap starts one game.
 */
export function useGameStart(): (createGame: () => Promise<Game>) => Promise<void> {
  const navigation = useAppNavigation();
  const hasStarted = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasStarted.current = false;
    }, []),
  );

  return async createGame => {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    const {id: gameId} = await createGame();
    if (navigation.getState().type === 'stack') {
      navigation.replace('Scoreboard', {gameId});
    } else {
      navigation.navigate('Scoreboard', {gameId});
    }
  };
}
