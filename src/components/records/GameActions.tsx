import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Game} from '../../domain/games/game';
import {useDeleteAndLeave} from '../../hooks/useDeleteAndLeave';
import {useRematch} from '../../hooks/useRematch';
import {Button} from '../common/Button';

interface GameActionsProps {
  game: Game;
  hasRematch?: boolean;
  /** The screen's own button, which ends the row. */
  children: ReactNode;
}

export function GameActions({game, hasRematch = true, children}: GameActionsProps): ReactElement {
  const deleteAndLeave = useDeleteAndLeave();
  const startRematch = useRematch();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Delete"
        variant="danger"
        className="grow"
        onPress={() => deleteAndLeave([game])}
      />
      {hasRematch && (
        <Button
          label="Rematch"
          variant="secondary"
          className="grow"
          onPress={() => startRematch(game)}
        />
      )}
      {children}
    </View>
  );
}
