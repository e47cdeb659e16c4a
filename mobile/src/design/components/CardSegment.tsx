import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { radii, spacing } from '../tokens';
import { Divider } from './Divider';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that adjacent rows form a card. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { paddingHorizontal: spacing.lg },
}));
