import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { IconTile } from '@/design/components/IconTile';
import { Column, Row } from '@/design/components/Layout';
import { PillButton } from '@/design/components/PillButton';
import type { Milestone } from './useMilestone';

export function MilestoneOffer({ milestone }: { milestone: Milestone }): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'milestone.offer' });
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Flag} accent="photo" />
        <Column fill>
          <AppText variant="bodyStrong">{t('title', { percent: milestone.percent })}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('message')}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="sm" justify="flex-end">
        <Button variant="text" label={t('dismiss')} onPress={milestone.dismissOffer} />
        <PillButton label={t('accept')} onPress={milestone.share} />
      </Row>
    </Card>
  );
}
