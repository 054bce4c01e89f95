import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useThemeColors, useThemeScheme} from '../../context/ThemeContext';
import {MAX_FONT_SCALE} from '../../theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` with the theme's font and colors, and no frame. */
export function AppTextInput({
  className = '',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useThemeColors();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={useThemeScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      disableFullscreenUI
      {...inputProps}
      className={`min-w-0 font-regular text-[16px] ${className}`}
      style={[{color: colors.text}, style]}
    />
  );
}
