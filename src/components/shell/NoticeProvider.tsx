import {type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import FlashMessage from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HideCenteredNoticeContext, type Notice, NoticeContext} from '../../context/NoticeContext';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {NoticeCard} from './NoticeCard';

const NOTICE_DURATION_MS = 3000;
const ACTION_NOTICE_DURATION_MS = 7000;
// Clears a screen's header, and the tab bar or footer.
const EDGE_OFFSET = 80;

interface NoticeProviderProps {
  children: ReactNode;
}

export function NoticeProvider({children}: NoticeProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const flashMessage = useRef<FlashMessage>(null);
  const [notice, setNotice] = useState<Notice | null>(null);
  const hideNotice = useCallback(() => setNotice(null), []);
  const hideCenteredNotice = useCallback(
    () => setNotice(current => (current?.rotation === undefined ? current : null)),
    [],
  );
  const edgeClass = useIsKeyboardVisible() ? 'justify-start' : 'justify-end';

  useEffect(() => {
    if (!notice) {
      flashMessage.current?.hideMessage();
      return undefined;
    }
    flashMessage.current?.showMessage({message: notice.message});
    AccessibilityInfo.announceForAccessibility(notice.message);
    const durationMs = notice.action ? ACTION_NOTICE_DURATION_MS : NOTICE_DURATION_MS;
    const timer = setTimeout(hideNotice, durationMs);
    return () => clearTimeout(timer);
  }, [notice, hideNotice]);

  const renderCard = useCallback(
    () => (
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center px-4 ${notice?.rotation === undefined ? edgeClass : 'justify-center'}`}>
        {notice && <NoticeCard notice={notice} onClose={hideNotice} />}
      </View>
    ),
    [notice, edgeClass, hideNotice],
  );

  return (
    <NoticeContext value={setNotice}>
      <HideCenteredNoticeContext value={hideCenteredNotice}>{children}</HideCenteredNoticeContext>
      <FlashMessage
        ref={flashMessage}
        canRegisterAsDefault={false}
        accessible={false}
        animated={false}
        autoHide={false}
        position={{top: insets.top + EDGE_OFFSET, bottom: insets.bottom + EDGE_OFFSET}}
        MessageComponent={renderCard}
      />
    </NoticeContext>
  );
}
