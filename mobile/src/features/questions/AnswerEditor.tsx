import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Column, Row } from '@/design/components/Layout';
import { PillButton } from '@/design/components/PillButton';
import { TextField } from '@/design/components/TextField';
import { spacing } from '@/design/tokens';
import type { Question } from '@/domain/entities';
import { createNullableTextInputSchema } from '@/domain/formSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { useUpdateQuestion } from '@/queries/questions';
import { useValidationMessage } from '../forms/useValidationMessage';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';

const answerSchema = createNullableTextInputSchema(MAX_TEXT_LENGTHS.answer);
const AUTOSAVE_DELAY_MS = 600;

/** Saves shortly after each change, so that leaving the list loses no text. */
export function AnswerEditor({ question, onClose }: { question: Question; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['practice', 'common']);
  const updateQuestion = useUpdateQuestion();
  const showWriteError = useWriteErrorToast();
  const [text, setText] = useState(question.answer ?? '');
  // Not cleared on unmount: the last change must still be saved.
  const autosaveTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const issue = v.safeParse(answerSchema, text).issues?.[0];
  const error = useValidationMessage(issue, { maxLength: MAX_TEXT_LENGTHS.answer });

  function saveAnswer(answerText: string, onSaved?: () => void): void {
    const result = v.safeParse(answerSchema, answerText);
    if (!result.success) return;
    updateQuestion.mutateAsync({ id: question.id, answer: result.output }).then(onSaved, showWriteError);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    clearTimeout(autosaveTimerRef.current);
    autosaveTimerRef.current = setTimeout(() => saveAnswer(nextText), AUTOSAVE_DELAY_MS);
  }

  function finishEditing(): void {
    clearTimeout(autosaveTimerRef.current);
    saveAnswer(text, onClose);
  }

  return (
    <Column gap="sm" style={styles.editor}>
      <TextField
        label={t('question.answer')}
        placeholder={t('question.answerPlaceholder')}
        value={text}
        onChangeText={changeText}
        error={error}
        maxLength={MAX_TEXT_LENGTHS.answer}
        multiline
      />
      <Row justify="flex-end">
        <PillButton label={t('common:done')} icon={Check} onPress={finishEditing} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ editor: { paddingBottom: spacing.md } });
