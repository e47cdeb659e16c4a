import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';
import { durationsMs, spacing } from '../tokens';
import { ModalOverlay } from './ModalOverlay';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet of choices, open while it is rendered. Text fields belong on a screen. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay label={title} justify="flex-end" onDismiss={onClose}>
      <Animated.View entering={FadeInDown.duration(durationsMs.medium)} style={styles.sheet}>
        <ScreenHeader title={title} onClose={onClose} />
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook(({ colors, cardElevation }) => ({
  sheet: {
    ...cardElevation,
    maxHeight: '88%',
    paddingTop: spacing.sm,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
