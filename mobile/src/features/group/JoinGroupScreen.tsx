import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { confirmationSchema } from '@/domain/formSchemas';
import { inviteCodeSchema } from '@/domain/group';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { RulesField } from './RulesField';
import { useDescribeGroupError } from './useDescribeGroupError';
import { useSubmitRequest } from './useSubmitRequest';

export function JoinGroupScreen(): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'join' });
  const submitRequest = useSubmitRequest();
  const form = useForm({
    resolver: valibotResolver(v.object({ inviteCode: inviteCodeSchema, acceptsRules: confirmationSchema })),
    defaultValues: { inviteCode: '', acceptsRules: false },
  });
  return (
    <FormScreen
      title={t('title')}
      saveLabel={t('submit')}
      form={form}
      onSave={(body) => submitRequest((groupApi) => groupApi.joinGroup(body))}
      describeError={useDescribeGroupError()}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="inviteCode"
          label={t('codeLabel')}
          hint={t('codeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <RulesField control={form.control} name="acceptsRules" />
    </FormScreen>
  );
}
