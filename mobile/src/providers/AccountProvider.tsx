import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccountContext, AccountManagerContext, useAccountState } from './account';
import { createAccountManager } from './accountManager';
import { createQueryClient } from './queryClient';
import { useServices } from './services';

/** Opens the stored account, and provides the query client of the signed-out screens. */
export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [manager] = useState(() => createAccountManager(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    void manager.start();
    return () => void manager.stop();
  }, [manager]);

  return (
    <AccountManagerContext value={manager}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountManagerContext>
  );
}

/** Provides the account and its own query client. Renders nothing while no account is open. */
export function SignedInProvider({ children }: PropsWithChildren): ReactNode {
  const state = useAccountState();
  if (state.status !== 'signedIn') return null;
  return (
    <AccountContext key={state.account.userId} value={state.account}>
      <QueryClientProvider client={state.account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
