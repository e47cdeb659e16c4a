import path from 'node:path';
import { configure, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppProviders } from '@/providers/AppProviders';
import { createFakeServices, type FakeServices } from '@etappe/dev/fakes/fakeServices';
import { signInFakePhone } from './fakeAccount';

interface RenderOptions {
  initialUrl?: string;
  services?: FakeServices;
}

// Timers are fake, so this bounds the number of polls, not real time.
configure({ asyncUtilTimeout: 2500 });

/** Renders the whole app in whatever state `services` is in: signed out unless a test has signed in. */
export async function launchApp({ initialUrl = '/', services = createFakeServices() }: RenderOptions = {}) {
  const app = await renderRouter(path.join(__dirname, '../app'), {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  return { app, services, user: userEvent.setup() };
}

/** Signs in to an onboarded account and renders the app. */
export async function renderApp({
  initialUrl,
  services = createFakeServices(),
  ...accountOptions
}: RenderOptions & Parameters<typeof signInFakePhone>[1] = {}) {
  const account = await signInFakePhone(services, accountOptions);
  return { ...account, ...(await launchApp({ initialUrl, services })) };
}
