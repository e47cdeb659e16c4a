import type { ReactNode } from 'react';
import { useServices } from '@/providers/services';
import { useAddPasskey } from '@/queries/credentials';
import { PasskeyChangeForm } from './PasskeyChangeForm';

export function AddPasskeyScreen(): ReactNode {
  return (
    <PasskeyChangeForm
      change="add"
      deviceName={useServices().deviceName}
      onSubmit={useAddPasskey().mutateAsync}
    />
  );
}
