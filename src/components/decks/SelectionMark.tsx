import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {Icon} from '../common/Icon';

interface SelectionMarkProps {
  icon: IconName;
}

/** Outlines its parent as selected. */
export function SelectionMark({icon}: SelectionMarkProps): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 items-end rounded-[10px] border-[3px] border-primary">
      <View className="rounded-bl-xl rounded-tr bg-primary p-1.5">
        <Icon name={icon} size={18} color="onPrimary" />
      </View>
    </View>
  );
}
