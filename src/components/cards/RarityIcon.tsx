import type {ReactElement} from 'react';
import type {CardRarity} from '../../domain/cards/card';
import {RARITY_STYLES} from '../../theme/rarities';
import {Icon} from '../common/Icon';

interface RarityIconProps {
  rarity: CardRarity;
  size?: number;
}

export function RarityIcon({rarity, size = 16}: RarityIconProps): ReactElement {
  const {color, icon} = RARITY_STYLES[rarity];
  return <Icon name={icon} size={size} tint={color} />;
}
