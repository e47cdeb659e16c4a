import { createContext, useEffect, type ReactNode } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import { useResettableState } from '../useResettableState';
import { Toast, type ToastOptions } from './Toast';

type ShowToast = (options: ToastOptions) => void;

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 7000;

const ToastContext = createContext<ShowToast | null>(null);

/** A change of `resetKey` removes the visible toast. */
export function ToastProvider({ resetKey, children }: { resetKey: string; children: ReactNode }): ReactNode {
  const [toast, setToast] = useResettableState<ToastOptions>(resetKey);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
