import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { confirmationSchema } from '@/domain/formSchemas';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/group';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { groupNameSchema } from './groupNameSchema';
import { RulesField } from './RulesField';
import { useDescribeGroupError } from './useDescribeGroupError';
import { useSubmitRequest } from './useSubmitRequest';

export function CreateGroupScreen(): ReactNode {
  const { t } = useTranslation('group');
  const submitRequest = useSubmitRequest();
  const form = useForm({
    resolver: valibotResolver(v.object({ name: groupNameSchema, acceptsRules: confirmationSchema })),
    defaultValues: { name: '', acceptsRules: false },
  });
  return (
    <FormScreen
      title={t('create.title')}
      saveLabel={t('create.submit')}
      form={form}
      onSave={(body) => submitRequest((groupApi) => groupApi.createGroup(body))}
      describeError={useDescribeGroupError()}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('nameLabel')}
          maxLength={MAX_GROUP_NAME_LENGTH}
        />
      </Card>
      <RulesField control={form.control} name="acceptsRules" />
    </FormScreen>
  );
}
