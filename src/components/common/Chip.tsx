import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shows a chevron: the chip opens a list of options. */
  hasMenu?: boolean;
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
  leading,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'text';
  const stateClass = isSelected ? 'border-primary bg-primaryContainer' : 'border-border bg-surface';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center">
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border pr-3 ${leading ? 'pl-2' : 'pl-3'} ${stateClass}`}>
        {leading}
        <AppText variant="label" color={color} numberOfLines={1} style={{fontSize: 14}}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
}

/** Scrolls sideways, and reaches into the screen margins of its parent. */
export function ChipRow({children}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN}}
      contentContainerStyle={{gap: 8, paddingHorizontal: SCREEN_MARGIN}}>
      {children}
    </ScrollView>
  );
}
