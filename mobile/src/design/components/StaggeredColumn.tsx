import { Children, isValidElement, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { durationsMs } from '../tokens';
import { Column } from './Layout';

const STAGGER_DELAY_MS = 30;

/** Fades its children in one after another. */
export function StaggeredColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="md">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Animated.View
            key={child.key}
            entering={FadeInDown.duration(durationsMs.medium).delay(index * STAGGER_DELAY_MS)}
          >
            {child}
          </Animated.View>
        ))}
    </Column>
  );
}
