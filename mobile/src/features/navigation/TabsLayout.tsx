import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useHasUnreadPosts } from '@/queries/group';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactNode {
  const hasUnreadPosts = useHasUnreadPosts();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} hasUnreadPosts={hasUnreadPosts} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
