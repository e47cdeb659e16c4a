import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalSettings(): ReactNode {
  const { t } = useTranslation('legal');
  const router = useRouter();
  return (
    <Section title={t('settingsTitle')}>
      <ListCard>
        {LEGAL_DOCUMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            accent="checkIn"
            title={t(`${name}.title`)}
            onPress={() => router.navigate(`/legal/${name}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
