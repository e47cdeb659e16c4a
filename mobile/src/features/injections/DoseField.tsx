import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import { FieldError } from '@/design/components/FieldError';
import { Column, Row } from '@/design/components/Layout';
import { LengthCounter } from '@/design/components/LengthCounter';
import { createStylesHook, useTheme } from '@/design/theme';
import { fonts, MAX_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing, textInputStyle } from '@/design/tokens';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { useValidationMessage } from '../forms/useValidationMessage';
import type { InjectionFormHandle } from './injectionFormSchema';

interface Props {
  control: InjectionFormHandle['control'];
  /** Stands before the input, and above it when both do not fit in one line. */
  children: ReactNode;
}

const MIN_INPUT_WIDTH = 88;
const CHARACTER_WIDTH = 9;

/** A pill that grows with the dose. */
export function DoseField({ control, children }: Props): ReactNode {
  const { t } = useTranslation('injections');
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'dose' });
  const error = useValidationMessage(fieldState.error, { maxLength: MAX_TEXT_LENGTHS.dose });
  const width = Math.max(MIN_INPUT_WIDTH, value.length * CHARACTER_WIDTH + 2 * spacing.md) * fontScale;

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" wrap>
        {children}
        <TextInput
          ref={ref}
          aria-label={t('dose')}
          placeholder={t('dose')}
          placeholderTextColor={colors.secondaryText}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          returnKeyType="done"
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && styles.focusedInput,
            error !== undefined && styles.invalidInput,
            { width },
          ]}
        />
      </Row>
      <FieldError message={error} />
      <LengthCounter text={value} maxLength={MAX_TEXT_LENGTHS.dose} />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    ...textInputStyle,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    fontFamily: fonts.semibold,
    textAlign: 'center',
    color: colors.text,
  },
  focusedInput: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalidInput: { borderColor: colors.error },
}));
