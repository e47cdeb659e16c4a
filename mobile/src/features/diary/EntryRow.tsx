import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Column, Row } from '@/design/components/Layout';
import { SwipeableRow } from '@/design/components/SwipeableRow';
import type { Timestamp } from '@/domain/dates';
import { toLocalDate } from '@/domain/timeZones';
import { joinLabels } from '@/i18n/joinLabels';
import { formatDayLabel } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';

interface Props {
  timestamp: Timestamp;
  details: (string | null)[];
  value: string;
  valueCaption: string | null;
  onPress: () => void;
  onDelete: () => void;
}

export function EntryRow({ timestamp, details, value, valueCaption, onPress, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const title = formatDayLabel(toLocalDate(timestamp, locale.timeZone), 'weekdayDayMonth', locale, t);
  const subtitle = joinLabels([locale.formatTime(timestamp), ...details]);
  return (
    <SwipeableRow
      label={joinLabels([title, subtitle, value, valueCaption], ', ')}
      onPress={onPress}
      onDelete={onDelete}
    >
      <Row gap="md" align="flex-start">
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        </Column>
        <Column style={styles.values}>
          <AppText variant="bodyStrong" align="right" tabular>
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="right" tabular numberOfLines={1}>
            {valueCaption}
          </AppText>
        </Column>
      </Row>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({ values: { maxWidth: '40%' } });
