import { useRouter } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QuestionFilter } from '@/db/repositories/questions';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Column, Row } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { PillButton } from '@/design/components/PillButton';
import { QueryState } from '@/design/components/QueryState';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { spacing } from '@/design/tokens';
import { questionSchema, type Question } from '@/domain/entities';
import { useServices } from '@/providers/services';
import { useQuestionCount, useQuestions, useUpdateQuestion } from '@/queries/questions';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';
import { QuestionRow } from './QuestionRow';

const PAGE_SIZE = 30;
const EMPTY_ICONS = { open: MessageCircleQuestionMark, answered: CheckCheck };

function createFilter(status: Question['status']): Required<QuestionFilter> {
  return { status, pinnedIds: [], limit: PAGE_SIZE };
}

export function QuestionList(): ReactNode {
  const { t } = useTranslation('practice');
  const router = useRouter();
  const { haptics } = useServices();
  const [filter, setFilter] = useState(createFilter('open'));
  const query = useQuestions(filter);
  const counts = {
    open: useQuestionCount('open').data ?? 0,
    answered: useQuestionCount('answered').data ?? 0,
  };
  const updateQuestion = useUpdateQuestion();
  const showWriteError = useWriteErrorToast();

  // A toggled question keeps its row until the filter changes, so its answer can be noted or the tick undone.
  function toggleQuestion({ id, status }: Question): void {
    setFilter({ ...filter, pinnedIds: [...filter.pinnedIds, id] });
    haptics.playSuccess();
    updateQuestion.mutateAsync({ id, status: status === 'open' ? 'answered' : 'open' }).catch(showWriteError);
  }

  const statusOptions = questionSchema.entries.status.options.map((status) => ({
    value: status,
    label: `${t(`question.statuses.${status}`)} (${counts[status]})`,
  }));

  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between" wrap style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {t('questions.title')}
        </AppText>
        <PillButton
          label={t('questions.add')}
          accessibilityLabel={t('question.newTitle')}
          icon={Plus}
          onPress={() => router.push('/questions/new')}
        />
      </Row>
      <SegmentedControl
        label={t('question.status')}
        role="tab"
        options={statusOptions}
        value={filter.status}
        onChange={(status) => setFilter(createFilter(status))}
      />
      <QueryState query={query}>
        {(questions) => (
          <ListCard key={filter.status}>
            {questions.length === 0 && (
              <ListRow
                icon={EMPTY_ICONS[filter.status]}
                title={t(`questions.empty.${filter.status}.title`)}
                subtitle={t(`questions.empty.${filter.status}.message`)}
              />
            )}
            {questions.map((question) => (
              <QuestionRow key={question.id} question={question} onToggle={() => toggleQuestion(question)} />
            ))}
            {questions.length === filter.limit && (
              <Button
                label={t('showMore')}
                variant="text"
                onPress={() => setFilter({ ...filter, limit: filter.limit + PAGE_SIZE })}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm, paddingLeft: spacing.xs } });
