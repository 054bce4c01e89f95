import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemeColors} from '../../context/ThemeContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {AppText} from './AppText';
import {DoubleTapGuard} from './DoubleTapGuard';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';

const MAX_SHEET_WIDTH = 560;
// After a resize the library ignores a position of 0, which would leave a tall sheet off screen.
const MIN_SHEET_POSITION = 1;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps {
  title: string;
  /**
   * Fills the screen and leaves scrolling to `children`, for a search field above a
   * `BottomSheetFlatList`. Otherwise the sheet is as tall as `children`, and scrolls them.
   */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({title, isFullHeight = false, onClose, children}: SheetProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [containerSize, handleLayout] = useLayoutSize();
  const topInset = insets.top + 8;
  const sideMargin = Math.max(0, (useSafeAreaFrame().width - MAX_SHEET_WIDTH) / 2);

  const header = (
    <View className="-mr-2.5 flex-row items-center">
      <AppText role="heading" variant="heading" numberOfLines={2} className="flex-1">
        {title}
      </AppText>
      <IconButton icon="close" label={`Close ${title}`} color="textMuted" onPress={onClose} />
    </View>
  );

  return (
    <Overlay onClose={onClose}>
      <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden focusable={false} onPress={onClose} className="flex-1 bg-black/60" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{flex: 1}}>
        <View
          pointerEvents="box-none"
          onLayout={handleLayout}
          className="flex-1"
          style={{marginHorizontal: sideMargin}}>
          <BottomSheet
            // An accessible container would hide its controls from VoiceOver.
            accessible={false}
            enablePanDownToClose
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            topInset={topInset}
            maxDynamicContentSize={
              containerSize ? containerSize.height - topInset - MIN_SHEET_POSITION : undefined
            }
            backgroundStyle={{backgroundColor: colors.background, borderRadius: 22}}
            handleIndicatorStyle={{backgroundColor: colors.textMuted}}
            onClose={onClose}>
            {isFullHeight ? (
              <View className="flex-1 gap-2 px-4">
                {header}
                {children}
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4" style={{paddingBottom: insets.bottom + SCREEN_MARGIN}}>
                  {header}
                  {children}
                </View>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Overlay>
  );
}
