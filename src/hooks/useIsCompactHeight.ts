import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT = 700;

/** True where decoration must shrink so that a screen's content stays in view. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT_LIMIT;
}
