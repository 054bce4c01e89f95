import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Icon} from '../components/common/Icon';
import {Touchable} from '../components/common/Touchable';
import type {IconName} from '../theme/icons';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Play: 'sword-cross',
  Cards: 'cards',
  Decks: 'layers-triple',
  Stats: 'chart-bar',
  Settings: 'cog',
};

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const layoutClass = width > height ? 'min-h-11 flex-row gap-2' : 'min-h-14 gap-0.5';
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right}}>
      {state.routes.map(({key, name}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
              navigation.navigate(name);
            }}
            className={`flex-1 items-center justify-center ${layoutClass}`}>
            <Icon name={TAB_ICONS[name as keyof TabParamList]} size={26} color={color} />
            <AppText variant="small" color={color} numberOfLines={1}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
