import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getDomainStyle} from '../../theme/domains';
import {FIXED_COLORS} from '../../theme/tokens';
import {Icon} from './Icon';

interface DomainIconProps {
  cardColor: string;
  size?: number;
}

export function DomainIcon({cardColor, size = 20}: DomainIconProps): ReactElement {
  const {color, icon} = getDomainStyle(cardColor);
  return (
    <View
      accessible
      role="img"
      aria-label={cardColor}
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: color}}>
      <Icon name={icon} size={Math.round(size * 0.65)} tint={FIXED_COLORS.white} />
    </View>
  );
}
