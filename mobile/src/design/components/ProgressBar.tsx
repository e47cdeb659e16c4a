import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { radii } from '../tokens';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
