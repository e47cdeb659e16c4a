import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { ModalOverlay } from '@/design/components/ModalOverlay';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useServices } from '@/providers/services';
import { SignOutButton } from '../account/SignOutButton';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation('appLock');
  const { deviceLock } = useServices();
  const unlocking = useMutation({
    // Removing the device code takes that code, so a phone without one must not lock its owner out.
    mutationFn: async () => !(await deviceLock.isEnrolled()) || deviceLock.authenticate(t('unlockPrompt')),
    onSuccess(isAuthenticated) {
      if (isAuthenticated) onUnlock();
    },
  });
  const { mutate: requestUnlock } = unlocking;

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  return (
    <ModalOverlay label={t('locked.title')} justify="center" onDismiss={() => undefined}>
      <View style={StyleSheet.absoluteFill}>
        <ScrollScreen footer={<SignOutButton />}>
          <EmptyState icon={LockKeyhole} title={t('locked.title')} message={t('locked.message')}>
            <Button
              label={t('locked.unlock')}
              loading={unlocking.isPending}
              onPress={() => requestUnlock()}
            />
          </EmptyState>
        </ScrollScreen>
      </View>
    </ModalOverlay>
  );
}
