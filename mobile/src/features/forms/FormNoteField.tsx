import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import type { FieldProps } from './fieldProps';
import { FormTextField } from './FormTextField';

/** An optional note. While it is empty it is one row, which opens the field. */
export function FormNoteField<Input extends FieldValues, Output>({
  control,
  name,
  maxLength,
}: FieldProps<Input, Output, string> & { maxLength: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const note: string = useWatch({ control, name });
  const [hasInitialNote] = useState(note !== '');
  const [isExpanded, setIsExpanded] = useState(hasInitialNote);

  if (isExpanded) {
    return (
      <FormTextField
        control={control}
        name={name}
        label={t('note')}
        maxLength={maxLength}
        multiline
        autoFocus={!hasInitialNote}
      />
    );
  }
  return (
    <Touchable label={t('addNote')} onPress={() => setIsExpanded(true)} style={styles.row}>
      <PencilLine size={20} color={colors.secondaryText} />
      <AppText color="secondaryText">{t('addNote')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
