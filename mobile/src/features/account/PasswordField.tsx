import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/design/components/IconButton';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/credentials';
import { FormTextField } from '../forms/FormTextField';
import type { CredentialFieldProps } from './credentialFieldProps';

/** `isNew` has the password manager suggest a password, and states the rule. */
export function PasswordField<Input extends FieldValues, Output>({
  isNew = false,
  ...props
}: CredentialFieldProps<Input, Output> & { isNew?: boolean }): ReactNode {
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
