import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {DiscardGuard} from '../common/DiscardGuard';
import {Screen, ScreenScrollView} from '../common/Screen';
import {ScreenHeader} from '../common/ScreenHeader';

interface GameFormLayoutProps {
  title: string;
  hasChanges: boolean;
  /** Stays in view below the header. */
  error?: string | null;
  /** Returns whether the input was valid and is saved. */
  onSave: () => boolean;
  children: ReactNode;
}

/** A form that closes after saving, and asks before it closes with unsaved input. */
export function GameFormLayout({
  title,
  hasChanges,
  error,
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
      {error ? (
        <AppText role="alert" variant="label" color="error" className="px-4 pb-2 text-center">
          {error}
        </AppText>
      ) : null}
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardGuard
        hasChanges={hasChanges && !isSaved}
        title="Discard your changes?"
        message="What you entered here has not been saved."
      />
    </Screen>
  );
}
