import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { Statistic, type StatisticProps } from './Statistic';

interface Props {
  statistics: StatisticProps[];
}

export function StatisticsPanel({ statistics }: Props): ReactElement {
  return (
    <View style={styles.panel}>
      {statistics.map(statistic => (
        <View key={statistic.label} style={styles.cell}>
          <Statistic {...statistic} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingVertical: SPACING.md - 1,
    borderRadius: RADII.input,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.translucentBlack,
  },
  // The negative margin moves the divider of each line's first cell outside the clipped panel.
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    marginLeft: -1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: FIXED_COLORS.translucentWhite,
  },
});
