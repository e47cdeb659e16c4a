import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Layout';
import { createStylesHook, useTheme } from '@/design/theme';
import { radii } from '@/design/tokens';
import { CODE_LENGTH } from '@/domain/credentials';

interface Props {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One input over six boxes, so that pasting, autofill and screen readers work as in any field. */
export function CodeInput({ label, value, isInvalid, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, isInvalid && styles.invalidBox, index === value.length && styles.activeBox]}
          >
            <AppText variant="screenTitle">{value[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        selectionColor="transparent"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  activeBox: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
