import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {AppText} from './AppText';
import {Icon} from './Icon';

const TONES = {
  neutral: {backgroundClass: 'bg-surfaceRaised', contentColor: 'textMuted'},
  primary: {backgroundClass: 'bg-primaryContainer', contentColor: 'primary'},
  success: {backgroundClass: 'bg-successContainer', contentColor: 'success'},
  successSolid: {backgroundClass: 'bg-success', contentColor: 'onPrimary'},
  errorSolid: {backgroundClass: 'bg-error', contentColor: 'onPrimary'},
  error: {backgroundClass: 'bg-errorContainer', contentColor: 'error'},
  winner: {backgroundClass: 'bg-winnerContainer', contentColor: 'winner'},
} as const;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps): ReactElement {
  const {backgroundClass, contentColor} = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2 py-[3px] ${backgroundClass}`}>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <AppText variant="captionStrong" color={contentColor} style={{fontSize: 12}}>
        {label}
      </AppText>
    </View>
  );
}
