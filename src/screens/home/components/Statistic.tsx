import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';

export interface StatisticProps {
  label: string;
  value: string;
  align?: 'right';
}

export function Statistic({
  label,
  value,
  align,
}: StatisticProps): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="captionStrong" color="onPrimary" align={align}>
        {label}
      </Text>
      <Text variant="heading" color="onPrimary" align={align}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexShrink: 1 },
});
