import { valibotResolver } from '@hookform/resolvers/valibot';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ListRow } from '@/design/components/ListRow';
import { reauthenticationSchema } from '@/domain/credentials';
import { INITIAL_REAUTHENTICATION, ReauthenticatedForm } from './ReauthenticatedForm';

const passkeyChangeSchema = v.object({ reauthentication: reauthenticationSchema });

interface Props {
  change: 'add' | 'remove';
  deviceName: string;
  onSubmit: (values: v.InferOutput<typeof passkeyChangeSchema>) => Promise<void>;
}

export function PasskeyChangeForm({ change, deviceName, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('account');
  const form = useForm({
    resolver: valibotResolver(passkeyChangeSchema),
    defaultValues: { reauthentication: INITIAL_REAUTHENTICATION },
  });
  return (
    <ReauthenticatedForm
      title={t(`passkeys.${change}`)}
      saveLabel={t(`passkeys.${change}`)}
      form={form}
      onSubmit={onSubmit}
      successMessage={t(`passkeys.${change}Success`)}
    >
      <ListRow
        isFlush
        icon={FingerprintPattern}
        accent="checkIn"
        title={deviceName}
        subtitle={t(`passkeys.${change}Hint`)}
      />
    </ReauthenticatedForm>
  );
}
