import type {ReactElement} from 'react';
import type {IconName} from '../../theme/icons';
import type {ColorToken} from '../../theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
