import type {ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, and dims while pressed or disabled. */
export function Touchable({className = '', ...pressableProps}: TouchableProps): ReactElement {
  const disabledClass = pressableProps.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={`active:opacity-60 ${disabledClass} ${className}`}
    />
  );
}
