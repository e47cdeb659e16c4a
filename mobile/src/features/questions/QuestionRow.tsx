import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { CheckCircle } from '@/design/components/CheckCircle';
import { Column, Row } from '@/design/components/Layout';
import { Touchable } from '@/design/components/Touchable';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import type { Question } from '@/domain/entities';
import { AnswerEditor } from './AnswerEditor';

interface Props {
  question: Question;
  onToggle: () => void;
}

/** Ticking the question opens its answer field in place. */
export function QuestionRow({ question, onToggle }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const router = useRouter();
  const [isEditingAnswer, setIsEditingAnswer] = useState(false);
  const { id, text, answer } = question;
  const isAnswered = question.status === 'answered';

  function toggleStatus(): void {
    setIsEditingAnswer(!isAnswered);
    onToggle();
  }

  return (
    <Column>
      <Row>
        <Touchable
          label={t('question.answeredLabel', { text })}
          role="checkbox"
          aria-checked={isAnswered}
          onPress={toggleStatus}
          style={styles.checkbox}
        >
          <CheckCircle checked={isAnswered} />
        </Touchable>
        <Touchable
          label={answer ? `${text} ${t('question.answer')}: ${answer}` : text}
          disabled={isEditingAnswer}
          onPress={() => router.push(`/questions/${id}`)}
          style={styles.content}
        >
          <AppText>{text}</AppText>
          {answer !== null && !isEditingAnswer && (
            <AppText variant="caption" color="secondaryText">
              {answer}
            </AppText>
          )}
        </Touchable>
      </Row>
      {isEditingAnswer && <AnswerEditor question={question} onClose={() => setIsEditingAnswer(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: MIN_TARGET_SIZE, alignSelf: 'stretch', justifyContent: 'center' },
  content: { flex: 1, gap: spacing.xs, paddingVertical: 14 },
});
