import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {type Card, parseCardName} from '../../domain/cards/card';
import {AppText} from '../common/AppText';
import {ArtBackdrop} from '../common/ArtBackdrop';
import {DomainIcon} from '../common/DomainIcon';
import {Touchable} from '../common/Touchable';

interface LegendTileProps {
  card: Card;
  columnCount: number;
  isSelected: boolean;
  onSelect: (card: Card) => void;
}

export const LegendTile = memo(function LegendTileView({
  card,
  columnCount,
  isSelected,
  onSelect,
}: LegendTileProps): ReactElement {
  const {shortName, title} = parseCardName(card.name);
  return (
    <Touchable
      aria-label={card.name}
      aria-selected={isSelected}
      onPress={() => onSelect(card)}
      className="p-1"
      style={{width: `${100 / columnCount}%`}}>
      <View
        className={`grow overflow-hidden rounded-xl border-2 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-surface bg-surface'}`}>
        <View className="flex-row items-end justify-end gap-0.5 p-1" style={{aspectRatio: 1.2}}>
          <ArtBackdrop card={card} />
          {card.colors.map(cardColor => (
            <DomainIcon key={cardColor} cardColor={cardColor} size={18} />
          ))}
        </View>
        <View className="px-1.5 pb-1.5 pt-1">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {shortName}
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});
