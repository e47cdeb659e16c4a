import { Suspense, use, type ComponentType, type ReactNode } from 'react';
import { createApp } from '@/createApp';
import { startDemo } from './demoMode';
import { DevNotice } from './DevNotice';
import { createDevServices } from './devServices';

export function createDevApp(): ComponentType {
  const services = createDevServices();
  const demo = process.env.EXPO_PUBLIC_DEMO === '1' ? startDemo(services) : null;
  const App = createApp(demo?.services ?? services);

  function PreparedApp(): ReactNode {
    if (demo) use(demo.signIn);
    return <App />;
  }

  return function DevApp(): ReactNode {
    return (
      <Suspense>
        <PreparedApp />
        <DevNotice />
      </Suspense>
    );
  };
}
