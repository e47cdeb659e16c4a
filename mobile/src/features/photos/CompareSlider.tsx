import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStylesHook, themes } from '@/design/theme';
import { MIN_TARGET_SIZE, radii } from '@/design/tokens';
import type { Photo } from '@/domain/photos';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 10;

/** Shows `leftPhoto` up to a draggable divider and `rightPhoto` beyond it. */
export function CompareSlider({ leftPhoto, rightPhoto }: { leftPhoto: Photo; rightPhoto: Photo }): ReactNode {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const width = useSharedValue(1);
  const percent = useSharedValue(INITIAL_PERCENT);
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_PERCENT);

  function stepDivider(actionName: string): void {
    const nextPercent = clamp(
      announcedPercent + (actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT),
      0,
      100,
    );
    percent.set(nextPercent);
    setAnnouncedPercent(nextPercent);
  }

  const pan = usePanGesture({
    activeOffsetX: [-4, 4],
    onUpdate: ({ x }) => {
      'worklet';
      percent.set(clamp((x / width.get()) * 100, 0, 100));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setAnnouncedPercent, Math.round(percent.get()));
    },
  });

  // The mask moves one way and its content the other, so dragging changes no layout.
  const maskStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() * width.get()) / 100 }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-percent.get() * width.get()) / 100 }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <PhotoFrame
        accessible
        role="slider"
        aria-label={t('compare.divider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercent}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => stepDivider(nativeEvent.actionName)}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.frame}
      >
        <PhotoImage photo={leftPhoto} size="full" />
        <Animated.View style={[StyleSheet.absoluteFill, styles.mask, maskStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <PhotoImage photo={rightPhoto} size="full" />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, maskStyle]}>
          <View style={styles.handle}>
            <ChevronsLeftRight size={22} color={themes.light.colors.text} />
          </View>
        </Animated.View>
      </PhotoFrame>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { width: '78%', alignSelf: 'center', borderRadius: radii.card },
  mask: { overflow: 'hidden', backgroundColor: colors.divider },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onHeader,
  },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onHeader,
  },
}));
