import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '../theme';
import { spacing } from '../tokens';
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
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, accent, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} accent={accent} />}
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

const styles = StyleSheet.create({ row: { minHeight: 56, paddingVertical: spacing.md } });
