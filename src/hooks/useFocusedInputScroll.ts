import {type RefObject, useRef} from 'react';
import {Platform, type ScrollView, type ScrollViewProps, TextInput} from 'react-native';

// Room for the error and the character count below a field.
const BOTTOM_CLEARANCE = 32;
const SCROLL_EVENT_INTERVAL_MS = 100;

/**
 * The props that keep the focused input of a `ScrollView` in view when the keyboard shrinks it.
 * Android does this itself; iOS does not for a multiline input.
 */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>): ScrollViewProps {
  const scrollOffset = useRef(0);

  function scrollToFocusedInput(viewportHeight: number): void {
    const nativeScrollView = scrollRef.current?.getNativeScrollRef();
    if (!nativeScrollView) {
      return;
    }
    // The callback does not run for an input outside the scroll view, such as one in a dialog.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_left, top, _width, height) => {
        const requiredOffset = Math.min(top, top + height + BOTTOM_CLEARANCE - viewportHeight);
        if (requiredOffset > scrollOffset.current) {
          scrollRef.current?.scrollTo({y: requiredOffset});
        }
      },
    );
  }

  if (Platform.OS !== 'ios') {
    return {};
  }
  return {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: event => (scrollOffset.current = event.nativeEvent.contentOffset.y),
    onLayout: event => scrollToFocusedInput(event.nativeEvent.layout.height),
  };
}
