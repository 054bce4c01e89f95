import {type ReactElement, type ReactNode, type RefObject, useRef} from 'react';
import {KeyboardAvoidingView, ScrollView, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFocusedInputScroll} from '../../hooks/useFocusedInputScroll';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';

type Edge = 'top' | 'bottom';

/** Centers content in a column of readable width, with the screen margins. */
export const CONTENT_COLUMN_STYLE: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: SCREEN_MARGIN,
};

interface ScreenProps {
  /** The edges to keep clear, beside left and right. A tab bar or `ScreenFooter` clears the bottom. */
  edges?: readonly Edge[];
  children: ReactNode;
}

/** The root of a screen: background, safe area and room for the keyboard. */
export function Screen({edges = ['top', 'bottom'], children}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: edges.includes('top') ? insets.top : 0,
          paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollViewProps {
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function ScreenScrollView({ref, children}: ScreenScrollViewProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  const focusedInputProps = useFocusedInputScroll(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      {...focusedInputProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_COLUMN_STYLE, {flexGrow: 1, gap: 12, paddingBottom: 24}]}>
      {children}
    </ScrollView>
  );
}

interface ScreenFooterProps {
  children: ReactNode;
}

/** The main actions, fixed at the bottom of a `<Screen edges={['top']}>`. */
export function ScreenFooter({children}: ScreenFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View
      className="border-t border-border bg-surface pt-3"
      style={{
        paddingBottom: Math.max(bottomInset, 12),
        marginLeft: -insets.left,
        marginRight: -insets.right,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <View className="gap-2" style={CONTENT_COLUMN_STYLE}>
        {children}
      </View>
    </View>
  );
}
