import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/design/components/IconButton';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import type { TextFieldProps } from '@/design/components/TextField';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/credentials';
import type { CredentialMethod } from '@/domain/credentials';
import type { FieldProps } from '../forms/fieldProps';
import { FormTextField } from '../forms/FormTextField';

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output, string> &
  Pick<TextFieldProps, 'label' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing'>;

export function EmailField<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactNode {
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      returnKeyType="next"
      textContentType="username"
      {...props}
    />
  );
}

/** `isNew` has the password manager suggest a password, and states the rule. */
export function PasswordField<Input extends FieldValues, Output>({
  isNew = false,
  ...props
}: Props<Input, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      hint={isNew ? t('fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      messageValues={{ minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH }}
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          icon={isVisible ? EyeOff : Eye}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function MethodField<Input extends FieldValues, Output>({
  control,
  name,
}: FieldProps<Input, Output, CredentialMethod>): ReactNode {
  const { t } = useTranslation('account');
  const { value, onChange } = useController({ control, name }).field;
  const options = [
    { value: 'password', label: t('fields.withPassword') },
    { value: 'passkey', label: t('fields.withPasskey') },
  ];
  return <SegmentedControl label={t('fields.method')} options={options} value={value} onChange={onChange} />;
}
