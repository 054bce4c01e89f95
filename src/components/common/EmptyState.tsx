import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state inside scrolling content. */
export function EmptyState({
  icon,
  title,
  message,
  isError = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View
        className={`mb-2 h-20 w-20 items-center justify-center rounded-full ${isError ? 'bg-errorContainer' : 'bg-primaryContainer'}`}>
        <Icon name={icon} size={38} color={isError ? 'error' : 'primary'} />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" className="max-w-80 text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="mt-3 min-w-44 gap-2">{children}</View> : null}
    </View>
  );
}

/** An `EmptyState` that fills the rest of a screen, and scrolls when the screen is short. */
export function EmptyScreenState(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{flexGrow: 1}}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
