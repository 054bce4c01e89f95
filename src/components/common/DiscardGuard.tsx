import {type NavigationAction, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ConfirmDialog} from './ConfirmDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  title: string;
  message: string;
  onDiscard?: () => void;
}

/** Asks before any kind of back navigation leaves a screen with unsaved input. */
export function DiscardGuard({
  hasChanges,
  title,
  message,
  onDiscard,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data: {action}}) => {
    // A screen replaces itself only to go forward with its input.
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmDialog
        title={title}
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
