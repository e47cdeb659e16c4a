import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

const lightColors = {
  background: '#F4F6FB',
  surface: '#FFFFFF',
  divider: '#E3E8F1',
  outline: '#8391A7',
  text: '#0F172A',
  secondaryText: '#56657B',
  header: '#1D4ED8',
  headerHills: '#2563EB',
  onHeader: '#FFFFFF',
  onHeaderTint: 'rgba(255, 255, 255, 0.16)',
  onAccent: '#FFFFFF',
  scrim: 'rgba(11, 18, 32, 0.5)',
  primary: '#1D58DB',
  primaryTint: '#E4EDFE',
  injection: '#6D3FD9',
  injectionTint: '#EFE9FE',
  checkIn: '#0F766E',
  checkInTint: '#D9F5F0',
  photo: '#A8500A',
  photoTint: '#FDF0D9',
  error: '#B91C1C',
  errorTint: '#FDE8E8',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#0B1220',
  surface: '#141D31',
  divider: '#24304A',
  outline: '#64748F',
  text: '#F1F5F9',
  secondaryText: '#9AA8BD',
  header: '#172F7C',
  headerHills: '#1D44B8',
  onAccent: '#0B1220',
  scrim: 'rgba(0, 0, 0, 0.65)',
  primary: '#6BA8FA',
  primaryTint: '#1D2E52',
  injection: '#B9A2FA',
  injectionTint: '#2B2552',
  checkIn: '#5AD8C6',
  checkInTint: '#123A3E',
  photo: '#F7BE5B',
  photoTint: '#3A2E1A',
  error: '#F98B8B',
  errorTint: '#40202A',
};

export type ColorName = keyof typeof lightColors;
/** Each accent has a color and a `<accent>Tint` background. Weight uses `primary`. */
export type Accent = 'primary' | 'injection' | 'checkIn' | 'photo' | 'error';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  cardElevation: ViewStyle;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    cardElevation: { boxShadow: '0 6px 16px rgba(30, 58, 138, 0.07)' },
  },
  dark: {
    colorScheme: 'dark',
    colors: darkColors,
    cardElevation: { boxShadow: `0 0 0 1px ${darkColors.divider}` },
  },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a component's styles once per theme and returns the hook that selects them. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['colorScheme'], Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
