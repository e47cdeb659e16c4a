import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** True where decoration would push a screen's fields or buttons out of view. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
