import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/design/theme';
import { radii } from '@/design/tokens';

export function InjectionDot(): ReactNode {
  return <View style={useStyles().dot} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  dot: {
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.injection,
  },
}));
