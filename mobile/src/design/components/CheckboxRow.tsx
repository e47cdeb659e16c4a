import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../theme';
import { MIN_TARGET_SIZE, spacing } from '../tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

export function CheckboxRow({ label, checked, onChange, error }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <Touchable
        label={label}
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <View style={[styles.box, checked && styles.checkedBox]}>
          {checked && <Check size={18} strokeWidth={3} color={colors.onAccent} />}
        </View>
        <AppText>{label}</AppText>
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
