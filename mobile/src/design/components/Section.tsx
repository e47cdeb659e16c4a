import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens';
import { AppText } from './AppText';
import { Column } from './Layout';

/** A small heading above a card or a group of rows. */
export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="captionStrong" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs } });
