import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/Row';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/Skeleton';
import { useFontScale } from '../../../hooks/useFontScale';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';

export function HomeSkeleton(): ReactElement {
  const fontScale = useFontScale();
  return (
    <Skeleton>
      <Row gap="md" style={styles.header}>
        <SkeletonBlock width={48} height={48} borderRadius={RADII.pill} />
        <SkeletonBlock width={140} height={18} />
      </Row>
      <SkeletonBlock height={208 * fontScale} borderRadius={RADII.statusCard} />
      <SkeletonBlock height={SIZES.button} borderRadius={RADII.button} />
      <SkeletonBlock height={90 * fontScale} borderRadius={RADII.card} />
      <SkeletonRows rowCount={2} hasHeader />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
});
