import type {ReactElement} from 'react';
import type {Game} from '../../domain/games/game';
import {useRematch} from '../../hooks/useRematch';
import {Button} from '../common/Button';

interface RematchButtonProps {
  game: Game;
}

/** Shares a `flex-row` with other buttons. */
export function RematchButton({game}: RematchButtonProps): ReactElement {
  const startRematch = useRematch();
  return (
    <Button
      label="Rematch"
      variant="secondary"
      className="grow"
      onPress={() => startRematch(game)}
    />
  );
}
