import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Illustration } from '@/design/components/Illustration';
import { Column } from '@/design/components/Layout';
import { spacing } from '@/design/tokens';

/** An illustration with a title at the top of a screen that has more content below. */
export function Introduction({
  icon,
  title,
  message,
}: {
  icon: LucideIcon;
  title: string;
  message: string;
}): ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      <Illustration icon={icon} />
      <AppText role="heading" variant="cardTitle" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.sm } });
