import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useGroupMutation } from '@/queries/group';

/** Marks the posts up to `sequence` as read while the tab is on screen. */
export function useReadMarker(sequence: number | undefined): void {
  const isFocused = useIsFocused();
  const { mutate } = useGroupMutation();
  useEffect(() => {
    if (isFocused && sequence !== undefined) mutate((groupApi) => groupApi.markPostsRead({ sequence }));
  }, [isFocused, mutate, sequence]);
}
