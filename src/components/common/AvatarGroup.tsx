import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GamePlayer} from '../../domain/games/game';
import {LegendAvatar} from './LegendAvatar';

/** By player count. Each avatar's size and position are fractions of the group's size. */
const LAYOUTS: Record<number, {scale: number; positions: [left: number, top: number][]}> = {
  1: {scale: 1, positions: [[0, 0]]},
  2: {
    scale: 0.64,
    positions: [
      [0, 0],
      [0.36, 0.36],
    ],
  },
  3: {
    scale: 0.54,
    positions: [
      [0.23, 0],
      [0, 0.46],
      [0.46, 0.46],
    ],
  },
};

interface AvatarGroupProps {
  /** One to three players. */
  players: readonly GamePlayer[];
  size: number;
}

/** The players' Legends, in the space of one avatar. */
export function AvatarGroup({players, size}: AvatarGroupProps): ReactElement {
  const {scale, positions} = LAYOUTS[players.length];
  return (
    <View style={{width: size, height: size}}>
      {positions.map(([left, top], index) => (
        <View
          key={index}
          className="absolute -m-px rounded-lg bg-surface p-px"
          style={{left: left * size, top: top * size}}>
          <LegendAvatar legend={players[index]} size={Math.round(size * scale)} />
        </View>
      ))}
    </View>
  );
}
