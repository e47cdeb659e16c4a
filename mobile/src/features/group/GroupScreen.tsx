import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/design/components/Screen';
import { TabScrollView } from '@/design/components/TabScrollView';
import { useAccount } from '@/providers/account';
import { invalidateGroupQueries, useGroupState } from '@/queries/group';
import { GroupConversation } from './GroupConversation';
import { GroupIntro } from './GroupIntro';
import { GroupQueryFallback } from './GroupQueryFallback';

export function GroupScreen(): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const { data, error, refetch } = useGroupState();
  // Some networks block WebSockets, so the tab does not rely on live updates alone.
  useFocusEffect(useCallback(() => void invalidateGroupQueries(queryClient), [queryClient]));

  // The conversation stays mounted after an error, because it holds the unsent message.
  if (data?.group) return <GroupConversation key={data.group.id} group={data.group} groupError={error} />;
  return (
    <Screen title={t('tabs.group')}>
      <TabScrollView>
        {data && !error ? (
          <GroupIntro departureReason={data.departureReason} />
        ) : (
          <GroupQueryFallback error={error} refetch={refetch} />
        )}
      </TabScrollView>
    </Screen>
  );
}
