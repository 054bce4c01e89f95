import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useThemeColors} from '../../../context/ThemeContext';
import type {DeckOwnership} from '../../../domain/decks/ownership';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {ProgressBar} from '../../common/ProgressBar';
import {Touchable} from '../../common/Touchable';

interface OwnershipTileProps {
  ownership: DeckOwnership;
  onPress: () => void;
}

export function OwnershipTile({ownership, onPress}: OwnershipTileProps): ReactElement {
  const colors = useThemeColors();
  const {missingCount, ownedCount, totalCount} = ownership;
  const caption = missingCount === 1 ? 'copy missing' : 'copies missing';
  return (
    <Touchable
      aria-label={`${missingCount} ${caption}`}
      onPress={onPress}
      className="flex-1 justify-between gap-2 rounded-xl bg-surface p-3">
      <View className="-mr-1.5 flex-row items-center justify-between">
        <AppText variant="caption" color="textMuted" numberOfLines={1} className="shrink">
          Collection
        </AppText>
        <Icon name="chevron-right" size={16} color="textMuted" />
      </View>
      <View>
        <AppText variant="figureLarge" color={missingCount === 0 ? 'success' : 'text'}>
          {missingCount}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
      <ProgressBar
        fraction={ownedCount / totalCount}
        tint={missingCount === 0 ? colors.success : undefined}
      />
    </Touchable>
  );
}
