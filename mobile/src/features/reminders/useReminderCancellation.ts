import { useEffect } from 'react';
import { useAccountState } from '@/providers/account';
import { useServices } from '@/providers/services';

/** Cancels all reminders while nobody is signed in. */
export function useReminderCancellation(): void {
  const { notifications } = useServices();
  const isSignedOut = useAccountState().status === 'signedOut';
  useEffect(() => {
    if (isSignedOut) void notifications.cancelAll();
  }, [isSignedOut, notifications]);
}
