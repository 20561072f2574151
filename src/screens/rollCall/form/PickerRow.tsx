import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '../../../components/DetailRow';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';

interface Props {
  label: string;
  valueColor?: ColorName;
  onPress: () => void;
  children: ReactNode;
}

/** A form row that opens a picker. */
export function PickerRow({ onPress, ...rowProps }: Props): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <DetailRow {...rowProps} />
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: { flex: 1 },
});
