import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '@/design/components/Illustration';
import { Column } from '@/design/components/Layout';
import { TitledMessage } from '@/design/components/TitledMessage';
import { spacing } from '@/design/tokens';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** An illustration with a title at the top of a screen that has more content below. */
export function Introduction({ icon, title, message }: Props): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <Illustration icon={icon} />
      <TitledMessage title={title} message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.sm } });
