import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useHasUnreadPosts } from '@/queries/group';
import { TabBar, TABS } from './TabBar';
import { useIsAfterFrame } from './useIsAfterFrame';

export function TabsLayout(): ReactNode {
  const hasUnreadPosts = useHasUnreadPosts();
  // The diary mounts while Home's cards animate on the UI thread, so that its chart is ready for the first tap.
  const preloadsDiary = useIsAfterFrame();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} hasUnreadPosts={hasUnreadPosts} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: !(name === 'diary' && preloadsDiary) }} />
      ))}
    </Tabs>
  );
}
