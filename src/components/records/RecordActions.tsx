import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Game} from '../../domain/games/game';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDeleteGames} from '../../hooks/useDeleteGames';
import {useRematch} from '../../hooks/useRematch';
import {Button} from '../common/Button';

interface RecordActionsProps {
  /** One game, or those of a match, oldest first. */
  games: readonly Game[];
  hasRematch?: boolean;
  /** The screen's own button, which ends the row. */
  children?: ReactNode;
}

/** Delete, which leaves the screen and offers Undo, and Rematch. */
export function RecordActions({
  games,
  hasRematch = true,
  children,
}: RecordActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const deleteGames = useDeleteGames();
  const startRematch = useRematch();

  function deleteAndLeave(): void {
    navigation.goBack();
    deleteGames(games.map(({id}) => id));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Delete" variant="danger" className="grow" onPress={deleteAndLeave} />
      {hasRematch && (
        <Button
          label="Rematch"
          variant="secondary"
          className="grow"
          onPress={() => startRematch(games[games.length - 1])}
        />
      )}
      {children}
    </View>
  );
}
