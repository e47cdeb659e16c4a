import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { confirmationSchema, createRequiredTextInputSchema } from '@/domain/formSchemas';
import { inviteCodeSchema, MAX_GROUP_NAME_LENGTH } from '@/domain/group';
import { useGroupMutation, type GroupRequest } from '@/queries/group';
import { FormScreen, type ActionResult } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { GroupLoader } from './GroupLoader';
import { RulesField } from './RulesField';
import { useDescribeGroupError } from './useDescribeGroupError';

const nameSchema = createRequiredTextInputSchema(MAX_GROUP_NAME_LENGTH);

export function CreateGroupScreen(): ReactNode {
  const { t } = useTranslation('group');
  const submitRequest = useSubmitRequest();
  const form = useForm({
    resolver: valibotResolver(v.object({ name: nameSchema, acceptsRules: confirmationSchema })),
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

export function RenameGroupScreen(): ReactNode {
  return <GroupLoader>{(group) => <RenameForm name={group.name} />}</GroupLoader>;
}

function RenameForm({ name }: { name: string }): ReactNode {
  const { t } = useTranslation('group');
  const submitRequest = useSubmitRequest();
  const form = useForm({
    resolver: valibotResolver(v.object({ name: nameSchema })),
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

function useSubmitRequest(): (request: GroupRequest) => Promise<ActionResult> {
  const { mutateAsync } = useGroupMutation();
  return (request) => mutateAsync(request).then(() => 'completed');
}
