import type { UseMutationResult } from '@tanstack/react-query';
import {
  IMPORTED_ENTITIES,
  saveImport,
  undoImport,
  type ImportedIds,
  type ImportRequest,
} from '@/db/repositories/csvImport';
import { useLocalMutation } from './localQueries';

export function useSaveImport(): UseMutationResult<ImportedIds, Error, ImportRequest> {
  return useLocalMutation({
    entities: IMPORTED_ENTITIES,
    write: ({ database, createId, now }, request: ImportRequest) =>
      saveImport(database, request, createId, now),
  });
}

export function useUndoImport(): UseMutationResult<void, Error, ImportedIds> {
  return useLocalMutation({
    entities: IMPORTED_ENTITIES,
    write: ({ database, now }, ids: ImportedIds) => undoImport(database, ids, now),
  });
}
