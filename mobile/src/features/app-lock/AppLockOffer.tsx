import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { IconTile } from '@/design/components/IconTile';
import { Column, Row } from '@/design/components/Layout';
import { PillButton } from '@/design/components/PillButton';
import { useIsAppLockEnabled, useSaveAppLockEnabled } from '@/queries/appLock';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';
import { useSetAppLock } from './useSetAppLock';

/** A card for Home that disappears for good with either answer. */
export function AppLockOffer(): ReactNode {
  const { t } = useTranslation('appLock');
  const { data: isEnabled } = useIsAppLockEnabled();
  const { mutate: saveEnabled } = useSaveAppLockEnabled();
  const setAppLock = useSetAppLock();
  const showWriteError = useWriteErrorToast();
  if (isEnabled !== null) return null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={LockKeyhole} />
        <Column fill>
          <AppText variant="bodyStrong">{t('offer.title')}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('offer.message')}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" justify="flex-end" wrap>
        <Button
          label={t('offer.decline')}
          variant="text"
          onPress={() => saveEnabled(false, { onError: showWriteError })}
        />
        <PillButton label={t('offer.accept')} onPress={() => setAppLock(true)} />
      </Row>
    </Card>
  );
}
