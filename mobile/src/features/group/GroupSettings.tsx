import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/design/components/Section';
import { SharingSwitch } from './SharingSwitch';

/** The group's section of the Settings screen. */
export function GroupSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('tabs.group')}>
      <SharingSwitch />
    </Section>
  );
}
