import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '../../../context/ThemeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {AppText} from '../../common/AppText';
import {IconButton} from '../../common/IconButton';
import {LightStatusBar} from '../../common/LightStatusBar';
import {useHeroHeight} from './DeckHero';

const BAR_HEIGHT = 52;
const BUTTON_CLEARANCE = 60;
const FADE_DISTANCE = 70;

interface DeckTopBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  onOpenMenu: () => void;
}

/** Floats over the hero, and turns solid as the hero scrolls away. */
export function DeckTopBar({title, scrollOffset, onOpenMenu}: DeckTopBarProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const solidOffset = useHeroHeight() - insets.top - BAR_HEIGHT;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [solidOffset - FADE_DISTANCE, solidOffset],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <ThemeScope scheme="dark" className="absolute inset-x-0 top-0 z-10">
      <LightStatusBar />
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View
          className="flex-1 items-center justify-center bg-surface"
          style={{
            paddingTop: insets.top,
            paddingHorizontal: Math.max(insets.left, insets.right) + BUTTON_CLEARANCE,
          }}>
          <AppText variant="subheading" numberOfLines={1}>
            {title}
          </AppText>
        </View>
      </Animated.View>
      <View
        className="flex-row items-center justify-between px-2"
        style={{
          height: BAR_HEIGHT,
          marginTop: insets.top,
          marginLeft: insets.left,
          marginRight: insets.right,
        }}>
        <IconButton
          icon="arrow-left"
          label="Go back"
          onPress={() => navigation.goBack()}
          className="bg-black/30"
        />
        <IconButton
          icon="dots-horizontal"
          label="More actions"
          onPress={onOpenMenu}
          className="bg-black/30"
        />
      </View>
    </ThemeScope>
  );
}
