import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../theme';
import { CONTROL_HEIGHT, durationsMs, radii, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

// Clears the tab bar with its raised button, and a form's Save.
const BOTTOM_OFFSET = 84;

export function Toast({ message, action, onClose }: ToastOptions & { onClose: () => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  const content = (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(durationsMs.medium)}
        style={[styles.toast, !action && styles.passiveToast, { backgroundColor: colors.text }]}
      >
        <AppText variant="label" color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="label" color="background" style={styles.actionText}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
  // On iOS a modal screen covers the root view.
  if (Platform.OS !== 'ios') return content;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{content}</FullWindowOverlay>;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: 20,
    borderRadius: radii.control,
    boxShadow: '0 8px 24px rgba(11, 18, 32, 0.25)',
  },
  passiveToast: { maxWidth: '100%', alignSelf: 'center', pointerEvents: 'none' },
  message: { flexGrow: 1, paddingVertical: 14 },
  action: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingLeft: spacing.md },
  actionText: { textDecorationLine: 'underline' },
});
