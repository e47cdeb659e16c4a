import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Footnote } from '@/design/components/Footnote';
import { Column } from '@/design/components/Layout';
import { spacing } from '@/design/tokens';
import { useSyncSummary } from './useSyncSummary';

/** Says in words what the icon of `SyncStatusButton` means. */
export function SyncIndicator(): ReactNode {
  const { icon, title } = useSyncSummary();
  return (
    <Column align="center" style={styles.indicator}>
      <Footnote icon={icon} text={title} />
    </Column>
  );
}

const styles = StyleSheet.create({ indicator: { paddingTop: spacing.xl, paddingHorizontal: spacing.sm } });
