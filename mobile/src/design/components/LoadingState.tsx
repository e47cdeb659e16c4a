import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { radii, spacing } from '../tokens';
import { Column, Row } from './Layout';
import { Spinner } from './Spinner';

/** Most queries finish sooner, and a placeholder would only flicker. */
const PLACEHOLDER_DELAY_MS = 200;
const ROW_OPACITIES = [1, 0.7, 0.4];

export function LoadingState(): ReactNode {
  const styles = useStyles();
  const [isPlaceholderVisible, setIsPlaceholderVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsPlaceholderVisible(true), PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isPlaceholderVisible && (
        <>
          {ROW_OPACITIES.map((opacity) => (
            <Row key={opacity} gap="md" style={{ opacity }}>
              <View style={styles.tile} />
              <Column fill gap="sm">
                <View style={[styles.line, styles.titleLine]} />
                <View style={styles.line} />
              </Column>
            </Row>
          ))}
          <Spinner />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  tile: { width: 40, height: 40, borderRadius: radii.md, backgroundColor: colors.divider },
  line: { width: '45%', height: 10, borderRadius: radii.pill, backgroundColor: colors.divider },
  titleLine: { width: '80%', height: 14 },
}));
