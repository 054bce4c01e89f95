import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GamePlayer} from '../../domain/games/game';
import {useLegendCard} from '../../hooks/useLegendCard';
import {ArtBackdrop} from '../common/ArtBackdrop';

function PlayerColumn({player}: {player: GamePlayer}): ReactElement {
  return (
    <View className="flex-1">
      <ArtBackdrop card={useLegendCard(player)} seat={player.seat} />
    </View>
  );
}

interface PlayerBackdropProps {
  players: readonly GamePlayer[];
  className?: string;
}

/** Fills its parent with one column of Legend art per player. */
export function PlayerBackdrop({players, className = ''}: PlayerBackdropProps): ReactElement {
  return (
    <View className={`absolute inset-0 flex-row ${className}`}>
      {players.map(player => (
        <PlayerColumn key={player.seat} player={player} />
      ))}
    </View>
  );
}
