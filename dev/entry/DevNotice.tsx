import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { createObservable } from '@/sync/observable';

const NOTICE_DURATION_MS = 30_000;

const notice = createObservable<string | null>(null);
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showCodeNotice(email: string, code: string | null): void {
  notice.setValue(`Development mail to ${email}: ${code ?? 'no code'}`);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => notice.setValue(null), NOTICE_DURATION_MS);
}

export function DevNotice(): ReactNode {
  const message = useSyncExternalStore(notice.subscribe, notice.getValue);
  if (message === null) return null;
  return (
    <Text onPress={() => notice.setValue(null)} style={styles.notice}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: 60,
    right: 12,
    maxWidth: '70%',
    padding: 12,
    borderRadius: 12,
    backgroundColor: '#FDE047',
    color: '#0F172A',
    fontWeight: '600',
  },
});
