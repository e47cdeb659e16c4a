import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '../theme';
import { spacing } from '../tokens';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { TitledMessage } from './TitledMessage';

interface Props {
  title: string;
  message: string;
  icon?: LucideIcon;
  accent?: Accent;
  /** A drawing of the feature's own, instead of `icon`. */
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, accent, illustration, children }: Props): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      {icon ? <Illustration icon={icon} accent={accent} /> : illustration}
      <TitledMessage title={title} message={message} />
      {children !== undefined && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  actions: { minWidth: 200, paddingTop: spacing.xs, maxWidth: '100%' },
});
