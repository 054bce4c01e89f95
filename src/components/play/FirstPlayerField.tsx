import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type GameSetup, normalizePlayerName, type PlayerSetup} from '../../domain/games/setup';
import {Chip} from '../common/Chip';
import {Icon} from '../common/Icon';
import {RowContent} from '../common/ListRow';

interface FirstPlayerFieldProps {
  players: readonly PlayerSetup[];
  value: GameSetup['firstSeat'];
  onChange: (firstSeat: GameSetup['firstSeat']) => void;
}

/** Optional: pressing the selected chip clears it. */
export function FirstPlayerField({players, value, onChange}: FirstPlayerFieldProps): ReactElement {
  const toggleValue = (option: number | 'random'): void =>
    onChange(option === value ? null : option);
  return (
    <View className="gap-1 px-3 py-2.5">
      <View className="flex-row items-center gap-3">
        <RowContent icon="numeric-1-circle" title="First player" />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          label="Random"
          accessibilityLabel="Random first player"
          leading={<Icon name="dice-5" size={18} color={value === 'random' ? 'primary' : 'text'} />}
          isSelected={value === 'random'}
          onPress={() => toggleValue('random')}
        />
        {players.map((player, seat) => {
          const name = normalizePlayerName(player.name, seat);
          return (
            <Chip
              key={seat}
              label={name}
              accessibilityLabel={`${name} goes first`}
              isSelected={value === seat}
              onPress={() => toggleValue(seat)}
            />
          );
        })}
      </View>
    </View>
  );
}
