import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { createStylesHook } from '../theme';
import { durationsMs } from '../tokens';

interface Props {
  label: string;
  justify: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
}

/** Shows `children` above every screen. A tap outside, Android's back button and VoiceOver's escape dismiss it. */
export function ModalOverlay({ label, justify, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <View onAccessibilityEscape={onDismiss} style={[StyleSheet.absoluteFill, { justifyContent: justify }]}>
      <Animated.View entering={FadeIn.duration(durationsMs.short)} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
      </Animated.View>
      {children}
    </View>
  );
  // iOS cannot present a Modal from the root while a modal screen is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({ scrim: { flex: 1, backgroundColor: colors.scrim } }));
