import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {DoubleTapGuard} from '../common/DoubleTapGuard';
import {Screen, ScreenFooter, ScreenScrollView} from '../common/Screen';

const MAX_HERO_HEIGHT = 360;
const HERO_HEIGHT_SHARE = 0.36;
const SIDE_COLUMN_STYLE = {flexGrow: 1, gap: 8, paddingLeft: SCREEN_MARGIN, paddingBottom: 8};

interface ResultLayoutProps {
  header: ReactNode;
  hero: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

/**
 * One column above fixed actions. In landscape the hero and actions are beside `children`, which
 * keep their position in the tree, and so their state and scroll offset, through a rotation.
 */
export function ResultLayout({header, hero, actions, children}: ResultLayoutProps): ReactElement {
  const {width, height} = useSafeAreaFrame();
  const isLandscape = width > height;
  return (
    <Screen edges={isLandscape ? ['top', 'bottom'] : ['top']}>
      {header}
      <View className="flex-1 flex-row">
        {isLandscape && (
          <View className="flex-1">
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={SIDE_COLUMN_STYLE}>
              {hero}
              {actions}
            </ScrollView>
          </View>
        )}
        <View className="flex-1">
          <ScreenScrollView>
            {!isLandscape && (
              <View style={{minHeight: Math.min(MAX_HERO_HEIGHT, height * HERO_HEIGHT_SHARE)}}>
                {hero}
              </View>
            )}
            {children}
          </ScreenScrollView>
        </View>
      </View>
      {!isLandscape && <ScreenFooter>{actions}</ScreenFooter>}
      <DoubleTapGuard />
    </Screen>
  );
}
