import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {FIXED_COLORS} from '../../theme/tokens';
import {Icon} from './Icon';

interface EventIconProps {
  icon: IconName;
  color: string;
  size: number;
}

export function EventIcon({icon, color, size}: EventIconProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: color}}>
      <Icon name={icon} size={Math.round(size * 0.62)} tint={FIXED_COLORS.nearBlack} />
    </View>
  );
}
