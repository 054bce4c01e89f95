import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-3 py-2';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Rendered in the position of `icon`, such as an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isDestructive = false,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading}
      {icon && (
        <View
          className={`h-9 w-9 items-center justify-center rounded-[10px] ${isDestructive ? 'bg-errorContainer' : 'bg-primaryContainer'}`}>
          <Icon name={icon} size={20} color={isDestructive ? 'error' : 'primary'} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <AppText variant="label" color={isDestructive ? 'error' : 'text'} style={{fontSize: 16}}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron of a row that has `onPress`. Pass `null` for neither. */
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function ListRow({onPress, trailing, isDisabled, ...content}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASS}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} disabled={isDisabled} className={ROW_CLASS}>
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-right" color="textMuted" /> : trailing}
    </Touchable>
  );
}
