import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Screen, ScreenFooter, ScreenScrollView} from '../common/Screen';

const MAX_HERO_HEIGHT = 360;
const HERO_HEIGHT_SHARE = 0.36;

interface ResultLayoutProps {
  header: ReactNode;
  hero: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

/** One column above fixed actions. In landscape the hero and actions stand beside `children`. */
export function ResultLayout({header, hero, actions, children}: ResultLayoutProps): ReactElement {
  const {width, height} = useSafeAreaFrame();
  if (width > height) {
    return (
      <Screen>
        {header}
        <View className="flex-1 flex-row">
          <View className="flex-1">
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={{flexGrow: 1, gap: 8, paddingLeft: 16, paddingBottom: 8}}>
              {hero}
              {actions}
            </ScrollView>
          </View>
          <View className="flex-1">
            <ScreenScrollView>{children}</ScreenScrollView>
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen edges={['top']}>
      {header}
      <ScreenScrollView>
        <View style={{minHeight: Math.min(MAX_HERO_HEIGHT, height * HERO_HEIGHT_SHARE)}}>
          {hero}
        </View>
        {children}
      </ScreenScrollView>
      <ScreenFooter>{actions}</ScreenFooter>
    </Screen>
  );
}
