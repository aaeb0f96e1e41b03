import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** Returns true on a small phone, or when large text leaves as little room as one. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
