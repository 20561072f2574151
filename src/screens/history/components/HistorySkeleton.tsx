import type { ReactElement } from 'react';

import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/Skeleton';
import { useFontScale } from '../../../hooks/useFontScale';
import { RADII } from '../../../theme/metrics';

export function HistorySkeleton(): ReactElement {
  const fontScale = useFontScale();
  return (
    <Skeleton>
      <SkeletonBlock height={54 + 32 * fontScale} borderRadius={RADII.card} />
      <SkeletonBlock width={110} height={16 * fontScale} />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock width={110} height={16 * fontScale} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
