import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../theme';
import { radii } from '../tokens';

export function CheckCircle({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
