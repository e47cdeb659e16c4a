import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AccountProvider } from './AccountProvider';
import { LocaleProvider } from './LocaleProvider';
import { PreferencesProvider } from './PreferencesProvider';
import { ServicesContext, type Services } from './services';

/** Sits above the router, so that its error boundary still has the theme and the language. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  return (
    <ServicesContext value={services}>
      <AccountProvider>
        <PreferencesProvider>
          <LocaleProvider>
            <InputProviders>{children}</InputProviders>
          </LocaleProvider>
        </PreferencesProvider>
      </AccountProvider>
    </ServicesContext>
  );
}

/** A component of its own, so that these libraries load while the account is already opening. */
function InputProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
