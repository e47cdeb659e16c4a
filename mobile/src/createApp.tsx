import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { AppProviders } from '@/providers/AppProviders';
import type { Services } from '@/providers/services';

const routes = require.context('./app');

export function createApp(services: Services): ComponentType {
  services.systemUi.keepSplashScreen();
  services.documents.deleteTemporaryFiles();
  return function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
