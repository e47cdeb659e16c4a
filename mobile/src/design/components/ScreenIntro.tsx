import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '../theme';
import { spacing } from '../tokens';
import { useIsShortScreen } from '../useIsShortScreen';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Layout';

interface Props {
  icon: LucideIcon;
  accent?: Accent;
  title: string;
  message: string;
}

/** The large title and the explanation at the top of a screen that has one task. */
export function ScreenIntro({ icon, accent, title, message }: Props): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap="md" style={styles.intro}>
      {!isShortScreen && <IconTile icon={icon} accent={accent} size={56} />}
      <Column gap="xs">
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm } });
