import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { IconTile } from '@/design/components/IconTile';
import { Column } from '@/design/components/Layout';
import type { Accent } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useIsShortScreen } from '@/design/useIsShortScreen';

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
