import { createContext, useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRequiredContext } from '../useRequiredContext';
import { useResettableState } from '../useResettableState';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

/** Resolves to false when the dialog is cancelled, dismissed or replaced. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** A change of `resetKey` closes the open dialog. */
export function ConfirmProvider({
  resetKey,
  children,
}: {
  resetKey: string;
  children: ReactNode;
}): ReactNode {
  const [request, setRequest] = useResettableState<ConfirmRequest>(resetKey);

  useEffect(() => () => request?.resolve(false), [request]);

  function confirm(options: ConfirmOptions): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.options} onClose={closeDialog} />}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
