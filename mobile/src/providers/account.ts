import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '@/design/useRequiredContext';
import type { AccountManager, AccountState } from './accountManager';
import type { Account } from './openAccount';

export const AccountManagerContext = createContext<AccountManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useAccountManager(): AccountManager {
  return useRequiredContext(AccountManagerContext, 'AccountManagerContext');
}

export function useAccountState(): AccountState {
  const { state } = useAccountManager();
  return useSyncExternalStore(state.subscribe, state.getValue);
}

/** Available below `SignedInProvider`. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
