import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function PublicLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
