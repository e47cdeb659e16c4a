import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { textStyles } from '@/design/tokens';
import { toDisplayWeight } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';
import { useProfile } from '@/queries/profile';

export function WeightFigure({ weightKg }: { weightKg: number }): ReactNode {
  const { formatDecimal } = useLocale();
  const { weightUnit } = useProfile();
  return (
    <AppText variant="figure">
      {formatDecimal(toDisplayWeight(weightKg, weightUnit))}{' '}
      <AppText variant="bodyStrong" color="secondaryText" style={styles.unit}>
        {weightUnit}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ unit: { letterSpacing: 0, lineHeight: textStyles.figure.lineHeight } });
