import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccountContext, AccountManagerContext } from './account';
import { createAccountManager } from './accountManager';
import type { Account } from './openAccount';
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

/** Provides `account` and its own query client. */
export function SignedInProvider({ account, children }: PropsWithChildren<{ account: Account }>): ReactNode {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
