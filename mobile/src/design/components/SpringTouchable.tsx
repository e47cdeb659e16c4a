import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { durationsMs } from '../tokens';
import type { TouchableProps } from './Touchable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const SPRING_CONFIG = { duration: durationsMs.short, dampingRatio: 0.7 };

/** Shrinks with a spring while pressed; for buttons and cards. */
export function SpringTouchable({
  label,
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
