import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/design/components/IconButton';
import { durationsMs, spacing } from '@/design/tokens';
import type { Photo } from '@/domain/photos';
import { getPhotoFileName } from '@/domain/photos';
import { PhotoImage } from './PhotoImage';

interface Props {
  photos: Photo[];
  index: number;
  label: string;
  onIndexChange: (index: number) => void;
}

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
/** A swipe turns the page if it would pass the middle after this time at its final velocity. */
const SWIPE_PROJECTION_SECONDS = 0.3;
const TIMING = { duration: durationsMs.medium };

/** Limits the offset of a zoomed page, so that its edge never moves into the view. */
function clampOffset(offset: number, pageSize: number, scale: number): number {
  'worklet';
  const maxOffset = (pageSize * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** A swipe turns the page. A pinch or double tap zooms, and a drag then moves the photo. */
export function PhotoPager({ photos, index, label, onIndexChange }: Props): ReactNode {
  const { t } = useTranslation('photos');
  const { width } = useWindowDimensions();
  const height = useSharedValue(0);
  /** In pages; fractional during a swipe. */
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const lastIndex = photos.length - 1;

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    scale.set(1);
  }, [index, position, scale]);

  const toggleZoom = (): void => {
    'worklet';
    offsetX.set(withTiming(0, TIMING));
    offsetY.set(withTiming(0, TIMING));
    scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, TIMING));
  };

  const doubleTap = useTapGesture({ numberOfTaps: 2, maxDistance: 20, onActivate: toggleZoom });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height.get(), scale.get()));
      if (scale.get() === 1 && numberOfPointers === 1)
        position.set(clamp(position.get() - changeX / width, 0, lastIndex));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      if (position.get() === index) return;
      const projectedIndex = Math.round(position.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / width);
      const nextIndex =
        scale.get() > 1
          ? index
          : clamp(projectedIndex, Math.max(index - 1, 0), Math.min(index + 1, lastIndex));
      position.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height.get(), scale.get()) },
      { scale: scale.get() },
    ],
  }));

  const firstMountedIndex = Math.max(index - 1, 0);
  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, trackStyle]}>
              {photos.slice(firstMountedIndex, index + 2).map((photo, offset) => (
                <View
                  key={getPhotoFileName(photo)}
                  style={[styles.page, { left: (firstMountedIndex + offset) * width, width }]}
                >
                  <PhotoImage photo={photo} size="full" contentFit="contain" />
                </View>
              ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton label={t('viewer.zoom')} icon={ZoomIn} onPress={toggleZoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0 },
  zoomButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
