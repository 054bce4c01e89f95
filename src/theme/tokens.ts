export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceRaised: '#2A2A2C',
  border: '#333333',
  text: '#F5F5F5',
  textMuted: '#ABABB0',
  primary: '#42A5F5',
  onPrimary: '#06182A',
  primaryContainer: '#14304A',
  success: '#5CC96B',
  successContainer: '#224736',
  error: '#FF7A70',
  errorContainer: '#582A2C',
  winner: '#F5C542',
  winnerContainer: '#3D3312',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorToken = keyof ThemeColors;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  dark: DARK_COLORS,
  light: {
    background: '#F5F5F5',
    surface: '#FFFFFF',
    surfaceRaised: '#ECEFF1',
    border: '#D5D9DE',
    text: '#1F2124',
    textMuted: '#5F6368',
    primary: '#1565C0',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E3F0FC',
    success: '#277530',
    successContainer: '#E1F3E3',
    error: '#C62828',
    errorContainer: '#FDE8E7',
    winner: '#8A6500',
    winnerContainer: '#FFF5D6',
  },
};

/** Colors that are the same in both themes: on art, and on the Scoreboard. */
export const FIXED_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  nearBlack: '#111111',
  conquer: '#FFB057',
  hold: '#7CC8FF',
  manual: '#E6E6E6',
};

/** Android selects a font by file name, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semibold: 'Barlow-SemiBold',
  display: 'BarlowCondensed-Bold',
};

export const SCREEN_MARGIN = 16;
/** Forms and lists stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
export const MAX_FONT_SCALE = 1.4;
