import type { ReactElement } from 'react';

import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/Skeleton';
import { RADII } from '../../../theme/metrics';

export function HistorySkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={86} borderRadius={RADII.card} />
      <SkeletonBlock width={110} height={16} />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock width={110} height={16} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
