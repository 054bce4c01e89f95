import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useThemeColors} from '../../context/ThemeContext';
import type {IconName} from '../../theme/icons';
import type {ColorToken} from '../../theme/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A color from outside the theme, such as a domain's. It replaces `color`. */
  tint?: string;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({name, size = 22, color = 'text', tint}: IconProps): ReactElement {
  const colors = useThemeColors();
  return <MaterialDesignIcons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
