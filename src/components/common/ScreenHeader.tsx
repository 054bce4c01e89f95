import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {CONTENT_COLUMN_STYLE} from './Screen';
import {Touchable} from './Touchable';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button, with a pencil after `subtitle`. */
  editAction?: {label: string; onPress: () => void};
  /** `close` for a task that the player leaves, `back` for a page. */
  leaveIcon?: 'back' | 'close';
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  editAction,
  leaveIcon = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const titleLines = (
    <>
      <AppText role="heading" variant="subheading" numberOfLines={1}>
        {title}
      </AppText>
      {subtitle ? (
        <View className="max-w-full flex-row items-center gap-1">
          <AppText variant="caption" color="textMuted" numberOfLines={1} className="shrink">
            {subtitle}
          </AppText>
          {editAction && <Icon name="pencil" size={14} color="primary" />}
        </View>
      ) : null}
    </>
  );
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <View className="min-w-11 grow basis-0 flex-row">
        <IconButton
          icon={leaveIcon === 'back' ? 'arrow-left' : 'close'}
          label={leaveIcon === 'back' ? 'Go back' : 'Close'}
          onPress={() => navigation.goBack()}
        />
      </View>
      {editAction ? (
        <Touchable
          aria-label={editAction.label}
          accessibilityHint={subtitle}
          onPress={editAction.onPress}
          className="min-h-11 max-w-[50%] shrink items-center justify-center">
          {titleLines}
        </Touchable>
      ) : (
        <View className="max-w-[60%] shrink items-center">{titleLines}</View>
      )}
      <View className="min-w-11 grow basis-0 flex-row items-center justify-end">{trailing}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** Spans the screen, above a grid, in place of the content column. */
  isFullWidth?: boolean;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({title, isFullWidth = false, trailing}: TabHeaderProps): ReactElement {
  return (
    <View
      className="min-h-16 flex-row items-center gap-2 py-2"
      style={[CONTENT_COLUMN_STYLE, isFullWidth && {maxWidth: '100%'}]}>
      <AppText role="heading" variant="title" numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
