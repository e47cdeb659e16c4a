import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Layout';
import { InjectionDot } from './InjectionDot';

export function InjectionLegend({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('checkIns');
  return (
    <Row aria-hidden gap="xs" style={style}>
      <InjectionDot />
      <AppText variant="caption" color="secondaryText">
        {t('calendar.injection')}
      </AppText>
    </Row>
  );
}
