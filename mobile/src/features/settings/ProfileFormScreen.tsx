import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/design/components/ToastProvider';
import { toDisplayWeight } from '@/domain/units';
import { useProfile, useUpdateProfile } from '@/queries/profile';
import { FormScreen, type ActionResult } from '../forms/FormScreen';
import { ProfileFields, useProfileForm, type ProfileFormOutput } from './ProfileFields';

export function ProfileFormScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const [profile] = useState(useProfile());
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useProfileForm(profile);

  async function saveProfile({ startWeightKg, ...values }: ProfileFormOutput): Promise<ActionResult> {
    // Switching the unit rounds the displayed start weight, which must not change the stored one.
    const isStartWeightUnchanged =
      startWeightKg !== null &&
      profile.startWeightKg !== null &&
      toDisplayWeight(startWeightKg, values.weightUnit) ===
        toDisplayWeight(profile.startWeightKg, values.weightUnit);
    await updateProfile(isStartWeightUnchanged ? values : { ...values, startWeightKg });
    showToast({ message: t('profile.saved') });
    return 'completed';
  }

  return (
    <FormScreen title={t('profile.title')} form={form} onSave={saveProfile}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
