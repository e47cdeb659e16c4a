import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '../theme';
import { MIN_TARGET_SIZE, spacing } from '../tokens';
import { useIsLargeText } from '../useIsLargeText';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  accent?: Accent;
  /** Replaces the chevron of a pressable row; `false` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Drops the vertical padding, for a row inside a card that has its own. */
  isFlush?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  accent,
  trailing,
  onPress,
  isFlush,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <Row gap="md" style={isFlush ? styles.flushRow : styles.row}>
      {icon && !isLargeText && <IconTile icon={icon} accent={accent} />}
      <Column fill>
        <AppText variant="bodyStrong" color={accent === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Chevron />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.md },
  flushRow: { minHeight: MIN_TARGET_SIZE },
});
