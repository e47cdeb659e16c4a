import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStylesHook, useTheme } from '../theme';
import { durationsMs, MAX_GRID_FONT_SCALE, spacing } from '../tokens';
import { useResettableState } from '../useResettableState';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 88;
/** A released row settles on the side that its velocity would reach in this time. */
const PROJECTION_SECONDS = 0.1;
const TIMING_CONFIG = { duration: durationsMs.short };

/**
 * A swipe to the left reveals Delete. Screen readers get Delete as an action of the row. The gesture library's
 * own Swipeable mounts three gestures and its actions with every row, which doubles the time to mount a list.
 */
export function SwipeableRow({ label, onPress, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);
  // A virtualised list reuses this row for another entry, which must not appear swiped.
  const [isSwiped, setIsSwiped] = useResettableState<boolean>(label);

  useEffect(() => {
    if (isSwiped) return () => offset.set(withTiming(0, TIMING_CONFIG));
  }, [isSwiped, offset]);

  const pan = usePanGesture({
    activeOffsetX: [-10, 10],
    failOffsetY: [-10, 10],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiped, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -ACTION_WIDTH, 0));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const staysOpen = offset.get() + velocityX * PROJECTION_SECONDS < -ACTION_WIDTH / 2;
      if (staysOpen) offset.set(withTiming(-ACTION_WIDTH, TIMING_CONFIG));
      else scheduleOnRN(setIsSwiped, false);
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.track, offsetStyle]}>
        <Touchable
          label={label}
          disabled={isSwiped === true}
          onPress={onPress}
          accessibilityActions={[{ name: 'delete', label: t('delete') }]}
          onAccessibilityAction={() => onDelete()}
          style={styles.row}
        >
          {children}
        </Touchable>
        {isSwiped && <SwipeActions onClose={() => setIsSwiped(false)} onDelete={onDelete} />}
      </Animated.View>
    </GestureDetector>
  );
}

function SwipeActions({ onClose, onDelete }: { onClose: () => void; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Touchable
        label={t('delete')}
        onPress={() => {
          onClose();
          onDelete();
        }}
        style={styles.deleteAction}
      >
        <Trash size={20} color={colors.error} />
        <AppText variant="small" color="error" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {t('delete')}
        </AppText>
      </Touchable>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The track is wider than the list, because Android delivers no touch outside a parent's bounds.
  track: { marginRight: -ACTION_WIDTH, paddingRight: ACTION_WIDTH },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  deleteAction: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorTint,
  },
}));
