import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/Skeleton';
import { useFontScale } from '../../../hooks/useFontScale';
import { SPACING } from '../../../theme/metrics';

export function HistorySkeleton(): ReactElement {
  const fontScale = useFontScale();
  return (
    <Skeleton>
      <Card style={[styles.summary, { height: 54 + 32 * fontScale }]}>
        <SkeletonBlock width={70} height={14 * fontScale} />
        <SkeletonBlock width={120} height={32} />
      </Card>
      <SkeletonBlock width={110} height={16 * fontScale} />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock width={110} height={16 * fontScale} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', gap: SPACING.sm },
});
