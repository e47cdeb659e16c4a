import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { ServicesContext, type Services } from '@/providers/services';

const routes = require.context('./app');

export function createApp(services: Services): ComponentType {
  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
