import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCredentials, useRemovePasskey } from '@/queries/credentials';
import { PasskeyChangeForm } from './PasskeyChangeForm';

export function RemovePasskeyScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { id } = useLocalSearchParams<{ id: string }>();
  const passkey = useCredentials().data?.passkeys.find((candidate) => candidate.id === id);
  return (
    <PasskeyChangeForm
      change="remove"
      deviceName={passkey?.deviceName ?? t('fields.passkey')}
      onSubmit={useRemovePasskey(id).mutateAsync}
    />
  );
}
