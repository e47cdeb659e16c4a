import { useWindowDimensions } from 'react-native';
import { spacing } from './tokens';

/** The width inside a full-width card. Known before layout, so a chart draws in its first frame. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 4 * spacing.lg;
}
