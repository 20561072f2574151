import moment from 'moment';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { LIMITS } from '../../../domain/models';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface Props {
  label: string;
  selectedTimeMs: number;
  onChange: (dayMs: number) => void;
}

/** Offers today and each day on which an out-of-hours roll call can be requested. */
export function DayPicker({
  label,
  selectedTimeMs,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { formatDay, formatLongDate, formatWeekday } = useFormatters();
  const nowMs = useNow();
  const days = Array.from(
    { length: LIMITS.outOfHoursMaxDaysAhead + 1 },
    (_, index) => moment(nowMs).add(index, 'days'),
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.days}>
        {days.map((day, index) => {
          const dayMs = day.valueOf();
          const isSelected = day.isSame(selectedTimeMs, 'day');
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={formatLongDate(dayMs)}
              aria-checked={isSelected}
              onPress={() => onChange(dayMs)}
              style={[
                styles.day,
                {
                  backgroundColor: isSelected ? colors.primary : colors.surface,
                },
              ]}
            >
              <Text variant="captionStrong" color={color}>
                {index === 0 ? formatDay(dayMs) : formatWeekday(dayMs)}
              </Text>
              <Text variant="heading" color={color}>
                {day.date()}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  days: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  day: {
    minWidth: 58,
    alignItems: 'center',
    padding: SPACING.sm + 2,
    borderRadius: RADII.button,
  },
});
