import { useWindowDimensions } from 'react-native';

// Below this, a long word no longer fits between a row's icon and its trailing element.
const MIN_SCALED_WIDTH = 240;

/** Returns true when the system text size leaves room for only a few words on a line. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
