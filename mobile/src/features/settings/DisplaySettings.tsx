import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Section } from '@/design/components/Section';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS, type Preferences } from '@/domain/preferences';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation('settings');
  const { preferences, updatePreferences } = usePreferences();
  const showWriteError = useWriteErrorToast();
  const savePreferences = (changes: Partial<Preferences>): void =>
    void updatePreferences(changes).catch(showWriteError);
  return (
    <Section title={t('display')}>
      <Card>
        <AppText variant="bodyStrong">{t('language')}</AppText>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => savePreferences({ language })}
        />
        <AppText variant="bodyStrong">{t('appearance')}</AppText>
        <SegmentedControl
          label={t('appearance')}
          options={APPEARANCE_OPTIONS.map((value) => ({ value, label: t(`appearances.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => savePreferences({ appearance })}
        />
      </Card>
    </Section>
  );
}
