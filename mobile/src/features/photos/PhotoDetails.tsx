import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Badge } from '@/design/components/Badge';
import { Column, Row } from '@/design/components/Layout';
import type { WeightEntry } from '@/domain/entities';
import type { Photo } from '@/domain/photos';
import { getPhotoStatus } from '@/domain/photos';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useNearestWeightEntry } from '@/queries/photos';
import { useProfile } from '@/queries/profile';
import { PHOTO_STATUS_STYLES } from './photoStatusStyles';
import { UploadFailureBanner } from './UploadFailureBanner';

export function PhotoDetails({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation('photos');
  const { formatDate, formatWeight, timeZone } = useLocale();
  const { weightUnit } = useProfile();
  const { data: weightEntry } = useNearestWeightEntry(photo.takenAt);
  const status = getPhotoStatus(photo);

  function describeWeight({ measuredAt, weightKg }: WeightEntry): string {
    const date = toLocalDate(measuredAt, timeZone);
    const weight = formatWeight(weightKg, weightUnit);
    if (date === toLocalDate(photo.takenAt, timeZone)) return weight;
    return t('viewer.weightOnDate', { weight, date: formatDate(date, 'shortDayMonth') });
  }

  return (
    <Column gap="md">
      {photo.caption !== null && <AppText align="center">{photo.caption}</AppText>}
      <Row gap="sm" justify="center" wrap>
        {weightEntry && <Badge icon={Weight} label={describeWeight(weightEntry)} />}
        <Badge {...PHOTO_STATUS_STYLES[status]} label={t(`statuses.${status}`)} />
      </Row>
      <UploadFailureBanner photos={[photo]} />
    </Column>
  );
}
