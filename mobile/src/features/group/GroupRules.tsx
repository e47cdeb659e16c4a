import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';

const RULES = [
  { name: 'respect', icon: HeartHandshake, accent: 'injection' },
  { name: 'privacy', icon: Lock, accent: 'checkIn' },
  { name: 'advice', icon: Stethoscope, accent: 'primary' },
] as const;

export function GroupRules(): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'rules' });
  return (
    <Section title={t('title')}>
      <ListCard>
        {RULES.map(({ name, icon, accent }) => (
          <ListRow
            key={name}
            icon={icon}
            accent={accent}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.text`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
