import { range } from 'd3-array';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/design/components/AppText';
import { createStylesHook, useTheme } from '@/design/theme';
import { durationsMs, radii } from '@/design/tokens';
import { useServices } from '@/providers/services';

interface Props {
  value: number;
  valueText: string;
  min: number;
  max: number;
  /** Where the gesture has moved the scale. The owner sets it to null, which makes the scale follow `value`. */
  dragPosition: SharedValue<number | null>;
  onChange: (value: number) => void;
}

const TICKS_PER_UNIT = 10;
const TICK_SPACING = 10;
const UNIT_WIDTH = TICKS_PER_UNIT * TICK_SPACING;
const MOUNTED_UNITS_PER_SIDE = 5;
const TICK_HEIGHTS = [24, 16, 16, 16, 16, 34, 16, 16, 16, 16];
const TICK_PATH = TICK_HEIGHTS.map((height, index) => `M${index * TICK_SPACING + 1} 10v${height}`).join('');

function roundToTick(position: number): number {
  'worklet';
  return Math.round(position * TICKS_PER_UNIT) / TICKS_PER_UNIT;
}

export function WeightRuler({ value, valueText, min, max, dragPosition, onChange }: Props): ReactNode {
  const { t } = useTranslation('weight');
  const styles = useStyles();
  const { haptics } = useServices();

  function reportTick(tick: number): void {
    haptics.playSelection();
    onChange(tick);
  }

  function stepValue(tickCount: number): void {
    dragPosition.set(null);
    onChange(clamp(roundToTick(value + tickCount / TICKS_PER_UNIT), min, max));
  }

  const pan = usePanGesture({
    activeOffsetX: [-4, 4],
    onUpdate: ({ changeX }) => {
      'worklet';
      dragPosition.set(clamp((dragPosition.get() ?? value) - changeX / UNIT_WIDTH, min, max));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      if (dragPosition.get() === null) return;
      dragPosition.set(
        withDecay(
          { velocity: -velocityX / UNIT_WIDTH, deceleration: 0.99, clamp: [min, max] },
          (isFinished) => {
            if (isFinished)
              dragPosition.set(
                withTiming(roundToTick(dragPosition.get() ?? value), { duration: durationsMs.short }),
              );
          },
        ),
      );
    },
  });

  useAnimatedReaction(
    () => {
      const position = dragPosition.get();
      return position === null ? null : roundToTick(position);
    },
    (tick, previousTick) => {
      if (tick !== null && tick !== previousTick) scheduleOnRN(reportTick, tick);
    },
  );

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(dragPosition.get() ?? value) * UNIT_WIDTH }],
  }));
  const centerUnit = Math.round(value);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('ruler')}
        // The native accessibility value takes integers only.
        aria-valuemin={Math.floor(min)}
        aria-valuemax={Math.ceil(max)}
        aria-valuenow={centerUnit}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.ruler}
      >
        <Animated.View style={[styles.scale, scaleStyle]}>
          {range(centerUnit - MOUNTED_UNITS_PER_SIDE, centerUnit + MOUNTED_UNITS_PER_SIDE + 1).map((unit) => (
            <RulerUnit key={unit} unit={unit} />
          ))}
        </Animated.View>
        <EdgeFade />
        <View style={styles.indicator} />
      </View>
    </GestureDetector>
  );
}

function RulerUnit({ unit }: { unit: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.unit, { left: (unit - 0.5) * UNIT_WIDTH - 1 }]}>
      <Svg width={UNIT_WIDTH} height={56}>
        <Path d={TICK_PATH} stroke={colors.outline} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
      <AppText variant="captionStrong" color="secondaryText" align="center" allowFontScaling={false}>
        {unit}
      </AppText>
    </View>
  );
}

function EdgeFade(): ReactNode {
  const { surface } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <LinearGradient id={gradientId}>
        <Stop offset={0} stopColor={surface} />
        <Stop offset={0.25} stopColor={surface} stopOpacity={0} />
        <Stop offset={0.75} stopColor={surface} stopOpacity={0} />
        <Stop offset={1} stopColor={surface} />
      </LinearGradient>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ruler: { height: 76, alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' },
  scale: { position: 'absolute', left: '50%' },
  unit: { position: 'absolute', width: UNIT_WIDTH },
  indicator: { width: 4, height: 54, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
