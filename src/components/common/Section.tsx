import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: {label: string; onPress: () => void; accessibilityLabel?: string};
}

export function SectionHeader({title, action}: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <AppText role="heading" variant="overline" color="textMuted" className="shrink">
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-end justify-center">
          <AppText variant="bodyStrong" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({children, ...header}: SectionProps): ReactElement {
  return (
    <View className="-mt-1.5">
      <SectionHeader {...header} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
