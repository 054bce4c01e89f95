import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {BounceIn, ZoomIn} from 'react-native-reanimated';
import type {Side} from '../../domain/games/sides';
import {Icon} from '../common/Icon';
import {LegendAvatar} from '../common/LegendAvatar';

interface WinnerHeaderProps {
  side: Side;
}

/** The winners' Legends under a crown. */
export function WinnerHeader({side}: WinnerHeaderProps): ReactElement {
  return (
    <View className="-mt-2 items-center">
      <Animated.View entering={BounceIn.delay(120)}>
        <Icon name="crown" size={36} color="winner" />
      </Animated.View>
      <Animated.View entering={ZoomIn.duration(220)} style={{flexDirection: 'row', gap: 8}}>
        {side.players.map(player => (
          <View key={player.seat} className="rounded-[19px] border-2 border-winner p-0.5">
            <LegendAvatar legend={player} size={68} />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}
