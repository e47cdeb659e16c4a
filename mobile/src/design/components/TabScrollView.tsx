import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, tabContentStyle } from '../tokens';

/** A scrolling column of cards inside a tab. */
export function TabScrollView({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({ content: { ...tabContentStyle, flexGrow: 1, gap: spacing.md } });
