import {lightFormat} from 'date-fns/lightFormat';
import {memo, type ReactElement} from 'react';
import {useServices} from '../../context/AppContext';
import {formatRelativeDay} from '../../domain/common/dates';
import type {Game} from '../../domain/games/game';
import {getSides} from '../../domain/games/sides';
import {getStatusLabel, rankSides} from '../../domain/games/standings';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ResultRow} from './ResultRow';

interface GameRowProps {
  game: Game;
  /** `time` suits a list that is grouped by day. */
  caption?: 'day' | 'time';
  /** Replaces the default, which opens Game Detail. */
  onPress?: () => void;
  isDisabled?: boolean;
}

function GameRowView({game, caption = 'day', onPress, isDisabled}: GameRowProps): ReactElement {
  const navigation = useAppNavigation();
  const {getCurrentTime} = useServices();
  return (
    <ResultRow
      sides={rankSides(getSides(game), game.winnerSeat)}
      hasWinner={game.winnerSeat !== null}
      status={getStatusLabel(game)}
      caption={
        caption === 'day'
          ? formatRelativeDay(game.startedAt, getCurrentTime())
          : lightFormat(game.startedAt, 'h:mm a')
      }
      isDisabled={isDisabled}
      onPress={onPress ?? (() => navigation.navigate('GameDetail', {gameId: game.id}))}
    />
  );
}

/** An ended game of any mode, as one row of a `ListGroup`. */
export const GameRow = memo(GameRowView);
