import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '@/design/components/OfferCard';
import type { Milestone } from './useMilestone';

export function MilestoneOffer({ milestone }: { milestone: Milestone }): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'milestone.offer' });
  return (
    <OfferCard
      icon={Flag}
      accent="photo"
      title={t('title', { percent: milestone.percent })}
      message={t('message')}
      acceptAction={{ label: t('accept'), onPress: milestone.share }}
      declineAction={{ label: t('dismiss'), onPress: milestone.dismissOffer }}
    />
  );
}
