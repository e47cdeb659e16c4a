import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/group';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { GroupLoader } from './GroupLoader';
import { groupNameSchema } from './groupNameSchema';
import { useDescribeGroupError } from './useDescribeGroupError';
import { useSubmitRequest } from './useSubmitRequest';

export function RenameGroupScreen(): ReactNode {
  return <GroupLoader>{(group) => <RenameForm name={group.name} />}</GroupLoader>;
}

function RenameForm({ name }: { name: string }): ReactNode {
  const { t } = useTranslation('group');
  const submitRequest = useSubmitRequest();
  const form = useForm({
    resolver: valibotResolver(v.object({ name: groupNameSchema })),
    defaultValues: { name },
  });
  return (
    <FormScreen
      title={t('rename')}
      form={form}
      onSave={(body) => submitRequest((groupApi) => groupApi.renameGroup(body))}
      describeError={useDescribeGroupError()}
    >
      <Card>
        <FormTextField
          autoFocus
          control={form.control}
          name="name"
          label={t('nameLabel')}
          maxLength={MAX_GROUP_NAME_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
