import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/typography';

/** Returns the factor by which body text is enlarged, for a layout that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
