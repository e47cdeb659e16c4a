import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import type { Group } from '@/api/groupApi';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useGroupState } from '@/queries/group';
import { useGoBack } from '../navigation/useGoBack';
import { GroupQueryFallback } from './GroupQueryFallback';

/** Loads the group for a screen above the tab, and returns to the tab when the membership ends. */
export function GroupLoader({
  children,
}: {
  children: (group: Group, error: Error | null) => ReactNode;
}): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const { data, error, refetch } = useGroupState();
  const shouldClose = useIsFocused() && data?.group === null;
  useEffect(() => {
    if (shouldClose) router.dismissTo('/group');
  }, [router, shouldClose]);

  if (data?.group) return children(data.group, error);
  return (
    <ScrollScreen onBack={goBack}>
      <GroupQueryFallback error={error} refetch={refetch} />
    </ScrollScreen>
  );
}
