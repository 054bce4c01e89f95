import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, ScrollView, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Rotation} from '../../domain/games/game';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {AppText} from './AppText';
import {DoubleTapGuard} from './DoubleTapGuard';
import {Overlay} from './Overlay';

const MAX_DIALOG_WIDTH = 380;

interface DialogProps {
  title: string;
  message?: string;
  /** Rendered above the title, such as an icon or an avatar. */
  header?: ReactNode;
  /** Turns the dialog toward the player who must answer it. */
  rotation?: Rotation;
  /** `false` keeps a tap on the backdrop from closing the dialog. */
  closesOnBackdrop?: boolean;
  /** Fills the screen and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({
  title,
  message,
  header,
  rotation = 0,
  closesOnBackdrop = true,
  isFullHeight = false,
  onClose,
  children,
}: DialogProps): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const freeWidth = frame.width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const freeHeight = frame.height - insets.top - insets.bottom - 2 * SCREEN_MARGIN;
  const isSideways = rotation % 180 !== 0;
  const maxHeight = isSideways ? freeWidth : freeHeight;
  const content = (
    <>
      {header ? <View className="items-center pb-1">{header}</View> : null}
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      ) : null}
      {children ? (
        <View className={`gap-2 pt-2 ${isFullHeight ? 'flex-1' : ''}`}>{children}</View>
      ) : null}
    </>
  );

  return (
    <Overlay onClose={onClose}>
      <Animated.View entering={FadeIn.duration(120)} style={{flex: 1}}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={closesOnBackdrop ? onClose : undefined}
          className="absolute inset-0 bg-black/70"
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{flex: 1}}>
          <View
            pointerEvents="box-none"
            className="flex-1 items-center justify-center"
            style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
            <View
              role="dialog"
              aria-label={title}
              className={`overflow-hidden rounded-[22px] border border-border bg-surface ${isSideways ? '' : 'shrink'}`}
              style={{
                width: Math.min(MAX_DIALOG_WIDTH, isSideways ? freeHeight : freeWidth),
                height: isFullHeight ? maxHeight : undefined,
                maxHeight,
                transform: [{rotate: `${rotation}deg`}],
              }}>
              {isFullHeight ? (
                <View className="flex-1 gap-1 px-3 pb-1 pt-4">{content}</View>
              ) : (
                <ScrollView
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={{gap: 8, padding: 20}}>
                  {content}
                </ScrollView>
              )}
            </View>
          </View>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </Animated.View>
    </Overlay>
  );
}
