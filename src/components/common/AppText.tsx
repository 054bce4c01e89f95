import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {useThemeColors} from '../../context/ThemeContext';
import {type ColorToken, MAX_FONT_SCALE} from '../../theme/tokens';

const VARIANT_CLASSES = {
  title: 'font-display text-[34px]',
  figureLarge: 'font-display text-[30px]',
  figure: 'font-display text-[21px]',
  heading: 'font-semibold text-[20px]',
  subheading: 'font-semibold text-[17px]',
  bodyStrong: 'font-semibold text-[15px]',
  label: 'font-medium text-[15px]',
  body: 'font-regular text-[15px] leading-[21px]',
  captionStrong: 'font-semibold text-[13px]',
  caption: 'font-regular text-[13px]',
  overline: 'font-semibold text-[13px] uppercase tracking-[0.6px]',
  small: 'font-medium text-[12px]',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

/** `className` adds layout. Another size or a fixed color goes in `style`. */
export function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{color: colors[color]}, style]}
    />
  );
}
