import {Portal, PortalHost, PortalProvider} from '@gorhom/portal';
import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {Keyboard, View} from 'react-native';
import {useServices} from '../../context/AppContext';
import {HideCenteredNoticeContext} from '../../context/NoticeContext';
import {ThemeScope, useThemeScheme} from '../../context/ThemeContext';

const HOST_NAME = 'overlays';

const OpenCountContext = createContext<(update: (count: number) => number) => void>(() => {});

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Draws overlays above `children`. They are views, not `Modal`s: iOS cannot present one modal, or
 * the share sheet, while it dismisses another.
 */
export function OverlayHost({children}: OverlayHostProps): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View className="flex-1" collapsable={false} aria-hidden={openCount > 0}>
          {children}
        </View>
        <PortalHost name={HOST_NAME} />
      </PortalProvider>
    </OpenCountContext>
  );
}

interface OverlayProps {
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

function VisibleOverlay({onClose, children}: OverlayProps): ReactElement {
  const {backButton} = useServices();
  const scheme = useThemeScheme();
  const navigation = use(NavigationContext);
  const setOpenCount = use(OpenCountContext);
  const hideCenteredNotice = use(HideCenteredNoticeContext);
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    hideCenteredNotice();
    setOpenCount(count => count + 1);
    const unsubscribe = backButton.subscribe(() => handleBackPress());
    return () => {
      setOpenCount(count => count - 1);
      unsubscribe();
    };
  }, [backButton, hideCenteredNotice, setOpenCount]);

  return (
    <Portal hostName={HOST_NAME}>
      <NavigationContext value={navigation}>
        <ThemeScope scheme={scheme} className="absolute inset-0">
          <View className="flex-1" onAccessibilityEscape={onClose}>
            {children}
          </View>
        </ThemeScope>
      </NavigationContext>
    </Portal>
  );
}

/**
 * Covers the app while it is mounted and its screen is in front. `children` update one render
 * late, so a text input must keep its state in a component inside them.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useIsFocused() ? <VisibleOverlay {...props} /> : null;
}
