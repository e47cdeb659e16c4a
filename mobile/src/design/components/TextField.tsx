import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { createStylesHook, useTheme } from '../theme';
import { CONTROL_HEIGHT, MAX_FONT_SCALE, radii, spacing, textInputStyle } from '../tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Column, Row } from './Layout';
import { LengthCounter } from './LengthCounter';

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that validation can refuse it. */
  maxLength?: number;
  /** A unit or a button at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  maxLength,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <FieldLabel text={label} />
      <Row
        style={[styles.frame, isFocused && styles.focusedFrame, error !== undefined && styles.invalidFrame]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={hint}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
      {maxLength !== undefined && <LengthCounter text={inputProps.value} maxLength={maxLength} />}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalidFrame: { borderColor: colors.error },
  input: {
    ...textInputStyle,
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multilineInput: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
}));
