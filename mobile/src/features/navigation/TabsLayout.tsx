import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useHasUnreadPosts } from '@/queries/group';
import { TabBar, TABS } from './TabBar';
import { useIsAfterFrame } from './useIsAfterFrame';

export function TabsLayout(): ReactNode {
  // The group is requested and the diary is mounted while Home's cards animate on the UI thread.
  const isLaunched = useIsAfterFrame();
  const hasUnreadPosts = useHasUnreadPosts({ enabled: isLaunched });
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} hasUnreadPosts={hasUnreadPosts} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: !(name === 'diary' && isLaunched) }} />
      ))}
    </Tabs>
  );
}
