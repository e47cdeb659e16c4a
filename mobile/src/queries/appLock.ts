import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { defineLocalValue } from '@/db/localValues';
import { useLocalValue, useWriteLocalValue } from './localValues';

/** Null until the user has answered the offer on Home or used the switch in Settings. */
const isAppLockEnabledValue = defineLocalValue('appLock.isEnabled', v.nullable(v.boolean()), null);

export function useIsAppLockEnabled(): UseQueryResult<boolean | null> {
  return useLocalValue(isAppLockEnabledValue);
}

export function useSaveAppLockEnabled(): UseMutationResult<void, Error, boolean | null> {
  return useWriteLocalValue(isAppLockEnabledValue);
}
