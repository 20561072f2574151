import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import {
  getTotalDistanceKm,
  listMonthDistances,
} from '../../../domain/history';
import type { DailyDistance } from '../../../domain/models';
import { formatKilometers } from '../../../domain/odometer';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const CHART_HEIGHT = 48;

interface Props {
  month: string;
  today: string;
  /** Undefined until loaded. */
  dailyDistances: DailyDistance[] | undefined;
}

/** A month's total distance, with one bar for each day. */
export function MonthCard({
  month,
  today,
  dailyDistances,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { formatMonth } = useFormatters();
  const days = listMonthDistances(dailyDistances ?? [], month, today);
  const maxDistanceKm = Math.max(1, ...days.map(day => day.distanceKm));

  return (
    <Card accessible style={styles.card}>
      <View>
        <Text variant="secondary" color="textSecondary">
          {formatMonth(month)}
        </Text>
        <Quantity
          variant="title"
          value={
            dailyDistances
              ? formatKilometers(getTotalDistanceKm(dailyDistances, month))
              : '—'
          }
          unit="km"
        />
      </View>
      <View aria-hidden style={styles.chart}>
        {days.map(({ date, distanceKm }) => (
          <View
            key={date}
            style={[
              styles.bar,
              date !== today && styles.pastBar,
              {
                height: (CHART_HEIGHT * distanceKm) / maxDistanceKm,
                backgroundColor: colors.accent,
              },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
  },
  chart: {
    flexGrow: 1,
    flexBasis: 110,
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 2,
  },
  bar: { flex: 1, maxWidth: 12, minHeight: 3, borderRadius: 3 },
  pastBar: { opacity: 0.4 },
});
