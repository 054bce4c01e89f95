import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useThemeColors} from '../../context/ThemeContext';
import type {IconName} from '../../theme/icons';
import type {ColorToken} from '../../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {backgroundClass: 'bg-primary', contentColor: 'onPrimary'},
  secondary: {backgroundClass: 'border border-border bg-surfaceRaised', contentColor: 'text'},
  danger: {backgroundClass: 'bg-errorContainer', contentColor: 'error'},
  text: {backgroundClass: 'bg-transparent', contentColor: 'primary'},
  dangerText: {backgroundClass: 'bg-transparent', contentColor: 'error'},
} satisfies Record<string, {backgroundClass: string; contentColor: ColorToken}>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const {backgroundClass, contentColor} = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-3' : 'min-h-12 px-4';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-1 ${sizeClass} ${backgroundClass} ${className}`}>
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant="bodyStrong"
        color={contentColor}
        className="shrink text-center"
        style={{fontSize: isCompact ? 15 : 16}}>
        {label}
      </AppText>
    </Touchable>
  );
}
