import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { createStylesHook } from '@/design/theme';
import { radii } from '@/design/tokens';

const PHOTO_ASPECT_RATIO = 3 / 4;
export const formPreviewStyle: ViewStyle = { width: 126, alignSelf: 'center' };

/** The rounded portrait frame around a `PhotoImage`. It takes its parent's width. */
export function PhotoFrame({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().frame, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.divider,
  },
}));
