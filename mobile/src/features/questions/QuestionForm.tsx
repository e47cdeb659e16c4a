import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { questionSchema, type Question } from '@/domain/entities';
import { createNullableTextInputSchema, createRequiredTextInputSchema } from '@/domain/formSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { useServices } from '@/providers/services';
import { useQuestion } from '@/queries/questions';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen, type ActionResult } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useEntryActions } from '../forms/useEntryActions';

const formSchema = v.object({
  text: createRequiredTextInputSchema(MAX_TEXT_LENGTHS.question),
  status: questionSchema.entries.status,
  answer: createNullableTextInputSchema(MAX_TEXT_LENGTHS.answer),
});

function QuestionForm({ question }: { question?: Question }): ReactNode {
  const { t } = useTranslation('practice');
  const { clock, random } = useServices();
  const { saveEntry, deleteEntry } = useEntryActions('question');
  const form = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {
      text: question?.text ?? '',
      status: question?.status ?? 'open',
      answer: question?.answer ?? '',
    },
  });

  function saveValues(values: v.InferOutput<typeof formSchema>): Promise<ActionResult> {
    const entry = { id: random.createId(), createdAt: clock.now(), ...question, ...values };
    return saveEntry(entry, question ?? null, t('question.saved'));
  }

  const deleteDialog = { title: t('question.deleteTitle'), message: t('question.deleteMessage') };
  return (
    <FormScreen
      title={t(question ? 'question.editTitle' : 'question.newTitle')}
      form={form}
      onSave={saveValues}
      onDelete={question && (() => deleteEntry(question, deleteDialog))}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="text"
          label={t('question.text')}
          placeholder={t('question.placeholder')}
          maxLength={MAX_TEXT_LENGTHS.question}
          multiline
          autoFocus={!question}
        />
        {!question && <Footnote text={t('question.reportHint')} />}
      </Card>
      {question && (
        <Card>
          <Controller
            control={form.control}
            name="status"
            render={({ field: { value, onChange } }) => (
              <SegmentedControl
                label={t('question.status')}
                options={formSchema.entries.status.options.map((status) => ({
                  value: status,
                  label: t(`question.statuses.${status}`),
                }))}
                value={value}
                onChange={onChange}
              />
            )}
          />
          <FormTextField
            control={form.control}
            name="answer"
            label={t('question.answer')}
            maxLength={MAX_TEXT_LENGTHS.answer}
            multiline
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function NewQuestionScreen(): ReactNode {
  return <QuestionForm />;
}

export function EditQuestionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader query={useQuestion(id)}>{(question) => <QuestionForm question={question} />}</FormLoader>
  );
}
