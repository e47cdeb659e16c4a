import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { readLocalValue, writeLocalValue, type LocalValue } from '@/db/localValues';
import { useLocalMutation, useLocalQuery } from './localQueries';

export function useLocalValue<Value>(localValue: LocalValue<Value>): UseQueryResult<Value> {
  return useLocalQuery({
    entities: ['local_values'],
    key: [localValue.key],
    read: (database) => readLocalValue(database, localValue),
  });
}

export function useWriteLocalValue<Value>(
  localValue: LocalValue<Value>,
): UseMutationResult<void, Error, Value> {
  return useLocalMutation({
    entities: ['local_values'],
    write: ({ database }, value: Value) => writeLocalValue(database, localValue, value),
  });
}
