import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  countQuestions,
  findQuestion,
  listQuestions,
  updateQuestion,
  type QuestionFilter,
  type QuestionUpdate,
} from '@/db/repositories/questions';
import type { Question } from '@/domain/entities';
import { useLocalMutation, useLocalQuery } from './localQueries';

const entities = ['question'] as const;

export function useQuestion(id: string): UseQueryResult<Question | null> {
  return useLocalQuery({ entities, key: ['question', id], read: (database) => findQuestion(database, id) });
}

export function useQuestions(filter: QuestionFilter): UseQueryResult<Question[]> {
  return useLocalQuery({
    entities,
    key: ['questions', filter],
    read: (database) => listQuestions(database, filter),
    keepsPreviousData: true,
  });
}

export function useQuestionCount(status: Question['status']): UseQueryResult<number> {
  return useLocalQuery({
    entities,
    key: ['questionCount', status],
    read: (database) => countQuestions(database, status),
  });
}

export function useUpdateQuestion(): UseMutationResult<void, Error, QuestionUpdate> {
  return useLocalMutation({
    entities,
    write: ({ database, now }, update: QuestionUpdate) => updateQuestion(database, update, now),
  });
}
