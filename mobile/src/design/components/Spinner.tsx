import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { spacing } from '../tokens';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}

      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { padding: spacing.lg } });
