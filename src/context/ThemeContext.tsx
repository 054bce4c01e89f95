import {vars} from 'nativewind';
import {createContext, type ReactElement, type ReactNode, use} from 'react';
import {View} from 'react-native';
import {type ColorScheme, THEME_COLORS, type ThemeColors} from '../theme/tokens';

const ThemeContext = createContext<ColorScheme>('dark');

const THEME_VARIABLES = {light: vars(THEME_COLORS.light), dark: vars(THEME_COLORS.dark)};

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** A view whose descendants use `scheme`, in classes and in `useThemeColors`. */
export function ThemeScope({scheme, className, children}: ThemeScopeProps): ReactElement {
  return (
    <ThemeContext value={scheme}>
      <View className={className} style={THEME_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return use(ThemeContext);
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}
