import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput } from 'react-native';
import * as v from 'valibot';
import { FieldError } from '@/design/components/FieldError';
import { IconButton } from '@/design/components/IconButton';
import { Column, Row } from '@/design/components/Layout';
import { LengthCounter } from '@/design/components/LengthCounter';
import { createStylesHook, useTheme } from '@/design/theme';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing, textInputStyle } from '@/design/tokens';
import { createTextInputSchema } from '@/domain/formSchemas';
import { MAX_MESSAGE_LENGTH } from '@/domain/group';
import { useGroupMutation } from '@/queries/group';
import { useValidationMessage } from '../forms/useValidationMessage';
import { useDescribeGroupError } from './useDescribeGroupError';
import { usePostRequest } from './usePostRequest';

const messageSchema = createTextInputSchema(MAX_MESSAGE_LENGTH);

export function Composer({ onShareMilestone }: { onShareMilestone?: () => void }): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'composer' });
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const describeError = useDescribeGroupError();
  const createPostRequest = usePostRequest();
  const { mutate, isPending, error } = useGroupMutation();
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const issue = v.safeParse(messageSchema, draft).issues?.[0];
  const validationMessage = useValidationMessage(issue, { maxLength: MAX_MESSAGE_LENGTH });
  const text = draft.trim();
  const sendErrorMessage = error && text !== '' ? t('failed', { reason: describeError(error) }) : undefined;

  // Keeps whatever was typed while the request was running.
  function removeSentText(currentDraft: string): string {
    return currentDraft.startsWith(draft) ? currentDraft.slice(draft.length) : currentDraft;
  }

  function sendMessage(): void {
    mutate(createPostRequest({ kind: 'message', text }), { onSuccess: () => setDraft(removeSentText) });
  }

  return (
    <Column gap="xs" style={styles.composer}>
      <FieldError message={validationMessage ?? sendErrorMessage} />
      <LengthCounter text={text} maxLength={MAX_MESSAGE_LENGTH} />
      <Row gap="sm" align="flex-end">
        <Row fill align="flex-end" style={[styles.frame, isFocused && styles.focusedFrame]}>
          <TextInput
            multiline
            numberOfLines={draft === '' ? 1 : undefined}
            aria-label={t('label')}
            placeholder={t('label')}
            placeholderTextColor={colors.secondaryText}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={draft}
            onChangeText={setDraft}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          {onShareMilestone && (
            <IconButton variant="plain" label={t('milestone')} icon={Flag} onPress={onShareMilestone} />
          )}
        </Row>
        {isPending ? (
          <ActivityIndicator aria-label={t('sending')} color={colors.primary} style={styles.spinner} />
        ) : (
          <IconButton
            variant="tinted"
            label={t('send')}
            icon={ArrowUp}
            disabled={text === '' || issue !== undefined}
            onPress={sendMessage}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  composer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  input: {
    ...textInputStyle,
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 3 * MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    color: colors.text,
  },
  spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
}));
