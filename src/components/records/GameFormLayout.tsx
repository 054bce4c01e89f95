import {useEffect, useState, type ReactElement, type ReactNode, type RefObject} from 'react';
import type {ScrollView} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Button} from '../common/Button';
import {DiscardGuard} from '../common/DiscardGuard';
import {Screen, ScreenScrollView} from '../common/Screen';
import {ScreenHeader} from '../common/ScreenHeader';

interface GameFormLayoutProps {
  title: string;
  hasChanges: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
  /** Returns whether the input was valid and is saved. */
  onSave: () => boolean;
  children: ReactNode;
}

/** A form that closes after saving, and asks before it closes with unsaved input. */
export function GameFormLayout({
  title,
  hasChanges,
  scrollViewRef,
  onSave,
  children,
}: GameFormLayoutProps): ReactElement {
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);

  // The guard has to see `isSaved` before the screen is left.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen>
      <ScreenHeader
        title={title}
        leaveIcon="close"
        trailing={
          <Button
            label="Save"
            isCompact
            isDisabled={isSaved}
            className="mr-2.5"
            onPress={() => setIsSaved(onSave())}
          />
        }
      />
      <ScreenScrollView ref={scrollViewRef}>{children}</ScreenScrollView>
      <DiscardGuard
        hasChanges={hasChanges && !isSaved}
        title="Discard your changes?"
        message="What you entered here has not been saved."
      />
    </Screen>
  );
}
