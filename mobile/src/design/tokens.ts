import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

/** `control` makes one line of text a pill and, unlike `pill`, does not cut into several lines. */
export const radii = { sm: 10, md: 14, lg: 18, card: 24, control: 26, pill: 999 } as const;
export const durationsMs = { short: 150, medium: 250 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 58;
export const MAX_FONT_SCALE = 2;
/** Text in a grid with a fixed column count, such as the tab bar or the calendar, grows only this far. */
export const MAX_GRID_FONT_SCALE = 1.2;

export const fonts = {
  regular: 'Manrope_400Regular',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const;

export const textStyles = {
  figure: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

/** A frame around the input shows the focus instead of the platform's outline. */
export const textInputStyle = {
  minWidth: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
  fontFamily: fonts.regular,
  fontSize: textStyles.body.fontSize,
} as const satisfies TextStyle;

/** The padding of a tab's scrolling content. The bottom clears the tab bar's raised button. */
export const tabContentStyle = {
  paddingTop: spacing.xs,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.xxl,
} as const;
